import { expect, openApp, test } from './support/app';
import { pressButton } from './support/prayer';

async function finishOnboarding(page) {
  await expect(page.getByRole('heading', { name: 'Today’s prayer times' })).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Not now');
}

async function readCountdownSeconds(page) {
  const [hours, minutes, seconds] = (await page.getByRole('timer').textContent())
    .split(':')
    .map(Number);
  return hours * 3600 + minutes * 60 + seconds;
}

test('acceptance check 1: a fresh install shows five times and a countdown that ticks', async ({
  page,
}) => {
  await openApp(page, '/', { isFreshInstall: true });
  await page.getByRole('radio', { name: 'English' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Use my location');
  await pressButton(page, /^Method/);
  await page.getByRole('radio', { name: /^Karachi/ }).click();
  await page.getByRole('radio', { name: /^Hanafi/ }).click();
  await finishOnboarding(page);

  await expect(
    page.getByRole('button', {
      name: /Fajr 5:23 AM, Dhuhr 12:07 PM, Asr 3:53 PM, Maghrib 5:29 PM, Isha 6:49 PM/,
    }),
  ).toBeVisible();
  await page.clock.pauseAt('2027-01-10T14:53:00+06:00');
  await expect.poll(() => readCountdownSeconds(page)).toBe(3600);
  for (const expectedSeconds of [3599, 3598]) {
    await page.clock.runFor(1000);
    await expect.poll(() => readCountdownSeconds(page)).toBe(expectedSeconds);
  }
});

test('acceptance check 2: with location denied, a typed city gives times and a Qibla', async ({
  page,
}) => {
  const options = {
    locationPermissionAnswer: 'denied',
    timeZone: 'Europe/Istanbul',
    uses24HourClock: true,
  };
  await openApp(page, '/', { isFreshInstall: true, now: '2026-03-01T09:00:00Z', options });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Use my location');
  await expect(page.getByText('Location wasn’t allowed.')).toBeVisible();
  await page.getByRole('searchbox').fill('istanbul');
  await pressButton(page, 'Istanbul, Türkiye');
  await finishOnboarding(page);

  // Diyanet published 06:08, 13:22, 16:28, 19:01 and 20:20; the documented tolerance is a minute.
  const expectedTimes =
    /Fajr 06:0[789], Dhuhr 13:2[123], Asr 16:2[789], Maghrib 19:0[012], Isha 20:(19|20|21)/;
  await expect(page.getByRole('button', { name: expectedTimes })).toBeVisible();
  await page.getByRole('button', { name: 'Qibla' }).first().click();
  await expect(page.getByText('151.6°')).toBeVisible();
});

test('acceptance check 11: Arabic turns the layout right-to-left without a restart', async ({
  page,
}) => {
  await openApp(page, '/');
  await pressButton(page, /^Settings/);
  await pressButton(page, /^Language/);
  await page.getByRole('radio', { name: 'العربية' }).click();
  await pressButton(page, 'رجوع');

  const fajrBox = await page.getByText('الفجر', { exact: true }).boundingBox();
  const ishaBox = await page.getByText('العشاء', { exact: true }).boundingBox();
  expect(fajrBox.x).toBeGreaterThan(ishaBox.x);
});

test('typed coordinates survive a restart', async ({ page }) => {
  await openApp(page, '/settings/location');
  await pressButton(page, 'Enter coordinates');
  await page.getByLabel('Latitude').fill('২৪.৩৭');
  await page.getByLabel('Longitude').fill('90,10');
  await page.getByLabel('Name of the place').fill('Kalmegha');
  await pressButton(page, 'Use this place');
  await expect(page.getByText('Kalmegha')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Kalmegha')).toBeVisible();
});
