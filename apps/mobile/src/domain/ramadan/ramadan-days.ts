import {
  convertFromHijriDate,
  convertToHijriDate,
  getHijriMonthLength,
  type HijriSettings,
  RAMADAN_MONTH,
} from '../hijri';
import { addDays, type IsoDate, listDates } from '../time';

export const RAMADAN_DAY_COUNT = 30;

export interface RamadanDay {
  /** The Hijri year. */
  year: number;
  /** 1 to 30. */
  day: number;
  date: IsoDate;
  /** True for day 30 when the calendar has 29: it is a fast only if the crescent is not sighted. */
  isMoonDependent: boolean;
}

export function getRamadanStart(year: number, settings: HijriSettings): IsoDate {
  return convertFromHijriDate({ year, month: RAMADAN_MONTH, day: 1 }, settings);
}

/** Always returns 30 days. */
export function listRamadanDays(year: number, settings: HijriSettings): RamadanDay[] {
  const monthLength = getHijriMonthLength(year, RAMADAN_MONTH, settings);
  return listDates(getRamadanStart(year, settings), RAMADAN_DAY_COUNT).map((date, index) => ({
    year,
    day: index + 1,
    date,
    isMoonDependent: index >= monthLength,
  }));
}

/** Returns null if `date` is not one of the days of `listRamadanDays`. */
export function findRamadanDay(date: IsoDate, settings: HijriSettings): RamadanDay | null {
  const { year, month, day } = convertToHijriDate(date, settings);
  if (month === RAMADAN_MONTH) return { year, day, date, isMoonDependent: false };

  const isMoonDependent =
    month === RAMADAN_MONTH + 1 &&
    day === 1 &&
    getHijriMonthLength(year, RAMADAN_MONTH, settings) < RAMADAN_DAY_COUNT;
  return isMoonDependent ? { year, day: RAMADAN_DAY_COUNT, date, isMoonDependent } : null;
}

/** Returns the Hijri year of the current or next Ramadan. The day after day 30, Eid, is included. */
export function getRamadanYear(date: IsoDate, settings: HijriSettings): number {
  const { year } = convertToHijriDate(date, settings);
  const lastDate = addDays(getRamadanStart(year, settings), RAMADAN_DAY_COUNT);
  return date <= lastDate ? year : year + 1;
}
