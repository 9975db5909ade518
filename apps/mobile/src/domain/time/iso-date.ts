import { parseDate } from '@internationalized/date';
import { DAY_MS } from './duration';

/** A calendar date as `YYYY-MM-DD`, in the location's time zone. */
export type IsoDate = string;

export const FRIDAY = 5;

/** Returns the instant at which `date` starts in UTC, in epoch milliseconds. */
export function getUtcMidnightMs(date: IsoDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function getUtcDate(epochMs: number): IsoDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getUtcDate(getUtcMidnightMs(date) + dayCount * DAY_MS);
}

/** Adds calendar months; the day is clamped to the length of the resulting month. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return parseDate(date).add({ months: monthCount }).toString();
}

/** Returns the days from `start` to `end`, negative if `end` is earlier. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return (getUtcMidnightMs(end) - getUtcMidnightMs(start)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(getUtcMidnightMs(date)).getUTCDay();
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function listDates(start: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(start, index));
}

/** Returns every date of the Gregorian month that contains `date`. */
export function listMonthDates(date: IsoDate): IsoDate[] {
  const firstDate = parseDate(date).set({ day: 1 });
  return listDates(firstDate.toString(), firstDate.calendar.getDaysInMonth(firstDate));
}
