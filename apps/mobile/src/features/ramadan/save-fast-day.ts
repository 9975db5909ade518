import { type FastDay, getFastDayId } from '../../domain/ramadan';
import { type AppStore, fastDaysTable } from '../../store';

export function saveFastDay(store: AppStore, fastDay: FastDay): void {
  store.setRow(fastDaysTable, getFastDayId(fastDay.ramadanYear, fastDay.day), fastDay);
}
