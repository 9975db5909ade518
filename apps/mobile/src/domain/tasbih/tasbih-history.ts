import { z } from 'zod';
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
  counts: { dhikrId: string; count: number }[];
}

export function createTasbihMonth(dhikrId: string, date: IsoDate): TasbihMonth {
  return {
    dhikrId,
    month: date.slice(0, 7),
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

/** Returns the days with at least one tap, newest first. */
export function listTasbihDays(rows: Iterable<TasbihMonth>): TasbihDay[] {
  const days = new Map<IsoDate, TasbihDay>();
  for (const { dhikrId, month, dailyCounts } of rows) {
    dailyCounts.forEach((count, index) => {
      if (count === 0) return;
      const date = `${month}-${String(index + 1).padStart(2, '0')}`;
      const day = days.get(date) ?? { date, total: 0, counts: [] };
      day.total += count;
      day.counts.push({ dhikrId, count });
      days.set(date, day);
    });
  }
  return [...days.values()].sort((first, second) => (first.date < second.date ? 1 : -1));
}
