import { listRangeDates } from '../../domain/calendar';
import type { Prayer } from '../../domain/prayer';
import {
  type DayLog,
  getMonthId,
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

function updateDay(store: AppStore, date: IsoDate, update: (day: DayLog) => DayLog): void {
  const month = store.getRow(prayerLogTable, getMonthId(date)) ?? {};
  store.setRow(prayerLogTable, getMonthId(date), {
    ...month,
    [date]: update(month[date] ?? { marks: {} }),
  });
}

export function markPrayer(store: AppStore, date: IsoDate, prayer: Prayer, mark: PrayerMark): void {
  updateDay(store, date, (day) => ({ ...day, marks: { ...day.marks, [prayer]: mark } }));
}

export function setDayExcused(store: AppStore, date: IsoDate, isExcused: boolean): void {
  updateDay(store, date, (day) => ({ ...day, isExcused }));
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

/** Makes up the oldest logged miss, or else one of the backlog. Returns a function that undoes it. */
export function makeUpPrayer(store: AppStore, prayer: Prayer): () => void {
  const [oldestDate] = listMissedDates(readPrayerLog(store))[prayer];
  if (oldestDate) {
    markPrayer(store, oldestDate, prayer, 'madeUp');
    return () => markPrayer(store, oldestDate, prayer, 'missed');
  }
  const count = store.getRow(prayerBacklogTable, prayer)?.count ?? 0;
  store.setRow(prayerBacklogTable, prayer, { count: Math.max(0, count - 1) });
  return () => store.setRow(prayerBacklogTable, prayer, { count });
}
