import {
  fromAbsolute,
  parseDate,
  setLocalTimeZone,
  Time,
  toCalendarDateTime,
} from '@internationalized/date';
import { memoize } from '../cache';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration';
import { getUtcDate, getUtcMidnightMs, type IsoDate } from './iso-date';

// The library remembers the name of the phone's zone and takes that zone's offset from Date, which
// is wrong once the phone moves to another zone. Any override turns that shortcut off.
setLocalTimeZone('UTC');

/** A wall-clock time; `hour` is 0 to 23. */
export interface ClockTime {
  hour: number;
  minute: number;
}

/** No zone changes its offset and changes it back within a week. */
const WEEK_MS = 7 * DAY_MS;

// Intl calls cross into Java on Android, so the offsets at the start of each week and day are cached.
const getCachedOffsetMs = memoize(
  (epochMs: number, tz: string): number => fromAbsolute(epochMs, tz).offset,
  (epochMs, tz) => `${epochMs / DAY_MS} ${tz}`,
  512,
);

/** Returns the offset of the period of `periodMs` around `epochMs`, or null if it changes in it. */
function getConstantOffsetMs(epochMs: number, periodMs: number, tz: string): number | null {
  const startMs = Math.floor(epochMs / periodMs) * periodMs;
  const offsetMs = getCachedOffsetMs(startMs, tz);
  return offsetMs === getCachedOffsetMs(startMs + periodMs, tz) ? offsetMs : null;
}

/** Returns the milliseconds by which `tz` (an IANA name) is ahead of UTC at `instant`. */
export function getUtcOffsetMs(instant: Date, tz: string): number {
  const epochMs = instant.getTime();
  return (
    getConstantOffsetMs(epochMs, WEEK_MS, tz) ??
    getConstantOffsetMs(epochMs, DAY_MS, tz) ??
    fromAbsolute(epochMs, tz).offset
  );
}

export function getLocalDate(instant: Date, tz: string): IsoDate {
  return getUtcDate(instant.getTime() + getUtcOffsetMs(instant, tz));
}

export function getClockTime(instant: Date, tz: string): ClockTime {
  const shifted = new Date(instant.getTime() + getUtcOffsetMs(instant, tz));
  return { hour: shifted.getUTCHours(), minute: shifted.getUTCMinutes() };
}

/** Returns the instant of `time` on `date` in `tz`. A time that DST skips moves forward. */
export function convertToInstant(date: IsoDate, time: ClockTime, tz: string): Date {
  const wallClockMs = getUtcMidnightMs(date) + time.hour * HOUR_MS + time.minute * MINUTE_MS;
  const offsetMs = getUtcOffsetMs(new Date(wallClockMs - DAY_MS), tz);
  const isNearTransition = offsetMs !== getUtcOffsetMs(new Date(wallClockMs + DAY_MS), tz);
  if (!isNearTransition) return new Date(wallClockMs - offsetMs);
  return toCalendarDateTime(parseDate(date), new Time(time.hour, time.minute)).toDate(tz);
}

export function getStartOfDay(date: IsoDate, tz: string): Date {
  return convertToInstant(date, { hour: 0, minute: 0 }, tz);
}

/** Whether this phone knows `tz` as an IANA time zone name. */
export function isTimeZone(tz: string): boolean {
  try {
    getCachedOffsetMs(0, tz);
    return true;
  } catch {
    return false;
  }
}
