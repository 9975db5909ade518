import { z } from 'zod';
import { PRAYERS } from '../prayer';

/** `cleared` records that the user removed a mark, so that an import does not restore it. */
const prayerMarkSchema = z.enum(['prayed', 'missed', 'madeUp', 'cleared']);
export type PrayerMark = z.infer<typeof prayerMarkSchema>;

const dayLogSchema = z.object({
  marks: z.partialRecord(z.enum(PRAYERS), prayerMarkSchema),
  isExcused: z.boolean().optional(),
});
export type DayLog = z.infer<typeof dayLogSchema>;

/** The logged days of one Gregorian month, by date. */
export const monthLogSchema = z.record(z.iso.date(), dayLogSchema);
export type MonthLog = z.infer<typeof monthLogSchema>;

function mergeDayLogs(localDay: DayLog, importedDay: DayLog): DayLog {
  const marks = { ...importedDay.marks, ...localDay.marks };
  for (const prayer of PRAYERS) {
    if (marks[prayer] === 'missed' && importedDay.marks[prayer] === 'madeUp')
      marks[prayer] = 'madeUp';
  }
  return { ...importedDay, ...localDay, marks };
}

/** Keeps the marks of both. On a conflict the local mark stays, unless the imported one is `madeUp`. */
export function mergeMonthLogs(localMonth: MonthLog, importedMonth: MonthLog): MonthLog {
  const mergedMonth = { ...localMonth };
  for (const [date, importedDay] of Object.entries(importedMonth)) {
    const localDay = localMonth[date];
    mergedMonth[date] = localDay ? mergeDayLogs(localDay, importedDay) : importedDay;
  }
  return mergedMonth;
}
