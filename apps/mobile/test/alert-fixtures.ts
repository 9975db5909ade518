import { createDefaultHijriSettings } from '../src/domain/hijri';
import { createDefaultPrayerSettings } from '../src/domain/prayer';
import { DEFAULT_REMINDER } from '../src/domain/reminders';
import { DHAKA } from './locations';

export const EMPTY_ZAKAT_RECORD = {
  cash: '0',
  investments: '0',
  goldWeight: '0',
  silverWeight: '0',
  goldPrice: '0',
  silverPrice: '1',
  debts: '0',
  weightUnit: 'gram',
  basis: 'silver',
  due: '0',
  date: '2026-01-23',
  reminderDate: null,
};

export function createReminder(overrides = {}) {
  return { ...DEFAULT_REMINDER, ...overrides };
}

export function createPrayerRecord(value) {
  return { fajr: value, dhuhr: value, asr: value, maghrib: value, isha: value };
}

/** Dhaka on Sunday 10 January 2027 at 14:40, with the five azans and no other alert. */
export function createScheduleInput({ prayerSettings, ramadanAlerts, ...overrides } = {}) {
  return {
    now: new Date('2027-01-10T14:40:00+06:00'),
    platform: 'ios',
    deviceTimeZone: DHAKA.tz,
    location: DHAKA,
    prayerSettings: { ...createDefaultPrayerSettings('BD'), ...prayerSettings },
    hijriSettings: createDefaultHijriSettings('BD'),
    preAlertMinutes: createPrayerRecord(0),
    ramadanAlerts: {
      sehriWakeMinutes: 0,
      sehriEndMinutes: 0,
      isIftarEnabled: false,
      ...ramadanAlerts,
    },
    reminders: new Map(),
    zakatReminderDates: [],
    ...overrides,
  };
}
