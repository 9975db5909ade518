import { z } from 'zod';
import { type Prayer, PRAYERS } from '../prayer';
import type { IsoDate } from '../time';

export const MAX_BACKLOG_COUNT = 99_999;

/** `cleared` records that the user removed a mark, so that a backup does not bring it back. */
const prayerMarkSchema = z.enum(['prayed', 'missed', 'madeUp', 'cleared']);
export type PrayerMark = z.infer<typeof prayerMarkSchema>;

const dayLogSchema = z.object({
  marks: z.partialRecord(z.enum(PRAYERS), prayerMarkSchema),
  isExcused: z.boolean().optional(),
});
export type DayLog = z.infer<typeof dayLogSchema>;

/** The logged days of one Gregorian month, by date. */
export const monthLogSchema = z.record(z.iso.date(), dayLogSchema);
export type MonthLog = z.infer<typeof monthLogSchema>;

export interface PrayerLog {
  months: ReadonlyMap<string, MonthLog>;
  /** The first day of a pause that is still running. */
  pausedSince: IsoDate | null;
}

export type PrayerState = Exclude<PrayerMark, 'cleared'> | 'unmarked' | 'excused';

export function getMonthId(date: IsoDate): string {
  return date.slice(0, 7);
}

function getDayLog(log: PrayerLog, date: IsoDate): DayLog | undefined {
  return log.months.get(getMonthId(date))?.[date];
}

export function isDayPaused(log: PrayerLog, date: IsoDate): boolean {
  return log.pausedSince !== null && date >= log.pausedSince;
}

export function isDayExcused(log: PrayerLog, date: IsoDate): boolean {
  return isDayPaused(log, date) || getDayLog(log, date)?.isExcused === true;
}

/** On an excused day, only a prayer that was performed keeps its mark. */
export function getPrayerState(log: PrayerLog, date: IsoDate, prayer: Prayer): PrayerState {
  const mark = getDayLog(log, date)?.marks[prayer];
  if (mark === 'prayed' || mark === 'madeUp') return mark;
  if (isDayExcused(log, date)) return 'excused';
  return mark === 'missed' ? 'missed' : 'unmarked';
}

export function countPrayerStates(log: PrayerLog, dates: IsoDate[]): Record<PrayerState, number> {
  const counts = { prayed: 0, madeUp: 0, missed: 0, excused: 0, unmarked: 0 };
  for (const date of dates) {
    for (const prayer of PRAYERS) counts[getPrayerState(log, date, prayer)]++;
  }
  return counts;
}

/** Returns the dates on which each prayer is still to be made up, oldest first. */
export function listMissedDates(log: PrayerLog): Record<Prayer, IsoDate[]> {
  const missedDates: Record<Prayer, IsoDate[]> = {
    fajr: [],
    dhuhr: [],
    asr: [],
    maghrib: [],
    isha: [],
  };
  for (const month of log.months.values()) {
    for (const [date, { marks }] of Object.entries(month)) {
      for (const prayer of PRAYERS) {
        if (marks[prayer] === 'missed' && !isDayExcused(log, date)) missedDates[prayer].push(date);
      }
    }
  }
  for (const prayer of PRAYERS) missedDates[prayer].sort();
  return missedDates;
}

function mergeDayLogs(localDay: DayLog, importedDay: DayLog): DayLog {
  const marks = { ...importedDay.marks, ...localDay.marks };
  for (const prayer of PRAYERS) {
    if (marks[prayer] === 'missed' && importedDay.marks[prayer] === 'madeUp')
      marks[prayer] = 'madeUp';
  }
  return { ...importedDay, ...localDay, marks };
}

/** Keeps the marks of both. On a conflict the local mark stays, unless the other phone made it up. */
export function mergeMonthLogs(localMonth: MonthLog, importedMonth: MonthLog): MonthLog {
  const mergedMonth = { ...localMonth };
  for (const [date, importedDay] of Object.entries(importedMonth)) {
    const localDay = localMonth[date];
    mergedMonth[date] = localDay ? mergeDayLogs(localDay, importedDay) : importedDay;
  }
  return mergedMonth;
}
