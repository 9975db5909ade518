import { DHAKA, REYKJAVIK } from '../../../test/locations';
import { calculatePrayerDay, createDefaultPrayerSettings, getPrayerName, getPrayerStatus } from '.';

function getStatus(instant, location = DHAKA) {
  return getPrayerStatus(
    new Date(instant),
    location,
    createDefaultPrayerSettings(location.countryCode),
  );
}

test.each([
  ['02:00', 'isha', 'fajr', '2027-01-10'],
  ['06:00', 'fajr', 'dhuhr', '2027-01-10'],
  ['09:00', undefined, 'dhuhr', '2027-01-10'],
  ['14:40', 'dhuhr', 'asr', '2027-01-10'],
  ['22:00', 'isha', 'fajr', '2027-01-11'],
])(
  'at %s in Dhaka the current prayer is %s and the next is %s of %s',
  (time, current, next, date) => {
    const status = getStatus(`2027-01-10T${time}:00+06:00`);

    expect([status.current?.prayer, status.next.prayer, status.next.date]).toEqual([
      current,
      next,
      date,
    ]);
  },
);

test('at the exact time of a prayer, the next one is the following prayer', () => {
  const { asr } = calculatePrayerDay('2027-01-10', DHAKA, createDefaultPrayerSettings('BD'));

  expect(getStatus(asr).next.prayer).toBe('maghrib');
});

test('a Maghrib after midnight is next, and belongs to the day before', () => {
  expect(getStatus('2027-06-22T00:01:00Z', REYKJAVIK).next).toMatchObject({
    prayer: 'maghrib',
    date: '2027-06-21',
  });
});

test('today is the date in the zone of the location', () => {
  expect(getStatus('2027-01-10T19:00:00Z').today.date).toBe('2027-01-11');
});

test('an evening status expires at local midnight', () => {
  expect(getStatus('2027-01-10T22:00:00+06:00').validUntil).toEqual(
    new Date('2027-01-11T00:00:00+06:00'),
  );
});

test.each([
  ['2027-01-15', 'jumuah'],
  ['2027-01-16', 'dhuhr'],
])('Dhuhr on %s is named %s', (date, expectedName) => {
  expect(getPrayerName('dhuhr', date)).toBe(expectedName);
});
