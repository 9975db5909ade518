import { DHAKA, ISTANBUL } from '../../../test/locations';
import { addMinutes, MINUTE_MS } from '../time';
import { calculatePrayerDay, calculatePrayerWindows, createDefaultPrayerSettings } from '.';

const DATE = '2027-01-10';
const settings = createDefaultPrayerSettings('BD');
const day = calculatePrayerDay(DATE, DHAKA, settings);
const windows = calculatePrayerWindows(DATE, DHAKA, settings);

test.each([
  ['sunrise', day.sunrise, addMinutes(day.sunrise, 15)],
  ['ishraq', addMinutes(day.sunrise, 15), addMinutes(day.sunrise, 45)],
  ['duha', addMinutes(day.sunrise, 45), addMinutes(day.dhuhr, -10)],
  ['zawal', addMinutes(day.dhuhr, -10), day.dhuhr],
  ['sunset', addMinutes(day.maghrib, -15), day.maghrib],
])('the %s window follows the sun', (name, start, end) => {
  expect(windows.find((window) => window.name === name)).toMatchObject({ start, end });
});

test('Tahajjud is the last third of the time from Isha to Fajr', () => {
  const nightMinutes =
    (day.fajr - calculatePrayerDay('2027-01-09', DHAKA, settings).isha) / MINUTE_MS;

  expect(windows[0]).toMatchObject({
    start: addMinutes(day.fajr, -Math.floor(nightMinutes / 3)),
    end: day.fajr,
  });
});

test('offsets do not move the windows', () => {
  const offsets = { fajr: 20, dhuhr: 20, asr: 20, maghrib: 20, isha: 20 };

  expect(calculatePrayerWindows(DATE, DHAKA, { ...settings, offsets })).toEqual(windows);
});

test('in Turkey Ishraq starts 45 minutes after sunrise', () => {
  const [, sunrise, ishraq] = calculatePrayerWindows(
    DATE,
    ISTANBUL,
    createDefaultPrayerSettings('TR'),
  );

  expect(ishraq.start).toEqual(addMinutes(sunrise.start, 45));
});
