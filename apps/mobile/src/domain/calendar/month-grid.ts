import { endOfMonth, parseDate, startOfMonth, startOfWeek } from '@internationalized/date';
import { convertToHijriDate, getHijriMonthLength, type HijriSettings } from '../hijri';
import { addDays, countDaysBetween, type IsoDate, listDates } from '../time';

export const WEEK_LENGTH = 7;
export const CALENDAR_SYSTEMS = ['hijri', 'gregorian'] as const;
export type CalendarSystem = (typeof CALENDAR_SYSTEMS)[number];

/** Consecutive days, both ends included. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

export function listRangeDates({ start, end }: DateRange): IsoDate[] {
  return listDates(start, countDaysBetween(start, end) + 1);
}

export function getGregorianMonthRange(date: IsoDate): DateRange {
  const calendarDate = parseDate(date);
  return { start: startOfMonth(calendarDate).toString(), end: endOfMonth(calendarDate).toString() };
}

export function getHijriMonthRange(date: IsoDate, settings: HijriSettings): DateRange {
  const { year, month, day } = convertToHijriDate(date, settings);
  const start = addDays(date, 1 - day);
  return { start, end: addDays(start, getHijriMonthLength(year, month, settings) - 1) };
}

/** The week starts on the customary day of `countryCode` (ISO 3166 alpha-2). */
export function getWeekRange(date: IsoDate, countryCode: string): DateRange {
  const start = startOfWeek(parseDate(date), `en-${countryCode}`).toString();
  return { start, end: addDays(start, WEEK_LENGTH - 1) };
}

/** Returns the whole weeks that cover `range`. */
export function listWeeks(range: DateRange, countryCode: string): IsoDate[][] {
  const { start } = getWeekRange(range.start, countryCode);
  const weekCount = Math.ceil((countDaysBetween(start, range.end) + 1) / WEEK_LENGTH);
  return Array.from({ length: weekCount }, (_, index) =>
    listDates(addDays(start, index * WEEK_LENGTH), WEEK_LENGTH),
  );
}
