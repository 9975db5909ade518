import {
  changeDailyCount,
  createTasbihMonth,
  createTasbihSession,
  type TasbihSession,
} from '../../domain/tasbih';
import type { IsoDate } from '../../domain/time';
import { type AppStore, tasbihHistoryTable, tasbihSessionsTable } from '../../store';

/**
 * Counts a tap (1) or undoes one (-1), in the session and in the history of `date`. It reads the
 * store rather than rendered state, so taps that arrive between two renders all count.
 */
export function changeTasbihCount(
  store: AppStore,
  dhikrId: string,
  date: IsoDate,
  change: 1 | -1,
): TasbihSession {
  const session = store.getRow(tasbihSessionsTable, dhikrId) ?? createTasbihSession(dhikrId);
  const changedSession = { ...session, count: session.count + change };
  if (changedSession.count < 0) return session;

  const emptyMonth = createTasbihMonth(dhikrId, date);
  const rowId = `${emptyMonth.month}/${dhikrId}`;
  const month = store.getRow(tasbihHistoryTable, rowId) ?? emptyMonth;
  store.runTransaction(() => {
    store.setRow(tasbihSessionsTable, dhikrId, changedSession);
    store.setRow(tasbihHistoryTable, rowId, changeDailyCount(month, date, change));
  });
  return changedSession;
}
