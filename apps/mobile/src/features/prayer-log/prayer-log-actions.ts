import { getMonthId, listRangeDates } from '../../domain/calendar';
import { type Prayer, PRAYERS } from '../../domain/prayer';
import {
  type DayLog,
  listMissedDates,
  type PrayerLog,
  type PrayerMark,
} from '../../domain/prayer-log';
import { addDays, type IsoDate } from '../../domain/time';
import {
  type AppStore,
  prayerBacklogTable,
  prayerLogPausedSinceValue,
  prayerLogTable,
} from '../../store';

export function readPrayerLog(store: AppStore): PrayerLog {
  return {
    months: store.getRows(prayerLogTable),
    pausedSince: store.getValue(prayerLogPausedSinceValue),
  };
}

function getBacklogCount(store: AppStore, prayer: Prayer): number {
  return store.getRow(prayerBacklogTable, prayer)?.count ?? 0;
}

function updateDayLog(store: AppStore, date: IsoDate, update: (day: DayLog) => DayLog): void {
  const month = store.getRow(prayerLogTable, getMonthId(date)) ?? {};
  store.setRow(prayerLogTable, getMonthId(date), {
    ...month,
    [date]: update(month[date] ?? { marks: {} }),
  });
}

export function markPrayer(store: AppStore, date: IsoDate, prayer: Prayer, mark: PrayerMark): void {
  updateDayLog(store, date, (day) => ({ ...day, marks: { ...day.marks, [prayer]: mark } }));
}

export function setDayExcused(store: AppStore, date: IsoDate, isExcused: boolean): void {
  updateDayLog(store, date, (day) => ({ ...day, isExcused }));
}

/** Ends the pause. Its days before `today` stay excused. */
export function resumeLog(store: AppStore, today: IsoDate): void {
  const start = store.getValue(prayerLogPausedSinceValue) ?? today;
  store.runTransaction(() => {
    for (const date of listRangeDates({ start, end: addDays(today, -1) }))
      setDayExcused(store, date, true);
    store.reset(prayerLogPausedSinceValue);
  });
}

/** Writes only the counts that changed, because a stored zero would override a backup's count. */
export function saveBacklog(store: AppStore, counts: Record<Prayer, number>): void {
  store.runTransaction(() => {
    for (const prayer of PRAYERS) {
      if (counts[prayer] !== getBacklogCount(store, prayer))
        store.setRow(prayerBacklogTable, prayer, { count: counts[prayer] });
    }
  });
}

/** Makes up the oldest logged miss, or else one of the backlog. Returns a function that undoes it. */
export function makeUpPrayer(store: AppStore, prayer: Prayer): () => void {
  const [oldestDate] = listMissedDates(readPrayerLog(store))[prayer];
  if (oldestDate) {
    markPrayer(store, oldestDate, prayer, 'madeUp');
    return () => markPrayer(store, oldestDate, prayer, 'missed');
  }
  const count = getBacklogCount(store, prayer);
  store.setRow(prayerBacklogTable, prayer, { count: Math.max(0, count - 1) });
  return () => store.setRow(prayerBacklogTable, prayer, { count });
}
