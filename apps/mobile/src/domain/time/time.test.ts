import { parseDateTime } from '@internationalized/date';
import fc from 'fast-check';
import {
  addDays,
  addMonths,
  convertToInstant,
  getClockTime,
  getStartOfDay,
  parseClockTime,
} from '.';

afterEach(() => jest.restoreAllMocks());

test('a zone keeps its offset after the phone has left it', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone: 'Asia/Dhaka' });
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-180);

  expect(getClockTime(new Date('2027-01-10T00:00:00Z'), 'Asia/Dhaka')).toEqual({
    hour: 6,
    minute: 0,
  });
});

test.each([
  ['2027-03-28T00:59:00Z', { hour: 0, minute: 59 }],
  ['2027-03-28T01:00:00Z', { hour: 2, minute: 0 }],
])('on the day that summer time starts, %s in London is %o', (instant, expectedTime) => {
  expect(getClockTime(new Date(instant), 'Europe/London')).toEqual(expectedTime);
});

test.each([
  ['2027-03-27T12:00:00Z', 12],
  ['2027-03-29T12:00:00Z', 13],
])('in the week that summer time starts, %s in London is %d:00', (instant, expectedHour) => {
  expect(getClockTime(new Date(instant), 'Europe/London').hour).toBe(expectedHour);
});

test('a time that summer time skips moves forward', () => {
  expect(convertToInstant('2027-03-28', { hour: 1, minute: 30 }, 'Europe/London')).toEqual(
    new Date('2027-03-28T01:30:00Z'),
  );
});

test('the cached offsets give the same instant as the library', () => {
  const dates = fc.integer({ min: 0, max: 730 }).map((dayCount) => addDays('2026-01-01', dayCount));
  const zones = fc.constantFrom(
    'Africa/Casablanca',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Apia',
  );

  fc.assert(
    fc.property(dates, fc.integer({ min: 0, max: 23 }), zones, (date, hour, tz) => {
      expect(convertToInstant(date, { hour, minute: 0 }, tz)).toEqual(
        parseDateTime(date).set({ hour }).toDate(tz),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a day without a midnight starts at 01:00', () => {
  expect(getStartOfDay('2026-04-24', 'Africa/Cairo')).toEqual(
    new Date('2026-04-24T01:00:00+03:00'),
  );
});

test('adding a month keeps within the shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test.each(['', '5', '24:00', '5:60', '5:2', 'noon'])('"%s" is not a clock time', (text) => {
  expect(parseClockTime(text)).toBeNull();
});
