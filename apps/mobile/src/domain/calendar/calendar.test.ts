import {
  getFastingDay,
  getGregorianMonthRange,
  getHijriMonthRange,
  getWeekRange,
  listEvents,
  listUpcomingEvents,
  listWeeks,
} from '.';

const hijriSettings = { calendar: 'umalqura', adjustmentDays: 0 };

function listEventNames(date, options = {}) {
  return listEvents(date, { hijriSettings, includesKandils: true, ...options }).map(
    ({ name }) => name,
  );
}

// 1 Ramadan 1448 is 8 February 2027, and the month has 29 days.
test.each([
  ['2027-02-07', 'firstTaraweeh'],
  ['2027-02-08', 'ramadanStart'],
  ['2027-03-05', 'qadr'],
  ['2027-03-09', 'eidAlFitr'],
])('shows on %s the event %s', (date, expectedName) => {
  expect(listEventNames(date)).toEqual([expectedName]);
});

test('shows Raghaib on the Thursday before a Rajab that starts on a Friday', () => {
  expect(listEventNames('2016-04-07')).toEqual(['raghaib']);
});

test('omits the Turkish kandils without includesKandils', () => {
  expect(listEventNames('2016-04-07', { includesKandils: false })).toEqual([]);
});

test('moves events with the Hijri adjustment', () => {
  const options = { hijriSettings: { ...hijriSettings, adjustmentDays: -1 } };

  expect(listEventNames('2027-03-10', options)).toEqual(['eidAlFitr']);
});

test('lists upcoming events in order, today included', () => {
  const events = listUpcomingEvents('2027-02-07', 3, { hijriSettings, includesKandils: false });

  expect(events.map(({ name }) => name)).toEqual(['firstTaraweeh', 'ramadanStart', 'qadr']);
});

test('continues the upcoming events into the next Hijri year', () => {
  const events = listUpcomingEvents('2027-05-16', 2, { hijriSettings, includesKandils: false });

  expect(events.map(({ name }) => name)).toEqual(['eidAlAdha', 'newYear']);
});

test.each([
  ['2027-02-08', { ruling: 'obligatory', reason: 'ramadan' }],
  ['2027-03-09', { ruling: 'forbidden', reason: 'eid' }],
  ['2027-03-10', { ruling: 'recommended', reason: 'shawwal' }],
  ['2027-03-21', { ruling: 'recommended', reason: 'whiteDays' }],
  ['2027-03-25', { ruling: 'recommended', reason: 'mondayThursday' }],
  ['2027-03-26', null],
  ['2027-05-15', { ruling: 'recommended', reason: 'arafah' }],
  ['2027-05-17', { ruling: 'forbidden', reason: 'tashriq' }],
  ['2027-05-19', { ruling: 'forbidden', reason: 'tashriq' }],
])('gives %s the fasting ruling %j', (date, expected) => {
  expect(getFastingDay(date, hijriSettings)).toEqual(expected);
});

test('spans a Hijri month', () => {
  expect(getHijriMonthRange('2027-02-20', hijriSettings)).toEqual({
    start: '2027-02-08',
    end: '2027-03-08',
  });
});

test.each([
  ['EG', '2027-01-09'],
  ['BD', '2027-01-10'],
  ['TR', '2027-01-11'],
])('starts the week in %s on %s', (countryCode, expectedStart) => {
  expect(getWeekRange('2027-01-13', countryCode).start).toBe(expectedStart);
});

test('covers January 2027 with six weeks that start on Sunday', () => {
  const weeks = listWeeks(getGregorianMonthRange('2027-01-10'), 'BD');

  expect(weeks.map(([firstDate]) => firstDate)).toEqual([
    '2026-12-27',
    '2027-01-03',
    '2027-01-10',
    '2027-01-17',
    '2027-01-24',
    '2027-01-31',
  ]);
});

test('recommends no Monday fast on the day before Ramadan', () => {
  expect(getFastingDay('2027-02-08', { ...hijriSettings, adjustmentDays: -1 })).toBeNull();
});
