import { ISTANBUL } from '../apps/mobile/test/locations';
import { expect, openApp, test } from './support/app';
import { advanceClock, findScheduledAlert, pressButton } from './support/prayer';

// Diyanet published 06:27, 07:52, 13:23, 16:16, 18:44 and 20:04 for this day of Ramadan.
const createInstant = (time) => new Date(`2027-02-15T${time}:00+03:00`);

test('a day of Ramadan in Istanbul, in Turkish', async ({ page }) => {
  await test.step('onboarding', async () => {
    await openApp(page, '/', {
      isFreshInstall: true,
      language: 'tr',
      now: createInstant('05:30'),
      options: {
        timeZone: ISTANBUL.tz,
        position: { lat: ISTANBUL.lat, lon: ISTANBUL.lon },
        uses24HourClock: true,
        notificationPermission: 'denied',
      },
    });
    await pressButton(page, 'Devam et');
    await pressButton(page, 'Konumumu kullan');
    await expect(page.getByText('Diyanet İşleri Başkanlığı')).toBeVisible();
    await pressButton(page, 'Devam et');
    await pressButton(page, 'Bildirimlere izin ver');
    await expect(page.getByText(/^Sahurun bitmesine/)).toBeVisible();
  });

  await test.step('the forbidden time after sunrise lasts 45 minutes', async () => {
    await advanceClock(page, createInstant('08:00'));
    await expect(page.getByText('Şu an kerahet vakti; bitiş 08:37.')).toBeVisible();
  });

  await test.step('the Dhuhr alert is made silent', async () => {
    await pressButton(page, /İmsak 06:27, Öğle 13:23, İkindi 16:1[567], Akşam 18:44, Yatsı 20:04/);
    await pressButton(page, /^Öğle/);
    await page.getByRole('radio', { name: 'Sessiz bildirim' }).click();
    await pressButton(page, 'Kapat');
    await expect
      .poll(() => findScheduledAlert(page, 'dhuhr/2027-02-15'))
      .toMatchObject({ channel: 'silent', body: 'Vaktin girişi: 13:23' });
  });

  await test.step('the Qibla is found at Dhuhr', async () => {
    await pressButton(page, 'Geri');
    await advanceClock(page, createInstant('13:30'));
    await expect(page.getByText('İkindiye kalan')).toBeVisible();
    await page.getByRole('button', { name: 'Kıble' }).first().click();
    await expect(page.getByText('151,6°')).toBeVisible();
  });

  await test.step('the azan is set for iftar', async () => {
    await pressButton(page, 'Geri');
    await advanceClock(page, createInstant('18:40'));
    await expect(page.getByText('İftara kalan')).toBeVisible();
    expect(await findScheduledAlert(page, 'maghrib/2027-02-15')).toMatchObject({
      channel: 'azan',
      time: createInstant('18:44'),
    });
  });

  await test.step('the evening shows the next sehri', async () => {
    await advanceClock(page, createInstant('20:10'));
    await expect(page.getByRole('button', { name: /Yarın sahur 06:2[56]/ })).toBeVisible();
  });

  await test.step('the date changes at midnight', async () => {
    await advanceClock(page, '2027-02-16T00:01:00+03:00');
    await expect(page.getByText(/^9 Ramazan 1448/)).toBeVisible();
  });
});
