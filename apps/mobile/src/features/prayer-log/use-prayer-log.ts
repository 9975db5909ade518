import { type DateRange, getMonthId } from '../../domain/calendar';
import type { PrayerLog } from '../../domain/prayer-log';
import { prayerLogPausedSinceValue, prayerLogTable, useRow, useValue } from '../../store';

/** Returns the log of the months of `start` and `end` only, so that no other row is validated. */
export function usePrayerLog({ start, end }: DateRange): PrayerLog {
  const startMonth = useRow(prayerLogTable, getMonthId(start)) ?? {};
  const endMonth = useRow(prayerLogTable, getMonthId(end)) ?? {};
  return {
    months: new Map([
      [getMonthId(start), startMonth],
      [getMonthId(end), endMonth],
    ]),
    pausedSince: useValue(prayerLogPausedSinceValue),
  };
}
