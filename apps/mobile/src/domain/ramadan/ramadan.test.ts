import { DHAKA, REYKJAVIK } from '../../../test/locations';
import { calculatePrayerDay, createDefaultPrayerSettings } from '../prayer';
import {
  DEFAULT_ROUTINE,
  findRamadanDay,
  getFastCountdown,
  getRamadanYear,
  listMissingPresets,
  listRamadanDays,
  listUnfastedDays,
  upsertRoutineItem,
} from '.';

// Umm al-Qura: Ramadan 1447 has 30 days from 18 February 2026, and 1448 has 29 from 8 February 2027.
const UMM_AL_QURA = { calendar: 'umalqura', adjustmentDays: 0 };
const PRAYER_SETTINGS = createDefaultPrayerSettings('BD');

describe('listRamadanDays', () => {
  test('marks day 30 as moon-dependent when the calendar has 29 days', () => {
    expect(listRamadanDays(1448, UMM_AL_QURA).filter((day) => day.isMoonDependent)).toEqual([
      { year: 1448, day: 30, date: '2027-03-09', isMoonDependent: true },
    ]);
  });

  test('marks no day when the calendar has 30 days', () => {
    expect(listRamadanDays(1447, UMM_AL_QURA).filter((day) => day.isMoonDependent)).toEqual([]);
  });

  test('follows the Hijri adjustment', () => {
    expect(listRamadanDays(1448, { ...UMM_AL_QURA, adjustmentDays: -1 })[0].date).toBe(
      '2027-02-09',
    );
  });
});

describe('findRamadanDay', () => {
  test.each([1447, 1448])('finds each day of %d', (year) => {
    const days = listRamadanDays(year, UMM_AL_QURA);

    expect(days.map(({ date }) => findRamadanDay(date, UMM_AL_QURA))).toEqual(days);
  });

  test.each(['2026-03-20', '2027-02-07', '2027-03-10'])('returns null for %s', (date) => {
    expect(findRamadanDay(date, UMM_AL_QURA)).toBeNull();
  });
});

test.each([
  ['2026-03-20', 1447],
  ['2026-03-21', 1448],
  ['2027-01-10', 1448],
  ['2027-03-10', 1448],
  ['2027-03-11', 1449],
])('the current or coming Ramadan on %s is that of %d', (date, expectedYear) => {
  expect(getRamadanYear(date, UMM_AL_QURA)).toBe(expectedYear);
});

describe('getFastCountdown', () => {
  const getCountdown = (now, location = DHAKA) =>
    getFastCountdown(new Date(now), location, PRAYER_SETTINGS, UMM_AL_QURA);

  test.each([
    ['2027-02-07T20:00', 'sehriEnd', '2027-02-08', 1],
    ['2027-02-20T04:00', 'sehriEnd', '2027-02-20', 13],
    ['2027-02-20T12:00', 'iftar', '2027-02-20', 13],
    ['2027-02-20T19:00', 'sehriEnd', '2027-02-21', 14],
  ])('at %s counts down to %s on %s', (localTime, boundary, date, day) => {
    expect(getCountdown(`${localTime}+06:00`)).toMatchObject({
      validUntil: calculatePrayerDay(date, DHAKA, PRAYER_SETTINGS)[boundary],
      ramadanDay: { day },
    });
  });

  // Iftar is at 17:59.
  test.each([
    ['17:58:59', 'beforeIftar'],
    ['17:59:00', 'iftar'],
    ['18:18:59', 'iftar'],
    ['18:19:00', 'beforeSehriEnd'],
  ])('at %s is in the phase %s', (localTime, expectedPhase) => {
    expect(getCountdown(`2027-02-20T${localTime}+06:00`).phase).toBe(expectedPhase);
  });

  test('has no day before the eve of Ramadan', () => {
    expect(getCountdown('2027-02-07T12:00+06:00').ramadanDay).toBeNull();
  });

  test('keeps counting down to an iftar that falls after midnight', () => {
    expect(getCountdown('2016-06-21T00:01Z', REYKJAVIK)).toMatchObject({
      phase: 'beforeIftar',
      ramadanDay: { date: '2016-06-20' },
    });
  });
});

test('listUnfastedDays returns missed and excused days, oldest first', () => {
  const fasted = { ramadanYear: 1447, day: 1, state: 'fasted' };
  const excused = { ramadanYear: 1447, day: 20, state: 'excused' };
  const missed = { ramadanYear: 1448, day: 2, state: 'missed' };

  expect(listUnfastedDays([missed, fasted, excused])).toEqual([excused, missed]);
});

describe('the routine', () => {
  test('keeps the position of a renamed item', () => {
    const item = { id: 'quran', label: 'One juz' };

    expect(upsertRoutineItem(DEFAULT_ROUTINE, item).indexOf(item)).toBe(2);
  });

  test('suggests a removed preset', () => {
    const items = DEFAULT_ROUTINE.filter(({ id }) => id !== 'taraweeh');

    expect(listMissingPresets(items)).toEqual([{ id: 'taraweeh', label: null }]);
  });
});
