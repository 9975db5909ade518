import { expect, openApp, test } from './support/app';

test('Home shows the times before it starts any other work', async ({ page }) => {
  await page.addInitScript(() => {
    const observer = new MutationObserver(() => {
      if (!document.querySelector('[role="timer"]')) return;
      observer.disconnect();
      window.firstRender = {
        text: document.body.textContent,
        eventNames: (window.recordedEvents ?? []).map(({ name }) => name),
      };
    });
    observer.observe(document, { childList: true, subtree: true });
  });

  await openApp(page, '/', { options: { notificationPermission: 'denied' } });
  await expect(page.getByText('Hadith of the day')).toBeVisible();

  expect(await page.evaluate(() => window.firstRender)).toEqual({
    text: expect.not.stringMatching(/of the day|Notifications are off/),
    eventNames: [],
  });
});

test('a caption at 200% text stays clear of the sun', async ({ page }) => {
  await openApp(page, '/');
  const caption = page.getByText(/^Dhuhr now/);

  await caption.evaluate(({ style }) => style.setProperty('font-size', '28px'));

  const captionBox = await caption.boundingBox();
  const sunBox = await page.locator('circle[r="24"]').boundingBox();
  expect(captionBox.x + captionBox.width).toBeLessThanOrEqual(sunBox.x);
});
