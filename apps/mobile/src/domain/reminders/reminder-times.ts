import type { LocationSetting } from '../location';
import { calculatePrayerDay, type PrayerDay, type PrayerSettings } from '../prayer';
import {
  addDays,
  addMinutes,
  convertToInstant,
  getLocalDate,
  getWeekday,
  type IsoDate,
  listDates,
} from '../time';
import type { Reminder } from './reminder';

/** Yesterday, today, a week, and the day after: an offset or a late Isha can cross midnight. */
const CALENDAR_DAY_COUNT = 10;

/** The days that cover the 7 days from an instant. */
export interface WeekCalendar {
  /** The phone's time zone. Clock times follow it, as an alarm clock does. */
  deviceTimeZone: string;
  dates: IsoDate[];
  /** Empty while no location is set. */
  prayerDays: PrayerDay[];
}

export interface WeekCalendarInput {
  now: Date;
  deviceTimeZone: string;
  location: LocationSetting | null;
  prayerSettings: PrayerSettings;
}

export function createWeekCalendar(input: WeekCalendarInput): WeekCalendar {
  const { now, deviceTimeZone, location, prayerSettings } = input;
  const listZoneDates = (tz: string): IsoDate[] =>
    listDates(addDays(getLocalDate(now, tz), -1), CALENDAR_DAY_COUNT);
  return {
    deviceTimeZone,
    dates: listZoneDates(deviceTimeZone),
    prayerDays: location
      ? listZoneDates(location.tz).map((date) => calculatePrayerDay(date, location, prayerSettings))
      : [],
  };
}

/** Returns the reminder's occurrences in `calendar` in order, past ones included. */
export function listReminderTimes(
  { timing, days }: Pick<Reminder, 'timing' | 'days'>,
  calendar: WeekCalendar,
): { date: IsoDate; time: Date }[] {
  const isSelected = (date: IsoDate): boolean => days.includes(getWeekday(date));
  if (timing.type === 'clock') {
    return calendar.dates
      .filter(isSelected)
      .map((date) => ({ date, time: convertToInstant(date, timing, calendar.deviceTimeZone) }));
  }
  return calendar.prayerDays
    .filter(({ date }) => isSelected(date))
    .map((day) => ({ date: day.date, time: addMinutes(day[timing.anchor], timing.offsetMinutes) }));
}
