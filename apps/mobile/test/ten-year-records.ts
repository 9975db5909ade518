import { getMonthId } from '../src/domain/calendar';
import { PRAYERS } from '../src/domain/prayer';
import { getFastDayId, ROUTINE_PRESETS } from '../src/domain/ramadan';
import { createTasbihMonth, PRESET_IDS } from '../src/domain/tasbih';
import { addMonths, listMonthDates } from '../src/domain/time';
import {
  bookmarksTable,
  fastDaysTable,
  prayerLogTable,
  routineLogTable,
  tasbihHistoryTable,
  zakatRecordsTable,
} from '../src/store';
import { ZAKAT_RECORD } from './tool-records';

const YEAR_COUNT = 10;
const FIRST_DATE = '2017-02-01';
const FIRST_HIJRI_YEAR = 1438;
/** Each has more than 100 ayahs. */
const BOOKMARKED_SURAHS = [2, 3, 4, 5, 6, 7, 9, 10, 11, 12];

/** Every prayer, six dhikr and the whole routine on every day; every fast; 100 bookmarks a year. */
export function seedTenYearRecords(store) {
  const marks = Object.fromEntries(PRAYERS.map((prayer) => [prayer, 'prayed']));
  for (let monthIndex = 0; monthIndex < YEAR_COUNT * 12; monthIndex++) {
    const dates = listMonthDates(addMonths(FIRST_DATE, monthIndex));
    const monthId = getMonthId(dates[0]);
    store.setRow(
      prayerLogTable,
      monthId,
      Object.fromEntries(dates.map((date) => [date, { marks }])),
    );
    store.setRow(
      routineLogTable,
      monthId,
      Object.fromEntries(dates.map((date) => [date, ROUTINE_PRESETS])),
    );
    for (const dhikrId of PRESET_IDS) {
      const month = createTasbihMonth(dhikrId, dates[0]);
      store.setRow(tasbihHistoryTable, `${monthId}/${dhikrId}`, {
        ...month,
        dailyCounts: month.dailyCounts.fill(165, 0, dates.length),
      });
    }
  }
  for (let yearIndex = 0; yearIndex < YEAR_COUNT; yearIndex++) {
    const ramadanYear = FIRST_HIJRI_YEAR + yearIndex;
    store.setRow(zakatRecordsTable, String(yearIndex), ZAKAT_RECORD);
    for (let day = 1; day <= 30; day++)
      store.setRow(fastDaysTable, getFastDayId(ramadanYear, day), {
        ramadanYear,
        day,
        state: 'fasted',
        isMadeUp: false,
      });
  }
  for (const surah of BOOKMARKED_SURAHS) {
    for (let ayah = 1; ayah <= 100; ayah++)
      store.setRow(bookmarksTable, `${surah}:${ayah}`, {
        surah,
        ayah,
        createdAt: '2027-01-10T00:00:00Z',
      });
  }
}
