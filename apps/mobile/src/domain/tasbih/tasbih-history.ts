import { z } from 'zod';
import { getMonthId } from '../calendar';
import { getDayOfMonth, type IsoDate } from '../time';

const MAX_MONTH_LENGTH = 31;

/** One dhikr's taps in one Gregorian month. Its size is fixed, so every tap costs the same. */
export const tasbihMonthSchema = z.object({
  dhikrId: z.string(),
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  dailyCounts: z.array(z.int().min(0)).length(MAX_MONTH_LENGTH),
});
export type TasbihMonth = z.infer<typeof tasbihMonthSchema>;

export interface TasbihDay {
  date: IsoDate;
  total: number;
  /** The rows of the day's month, one for each dhikr. */
  monthRows: TasbihMonth[];
}

export function createTasbihMonth(dhikrId: string, date: IsoDate): TasbihMonth {
  return {
    dhikrId,
    month: getMonthId(date),
    dailyCounts: new Array<number>(MAX_MONTH_LENGTH).fill(0),
  };
}

/** Adds `change` to the count of `date`, which never falls below zero. */
export function changeDailyCount(row: TasbihMonth, date: IsoDate, change: number): TasbihMonth {
  const dayIndex = getDayOfMonth(date) - 1;
  const dailyCounts = row.dailyCounts.map((count, index) =>
    index === dayIndex ? Math.max(0, count + change) : count,
  );
  return { ...row, dailyCounts };
}

/** Keeps each day's higher count; a sum would double on a second import. */
export function mergeTasbihMonths(localRow: TasbihMonth, importedRow: TasbihMonth): TasbihMonth {
  const dailyCounts = localRow.dailyCounts.map((count, index) =>
    Math.max(count, importedRow.dailyCounts[index] ?? 0),
  );
  return { ...localRow, dailyCounts };
}

function groupByMonth(rows: Iterable<TasbihMonth>): Map<string, TasbihMonth[]> {
  const rowsByMonth = new Map<string, TasbihMonth[]>();
  for (const row of rows) rowsByMonth.set(row.month, [...(rowsByMonth.get(row.month) ?? []), row]);
  return rowsByMonth;
}

/** Returns the days with at least one tap, newest first. */
export function listTasbihDays(rows: Iterable<TasbihMonth>): TasbihDay[] {
  const months = [...groupByMonth(rows)].sort(([first], [second]) => (first < second ? 1 : -1));
  const days: TasbihDay[] = [];
  for (const [month, monthRows] of months) {
    for (let day = MAX_MONTH_LENGTH; day >= 1; day--) {
      const total = monthRows.reduce((sum, row) => sum + (row.dailyCounts[day - 1] ?? 0), 0);
      if (total > 0)
        days.push({ date: `${month}-${String(day).padStart(2, '0')}`, total, monthRows });
    }
  }
  return days;
}

/** Returns the count of each dhikr that has a tap on `date`, highest first. */
export function listDhikrCounts({
  date,
  monthRows,
}: TasbihDay): { dhikrId: string; count: number }[] {
  const dayIndex = getDayOfMonth(date) - 1;
  return monthRows
    .map(({ dhikrId, dailyCounts }) => ({ dhikrId, count: dailyCounts[dayIndex] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}
