import { CAIRO, DHAKA, ISTANBUL, MAKKAH } from '../../../test/locations';
import { getClockTime, parseClockTime } from '../time';
import {
  calculatePrayerDay,
  createDefaultPrayerSettings,
  inferPrayerSettings,
  NO_OFFSETS,
  PRAYERS,
} from '.';

const DATE = '2026-03-01';
const unrelatedSettings = createDefaultPrayerSettings('US');

function inferFromText(location, text) {
  const times = Object.fromEntries(
    text.split(' ').map((time, index) => [PRAYERS[index], parseClockTime(time)]),
  );
  return inferPrayerSettings(DATE, location, times, unrelatedSettings);
}

test.each([
  ['Turkey', ISTANBUL, '06:08 13:22 16:28 19:01 20:20'],
  ['Makkah', MAKKAH, '05:25 12:33 15:55 18:25 20:25'],
  ['Egypt', CAIRO, '04:55 12:07 15:25 17:54 19:11'],
])('finds the %s method from its published times', (method, location, text) => {
  expect(inferFromText(location, text).settings).toMatchObject({ method, asr: 'standard' });
});

test('reads times on a 12-hour clock as on a 24-hour one', () => {
  expect(inferFromText(ISTANBUL, '608 1.22 4:28 ৭:০১ ٨:٢٠')).toEqual(
    inferFromText(ISTANBUL, '06:08 13:22 16:28 19:01 20:20'),
  );
});

test('recovers the Hanafi Asr and the offsets of a mosque', () => {
  const offsets = { ...NO_OFFSETS, dhuhr: 2, maghrib: 3 };
  const day = calculatePrayerDay(DATE, DHAKA, { ...createDefaultPrayerSettings('BD'), offsets });
  const times = Object.fromEntries(
    PRAYERS.map((prayer) => [prayer, getClockTime(day[prayer], DHAKA.tz)]),
  );

  const { settings } = inferPrayerSettings(DATE, DHAKA, times, unrelatedSettings);

  expect(settings).toMatchObject({ method: 'Karachi', asr: 'hanafi', offsets });
});

test.each([
  ['on round minutes', DHAKA, '5:45 1:30 4:45 6:08 8:00'],
  ['a fixed wait after each azan', MAKKAH, '05:50 12:53 16:15 18:35 20:45'],
])('refuses congregation times %s', (_, location, text) => {
  expect(inferFromText(location, text)).toEqual({ kind: 'congregationTimes' });
});

test('names a prayer that is more than 30 minutes from every method', () => {
  expect(inferFromText(ISTANBUL, '06:08 12:22 16:28 19:01 20:20')).toEqual({
    kind: 'outOfRange',
    prayers: ['dhuhr'],
  });
});
