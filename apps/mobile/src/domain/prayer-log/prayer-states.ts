import { getMonthId } from '../calendar';
import { type Prayer, PRAYERS } from '../prayer';
import type { IsoDate } from '../time';
import type { DayLog, MonthLog, PrayerMark } from './month-log';

export const MAX_BACKLOG_COUNT = 99_999;

export interface PrayerLog {
  months: ReadonlyMap<string, MonthLog>;
  /** The first day of a pause that is still running. */
  pausedSince: IsoDate | null;
}

export type PrayerState = Exclude<PrayerMark, 'cleared'> | 'unmarked' | 'excused';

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
