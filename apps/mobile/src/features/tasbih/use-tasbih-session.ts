import { createTasbihSession, type TasbihSession } from '../../domain/tasbih';
import {
  selectedDhikrValue,
  tasbihSessionsTable,
  useRow,
  useStore,
  useToday,
  useValue,
} from '../../store';
import { changeTasbihCount } from './tasbih-counter';

interface SelectedSession {
  session: TasbihSession;
  /** Counts a tap (1) or undoes one (-1), and returns the resulting session. */
  changeCount(change: 1 | -1): TasbihSession;
}

/** Returns the session of the selected dhikr. */
export function useTasbihSession(): SelectedSession {
  const store = useStore();
  const today = useToday();
  const dhikrId = useValue(selectedDhikrValue);
  return {
    session: useRow(tasbihSessionsTable, dhikrId) ?? createTasbihSession(dhikrId),
    changeCount: (change) => changeTasbihCount(store, dhikrId, today, change),
  };
}
