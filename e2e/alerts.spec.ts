import { expect, openApp, test } from './support/app';
import { findScheduledAlert } from './support/prayer';

test('acceptance check 3: a minute before Fajr, the azan is scheduled for Fajr', async ({
  page,
}) => {
  await openApp(page, '/prayer-times', { now: '2027-01-10T05:22:00+06:00' });
  const getFajrRequest = () => findScheduledAlert(page, 'fajr/2027-01-10');
  await page.getByRole('button', { name: /^Fajr/ }).click();
  await page.getByRole('radio', { name: 'Silent notification' }).click();
  await expect.poll(getFajrRequest).toMatchObject({ channel: 'silent' });

  await page.getByRole('radio', { name: /^Azan/ }).click();

  await expect.poll(getFajrRequest).toMatchObject({
    channel: 'azan',
    time: new Date('2027-01-10T05:23:00+06:00'),
  });
});

test('a tapped alert opens its screen above Home', async ({ page }) => {
  await openApp(page, '/', { options: { launchNotificationData: { route: '/ramadan' } } });
  await expect(page.getByRole('heading', { name: 'Ramadan 1448' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Asr in')).toBeVisible();
});

test('a reminder survives a restart', async ({ page }) => {
  await openApp(page, '/reminders');
  await page.getByRole('button', { name: 'Add a reminder' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.waitForURL('/reminders');

  await page.reload();

  await expect(page.getByRole('switch', { name: 'Durood, 9:00 AM' })).toBeChecked();
});

for (const width of [320, 360]) {
  for (const [path, role] of [
    ['/reminders/new', 'checkbox'],
    ['/prayer-times', 'radio'],
  ]) {
    test(`each day on ${path} is a 48 dp target at a width of ${width}`, async ({ page }) => {
      await page.setViewportSize({ width, height: 640 });
      await openApp(page, path);
      await page.getByRole(role).first().waitFor();

      const widths = await page
        .getByRole(role)
        .evaluateAll((days) => days.map((day) => day.offsetWidth));

      expect(Math.min(...widths)).toBeGreaterThanOrEqual(48);
    });
  }
}
