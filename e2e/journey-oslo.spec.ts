import { OSLO } from '../apps/mobile/test/locations';
import { expect, openApp, test } from './support/app';
import { advanceClock, findScheduledAlert, pressButton } from './support/prayer';

// The sun sets at 22:44 and rises at 03:54, so the night lasts 310 minutes.
test('midsummer night in Oslo, in English', async ({ page }) => {
  await test.step('onboarding says that Fajr and Isha are estimated', async () => {
    await openApp(page, '/', {
      isFreshInstall: true,
      now: '2027-06-21T22:00:00+02:00',
      options: { timeZone: OSLO.tz },
    });
    await pressButton(page, 'Continue');
    await page.getByRole('searchbox').pressSequentially('oslo');
    await pressButton(page, 'Oslo, Norway');
    await expect(page.getByText(/^\* Estimated/)).toBeVisible();
  });

  await test.step('an Isha after midnight is listed with its date', async () => {
    await pressButton(page, 'Continue');
    await pressButton(page, 'Allow notifications');
    await pressButton(page, /^Prayer times:/);
    await expect(page.getByRole('button', { name: /^Isha, 12:12 AM, 22 Jun/ })).toBeVisible();
  });

  await test.step('the timetable opens at today', async () => {
    await pressButton(page, 'Month timetable');
    await expect(page.getByRole('row', { name: /21 June/ })).toBeInViewport();
  });

  await test.step('Home counts down to that Isha past midnight', async () => {
    await pressButton(page, /^Back$/);
    await pressButton(page, /^Back$/);
    await advanceClock(page, '2027-06-22T00:05:00+02:00');
    await expect(page.getByText('Maghrib now, until 12:12 AM')).toBeVisible();
  });

  await test.step('a seventh of the night moves Fajr to 44 minutes before sunrise', async () => {
    await pressButton(page, /^Settings/);
    await pressButton(page, /^Calculation/);
    await pressButton(page, /^Rule for short nights/);
    await page.getByRole('radio', { name: /^Seventh of the night/ }).click();
    await expect
      .poll(() => findScheduledAlert(page, 'fajr/2027-06-22'))
      .toMatchObject({ time: new Date('2027-06-22T03:10:00+02:00') });
  });

  await test.step('a reminder follows that Fajr', async () => {
    await pressButton(page, /^Back$/);
    await pressButton(page, /^Back$/);
    await page.getByRole('tab', { name: 'Tools' }).click();
    await pressButton(page, /^Reminders/);
    await pressButton(page, 'Add a reminder');
    await page.getByRole('radio', { name: 'Around a prayer' }).click();
    await expect(page.getByText('Next: Tue 22 Jun, 2:40 AM')).toBeVisible();
    await pressButton(page, 'Save');
    await expect(page.getByRole('switch', { name: 'Durood, 30 min before Fajr' })).toBeChecked();
  });
});
