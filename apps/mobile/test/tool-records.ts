import { PRAYERS } from '../src/domain/prayer';
import { listDates } from '../src/domain/time';
import { EMPTY_ZAKAT_INPUT } from '../src/domain/zakat';
import { markPrayer } from '../src/features/prayer-log/prayer-log-actions';
import { changeTasbihCount } from '../src/features/tasbih/tasbih-counter';
import { zakatRecordsTable } from '../src/store';

export const ZAKAT_RECORD = {
  ...EMPTY_ZAKAT_INPUT,
  cash: '450000',
  goldWeight: '2.5',
  goldPrice: '150000',
  silverPrice: '2500',
  debts: '25000',
  weightUnit: 'bhori',
  due: '20000',
  date: '2027-01-10',
  reminderDate: null,
};

export function seedZakatRecord(store) {
  store.setRow(zakatRecordsTable, 'saved', ZAKAT_RECORD);
}

export function countTaps(store, dhikrId, date, tapCount) {
  for (let index = 0; index < tapCount; index++) changeTasbihCount(store, dhikrId, date, 1);
}

/** Marks every prayer of `dayCount` days as prayed, but for Fajr on each fourth day. */
export function logPrayers(store, startDate, dayCount) {
  listDates(startDate, dayCount).forEach((date, index) => {
    for (const prayer of PRAYERS)
      markPrayer(store, date, prayer, prayer === 'fajr' && index % 4 === 0 ? 'missed' : 'prayed');
  });
}
