import fc from 'fast-check';
import {
  createPrayerRecord,
  createReminder,
  createScheduleInput,
} from '../../../test/alert-fixtures';
import { APIA, DHAKA, LONDON, REYKJAVIK, TROMSO } from '../../../test/locations';
import { calculatePrayerDay } from '../prayer';
import { addMinutes, DAY_MS } from '../time';
import { buildNotificationSchedule } from '.';

// In Bangladesh, Ramadan 1448 runs from 9 February to 9 March 2027.
const RAMADAN_NOW = new Date('2027-02-20T00:30:00+06:00');
const ALL_RAMADAN_ALERTS = { sehriWakeMinutes: 60, sehriEndMinutes: 10, isIftarEnabled: true };
const NO_PRAYER_ALERTS = { alerts: createPrayerRecord('off') };

const buildSchedule = (overrides) => buildNotificationSchedule(createScheduleInput(overrides));
const filterByKind = (schedule, kind) => schedule.filter(({ subject }) => subject.kind === kind);
const findById = (schedule, id) => schedule.find((notification) => notification.id === id);

function getPrayerDay(date, overrides) {
  return calculatePrayerDay(date, DHAKA, createScheduleInput(overrides).prayerSettings);
}

function listReminderTimes(reminder, overrides = {}) {
  const reminders = new Map([['id', createReminder(reminder)]]);
  return filterByKind(buildSchedule({ reminders, ...overrides }), 'durood').map(({ time }) => time);
}

describe('prayer alerts', () => {
  test('cover five prayers for 7 days, starting with the next one', () => {
    const azans = filterByKind(buildSchedule(), 'prayer');

    expect(azans).toHaveLength(35);
    expect([azans[0].id, azans.at(-1).id]).toEqual(['asr/2027-01-10', 'dhuhr/2027-01-17']);
  });

  test.each([
    ['azan', 'azan'],
    ['silent', 'silent'],
    ['off', undefined],
  ])('of type %s use channel %s', (alertType, expectedChannel) => {
    const schedule = buildSchedule({ prayerSettings: { alerts: createPrayerRecord(alertType) } });

    expect(findById(schedule, 'fajr/2027-01-11')?.channel).toBe(expectedChannel);
  });

  test('follow the offset', () => {
    const prayerSettings = { offsets: createPrayerRecord(7) };

    const { time } = findById(buildSchedule({ prayerSettings }), 'fajr/2027-01-11');

    expect(time).toEqual(addMinutes(getPrayerDay('2027-01-11').fajr, 7));
  });

  test('are preceded by the pre-alert', () => {
    const schedule = buildSchedule({ preAlertMinutes: { ...createPrayerRecord(0), asr: 15 } });

    expect(schedule[0]).toMatchObject({
      time: addMinutes(getPrayerDay('2027-01-10').asr, -15),
      subject: { kind: 'preAlert', prayer: 'asr' },
    });
  });

  test('of type silent have a silent pre-alert', () => {
    const schedule = buildSchedule({
      prayerSettings: { alerts: createPrayerRecord('silent') },
      preAlertMinutes: createPrayerRecord(10),
    });

    expect(findById(schedule, 'preAlert/asr/2027-01-10').channel).toBe('silent');
  });

  test('include the previous day’s Isha when it falls after midnight', () => {
    const now = new Date('2027-06-21T00:01:00Z');

    const ids = buildSchedule({ location: REYKJAVIK, now }).map(({ id }) => id);

    expect(ids).toContain('isha/2027-06-20');
  });
});

describe('the renewal notice', () => {
  test('ends the schedule, 7 days from now', () => {
    expect(buildSchedule().at(-1)).toMatchObject({
      time: new Date('2027-01-17T14:40:00+06:00'),
      subject: { kind: 'renewal' },
    });
  });

  test('is omitted when every alert is off', () => {
    expect(buildSchedule({ prayerSettings: NO_PRAYER_ALERTS })).toEqual([]);
  });
});

describe('in Ramadan', () => {
  test.each([-30, 0, 30])('the Maghrib alert is at iftar with an offset of %d', (maghrib) => {
    const prayerSettings = { offsets: { ...createPrayerRecord(0), maghrib } };

    const schedule = buildSchedule({ now: RAMADAN_NOW, prayerSettings });

    expect(findById(schedule, 'maghrib/2027-02-20').time).toEqual(
      getPrayerDay('2027-02-20', { prayerSettings }).iftar,
    );
  });

  test.each([
    ['azan', 'azan'],
    ['silent', 'reminder'],
    ['off', 'reminder'],
  ])('iftar and a Maghrib alert of type %s are one alert on channel %s', (alertType, channel) => {
    const { iftar } = getPrayerDay('2027-02-20');

    const schedule = buildSchedule({
      now: RAMADAN_NOW,
      prayerSettings: { alerts: createPrayerRecord(alertType) },
      ramadanAlerts: ALL_RAMADAN_ALERTS,
    });

    expect(schedule.filter(({ time }) => time.getTime() === iftar.getTime())).toMatchObject([
      { channel, subject: { kind: 'iftar' } },
    ]);
  });

  test('the sehri alerts count back from the end of sehri, not from a delayed Fajr', () => {
    const { sehriEnd } = getPrayerDay('2027-02-20');

    const schedule = buildSchedule({
      now: RAMADAN_NOW,
      prayerSettings: { offsets: createPrayerRecord(30) },
      ramadanAlerts: ALL_RAMADAN_ALERTS,
    });

    expect(schedule.slice(0, 2)).toMatchObject([
      { time: addMinutes(sehriEnd, -60), channel: 'alarm', subject: { kind: 'sehriWake' } },
      { time: addMinutes(sehriEnd, -10), channel: 'reminder', subject: { kind: 'sehriEnd' } },
    ]);
  });

  test('the sehri alerts start on the first day', () => {
    const now = new Date('2027-02-05T12:00:00+06:00');

    const schedule = buildSchedule({ now, ramadanAlerts: ALL_RAMADAN_ALERTS });

    expect(filterByKind(schedule, 'sehriWake')[0].id).toBe('sehriWake/2027-02-09');
  });

  test('the sehri alerts end on the moon-dependent day 30', () => {
    const now = new Date('2027-03-08T12:00:00+06:00');

    const schedule = buildSchedule({ now, ramadanAlerts: ALL_RAMADAN_ALERTS });

    expect(filterByKind(schedule, 'sehriWake')).toMatchObject([
      { id: 'sehriWake/2027-03-09', subject: { isMoonDependent: false } },
      { id: 'sehriWake/2027-03-10', subject: { isMoonDependent: true } },
    ]);
  });
});

describe('reminders', () => {
  test('occur on the selected weekdays only', () => {
    expect(listReminderTimes({ days: [1, 5] })).toEqual([
      new Date('2027-01-11T09:00:00+06:00'),
      new Date('2027-01-15T09:00:00+06:00'),
    ]);
  });

  test('whose time has passed today occur a week later', () => {
    expect(listReminderTimes({ days: [0] })).toEqual([new Date('2027-01-17T09:00:00+06:00')]);
  });

  test('are omitted when disabled', () => {
    expect(listReminderTimes({ enabled: false })).toEqual([]);
  });

  test('can be relative to a prayer', () => {
    const timing = { type: 'prayer', anchor: 'fajr', offsetMinutes: -45 };

    expect(listReminderTimes({ timing, days: [1] })).toEqual([
      addMinutes(getPrayerDay('2027-01-11').fajr, -45),
    ]);
  });

  test('keep the phone’s clock time across a DST change', () => {
    const overrides = { now: new Date('2027-03-26T12:00:00Z'), deviceTimeZone: LONDON.tz };

    expect(listReminderTimes({ days: [6, 0] }, overrides)).toEqual([
      new Date('2027-03-27T09:00:00Z'),
      new Date('2027-03-28T08:00:00Z'),
    ]);
  });

  test('at a clock time need no location', () => {
    expect(listReminderTimes({}, { location: null })).toHaveLength(7);
  });

  test('marked as alarms use the alarm channel', () => {
    const reminders = new Map([['id', createReminder({ isAlarm: true })]]);

    expect(filterByKind(buildSchedule({ reminders }), 'durood')[0].channel).toBe('alarm');
  });

  test('for zakat occur once at 09:00 on each date within the 7 days', () => {
    const zakatReminderDates = ['2027-01-09', '2027-01-13', '2027-01-13', '2027-06-01'];

    expect(filterByKind(buildSchedule({ zakatReminderDates }), 'zakat')).toMatchObject([
      { time: new Date('2027-01-13T09:00:00+06:00') },
    ]);
  });
});

describe('beyond the platform’s limit', () => {
  const overrides = {
    now: RAMADAN_NOW,
    preAlertMinutes: createPrayerRecord(10),
    ramadanAlerts: ALL_RAMADAN_ALERTS,
    reminders: new Map([['id', createReminder()]]),
  };
  const listOptional = (schedule) =>
    schedule.filter(({ subject }) => ['preAlert', 'durood'].includes(subject.kind));

  test('iOS gets 63 notifications, which leaves one of its 64 for the test alert', () => {
    expect(buildSchedule(overrides)).toHaveLength(63);
  });

  test.each([
    ['prayer', 28],
    ['iftar', 7],
    ['sehriWake', 7],
    ['sehriEnd', 7],
    ['renewal', 1],
  ])('every %s notification is kept', (kind, expectedCount) => {
    expect(filterByKind(buildSchedule(overrides), kind)).toHaveLength(expectedCount);
  });

  test('the soonest of the others fill the remaining 13', () => {
    const unlimitedSchedule = buildSchedule({ ...overrides, platform: 'android' });

    expect(listOptional(buildSchedule(overrides))).toEqual(
      listOptional(unlimitedSchedule).slice(0, 13),
    );
  });
});

test('every schedule is ordered, within 7 days and free of duplicate ids', () => {
  const scenario = fc.record({
    now: fc.date({ min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true }),
    location: fc.constantFrom(DHAKA, LONDON, TROMSO, APIA),
    preAlertMinutes: fc.integer({ min: 0, max: 120 }).map(createPrayerRecord),
  });

  fc.assert(
    fc.property(scenario, (overrides) => {
      const schedule = buildSchedule({ ...overrides, ramadanAlerts: ALL_RAMADAN_ALERTS });

      const delays = schedule.map(({ time }) => time - overrides.now);
      expect(delays).toEqual([...delays].sort((first, second) => first - second));
      expect(delays.filter((delay) => delay <= 0 || delay > 7 * DAY_MS)).toEqual([]);
      expect(new Set(schedule.map(({ id }) => id)).size).toBe(schedule.length);
    }),
    { seed: 1, numRuns: 200 },
  );
});
