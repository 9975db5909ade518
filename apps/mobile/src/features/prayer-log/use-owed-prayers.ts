import { useMemo } from 'react';
import { type Prayer, PRAYERS } from '../../domain/prayer';
import { listMissedDates } from '../../domain/prayer-log';
import {
  prayerBacklogTable,
  prayerLogPausedSinceValue,
  prayerLogTable,
  useRows,
  useValue,
} from '../../store';

/** Returns how many prayers are to be made up: the logged misses and the backlog. */
export function useOwedPrayers(): { total: number; counts: { prayer: Prayer; count: number }[] } {
  const months = useRows(prayerLogTable);
  const pausedSince = useValue(prayerLogPausedSinceValue);
  const backlog = useRows(prayerBacklogTable);
  const missedDates = useMemo(
    () => listMissedDates({ months, pausedSince }),
    [months, pausedSince],
  );
  const counts = PRAYERS.map((prayer) => ({
    prayer,
    count: missedDates[prayer].length + (backlog.get(prayer)?.count ?? 0),
  }));
  return { counts, total: counts.reduce((sum, { count }) => sum + count, 0) };
}
