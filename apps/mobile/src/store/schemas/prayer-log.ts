import { z } from 'zod';
import { MAX_BACKLOG_COUNT, mergeMonthLogs, monthLogSchema } from '../../domain/prayer-log';
import { defineTable, defineValue } from '../definitions';

/** By `YYYY-MM`. */
export const prayerLogTable = defineTable({
  name: 'prayerLog',
  // Compiled, because counting the missed prayers validates every month.
  schema: z.lazy(() => z.compile(monthLogSchema)),
  mergeRows: mergeMonthLogs,
});

/** By prayer: how many are owed from before the log began. */
export const prayerBacklogTable = defineTable({
  name: 'prayerBacklog',
  schema: z.object({ count: z.int().min(0).max(MAX_BACKLOG_COUNT) }),
});

/** Not backed up: an old file would otherwise excuse every day since it was made. */
export const prayerLogPausedSinceValue = defineValue({
  name: 'prayerLogPausedSince',
  schema: z.iso.date().nullable(),
  defaultValue: null,
  isBackedUp: false,
});
