import type { LocationSetting } from '../location';
import {
  addDays,
  addMinutes,
  FRIDAY,
  getLocalDate,
  getStartOfDay,
  getWeekday,
  type IsoDate,
  listDates,
} from '../time';
import { calculatePrayerDay, type PrayerDay } from './prayer-day';
import { type Prayer, PRAYERS, type PrayerSettings } from './prayer-settings';
import { calculatePrayerWindows, isWithinWindow, type PrayerWindow } from './prayer-windows';

/** The sky turns to dusk this long before sunset. */
const DUSK_MINUTES = 45;

export type SkyPeriod = 'dawn' | 'day' | 'dusk' | 'night';

export interface PrayerOccurrence {
  prayer: Prayer;
  /** The day that the prayer belongs to. An Isha after midnight belongs to the day before. */
  date: IsoDate;
  time: Date;
}

export interface PrayerStatus {
  today: PrayerDay;
  /** The day whose sehri is of interest: today until Maghrib, then tomorrow. */
  sehriDay: PrayerDay;
  next: PrayerOccurrence;
  /** The prayer whose time is running, or null between sunrise and Dhuhr. */
  current: (PrayerOccurrence & { end: Date }) | null;
  activeWindow: PrayerWindow | null;
  skyPeriod: SkyPeriod;
  /** The first instant after `now` at which any other field changes. */
  validUntil: Date;
}

/** Returns the name under which `prayer` is shown on `date`: Dhuhr is Jumu'ah on Fridays. */
export function getPrayerName(prayer: Prayer, date: IsoDate): Prayer | 'jumuah' {
  return prayer === 'dhuhr' && getWeekday(date) === FRIDAY ? 'jumuah' : prayer;
}

export function listPrayerOccurrences(day: PrayerDay): PrayerOccurrence[] {
  return PRAYERS.map((prayer) => ({ prayer, date: day.date, time: day[prayer] }));
}

function getSkyPeriod(now: Date, day: PrayerDay): SkyPeriod {
  if (now < day.sunrise) return 'dawn';
  if (now < addMinutes(day.sunset, -DUSK_MINUTES)) return 'day';
  return now < day.isha ? 'dusk' : 'night';
}

export function getPrayerStatus(
  now: Date,
  location: LocationSetting,
  settings: PrayerSettings,
): PrayerStatus {
  const todayDate = getLocalDate(now, location.tz);
  // Isha can fall after midnight and Fajr before it, so both neighbours of today are needed twice.
  const dates = listDates(addDays(todayDate, -2), 5);
  const days = dates.map((date) => calculatePrayerDay(date, location, settings));
  const windows = dates.flatMap((date) => calculatePrayerWindows(date, location, settings));

  const occurrences = days.flatMap(listPrayerOccurrences);
  const nextIndex = occurrences.findIndex(({ time }) => time > now);
  const next = occurrences[nextIndex];
  const previous = occurrences[nextIndex - 1];
  const previousDay = days.find(({ date }) => date === previous?.date);
  const today = days.find(({ date }) => date === todayDate);
  const sehriDay = days.find(({ date, maghrib }) => date >= todayDate && maghrib > now);
  if (!next || !previous || !previousDay || !today || !sehriDay) {
    throw new Error(`no prayer times surround ${now.toISOString()} in ${location.tz}`);
  }

  const end = previous.prayer === 'fajr' ? previousDay.sunrise : next.time;
  const changeTimes = [
    next.time,
    getStartOfDay(addDays(todayDate, 1), location.tz),
    addMinutes(previousDay.sunset, -DUSK_MINUTES),
    ...windows.flatMap((window) => [window.start, window.end]),
  ];
  return {
    today,
    sehriDay,
    next,
    current: now < end ? { ...previous, end } : null,
    activeWindow: windows.find((window) => isWithinWindow(now, window)) ?? null,
    skyPeriod: getSkyPeriod(now, previousDay),
    validUntil: new Date(Math.min(...changeTimes.filter((time) => time > now).map(Number))),
  };
}
