import {
  type Calendar,
  CalendarDate,
  GregorianCalendar,
  IslamicCivilCalendar,
  IslamicUmalquraCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';
import { z } from 'zod';
import { addDays, type IsoDate } from '../time';

export const RAMADAN_MONTH = 9;
export const MAX_ADJUSTMENT_DAYS = 2;
export const HIJRI_CALENDARS = ['umalqura', 'arithmetic'] as const;

export const hijriSettingsSchema = z.object({
  calendar: z.enum(HIJRI_CALENDARS),
  /** Days added to the Hijri date: -1 where months start a day after the calendar's. */
  adjustmentDays: z.int().min(-MAX_ADJUSTMENT_DAYS).max(MAX_ADJUSTMENT_DAYS),
});
export type HijriSettings = z.infer<typeof hijriSettingsSchema>;

export interface HijriDate {
  year: number;
  /** 1 (Muharram) to 12 (Dhu al-Hijjah). */
  month: number;
  day: number;
}

const CALENDARS: Record<HijriSettings['calendar'], Calendar> = {
  umalqura: new IslamicUmalquraCalendar(),
  arithmetic: new IslamicCivilCalendar(),
};

/** Bangladesh usually sights the crescent a day after Saudi Arabia. */
export function createDefaultHijriSettings(countryCode: string): HijriSettings {
  return { calendar: 'umalqura', adjustmentDays: countryCode === 'BD' ? -1 : 0 };
}

/** Returns the Hijri date of the daytime of `date`. */
export function convertToHijriDate(date: IsoDate, settings: HijriSettings): HijriDate {
  const adjustedDate = parseDate(date).add({ days: settings.adjustmentDays });
  const { year, month, day } = toCalendar(adjustedDate, CALENDARS[settings.calendar]);
  return { year, month, day };
}

/** A `day` beyond the month's length is clamped to the month's last day. */
export function convertFromHijriDate(hijriDate: HijriDate, settings: HijriSettings): IsoDate {
  const { year, month, day } = hijriDate;
  const calendarDate = new CalendarDate(CALENDARS[settings.calendar], year, month, day);
  const gregorianDate = toCalendar(calendarDate, new GregorianCalendar());
  return addDays(gregorianDate.toString(), -settings.adjustmentDays);
}

export function getHijriMonthLength(year: number, month: number, settings: HijriSettings): number {
  const calendar = CALENDARS[settings.calendar];
  return calendar.getDaysInMonth(new CalendarDate(calendar, year, month, 1));
}

export function isRamadan(date: IsoDate, settings: HijriSettings): boolean {
  return convertToHijriDate(date, settings).month === RAMADAN_MONTH;
}
