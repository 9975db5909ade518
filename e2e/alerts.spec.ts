import { expect, getEvents, openApp, test } from './support/app';

test('acceptance check 3: a minute before Fajr, the azan is scheduled for Fajr', async ({
  page,
}) => {
  await openApp(page, '/prayer-times', { now: '2027-01-10T05:22:00+06:00' });
  const getFajrRequest = async () =>
    (await getEvents(page, 'scheduleNotification')).findLast(({ id }) => id === 'fajr/2027-01-10');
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
