import { expect, getEvents, openApp, test } from './support/app';

async function getBlockedDomains(page) {
  return (await getEvents(page, 'wellbeingPolicy')).at(-1).blockedDomains;
}

async function submitPin(page, pin) {
  await page.getByLabel('PIN', { exact: true }).fill(pin);
  await page.getByRole('button', { name: 'Continue' }).click();
}

// BlockerTest.kt has the other half: from the text of a URL bar to the decision to block.
test('acceptance check 10: a domain rule reaches the service, and disabling it asks for the PIN', async ({
  page,
}) => {
  await openApp(page, '/wellbeing', { options: { wellbeingPermissions: ['accessibility'] } });
  await page.getByRole('button', { name: /^Blocked websites/ }).click();
  await page.getByLabel('Website or link').fill('https://www.Example.com/news');
  await page.getByRole('button', { name: 'Block this website' }).click();
  await page.getByLabel('New PIN').fill('2580');
  await page.getByLabel('Repeat it').fill('2580');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'I have written it down' }).click();
  await expect.poll(() => getBlockedDomains(page)).toEqual(['example.com']);

  await page.getByRole('switch', { name: 'example.com' }).click();
  await submitPin(page, '1111');
  await expect(page.getByText('Tries left: 4.')).toBeVisible();
  expect(await getBlockedDomains(page)).toEqual(['example.com']);

  await submitPin(page, '2580');
  await expect.poll(() => getBlockedDomains(page)).toEqual([]);
});
