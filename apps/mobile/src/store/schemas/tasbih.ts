import { z } from 'zod';
import {
  MAX_DHIKR_LENGTH,
  mergeTasbihMonths,
  tasbihMonthSchema,
  tasbihSessionSchema,
} from '../../domain/tasbih';
import { defineTable, defineValue } from '../definitions';

export const selectedDhikrValue = defineValue({
  name: 'selectedDhikr',
  schema: z.string(),
  defaultValue: 'subhanAllah',
  isBackedUp: false,
});

/** By dhikr id. */
export const tasbihSessionsTable = defineTable({
  name: 'tasbihSessions',
  schema: tasbihSessionSchema,
});

/** By `<month>/<dhikr id>`. */
export const tasbihHistoryTable = defineTable({
  name: 'tasbihHistory',
  // Compiled, because the history validates every month.
  schema: z.lazy(() => z.compile(tasbihMonthSchema)),
  mergeRows: mergeTasbihMonths,
});

export const customDhikrTable = defineTable({
  name: 'customDhikr',
  schema: z.object({
    text: z.string().min(1).max(MAX_DHIKR_LENGTH),
    createdAt: z.iso.datetime(),
    /** A removed dhikr keeps its row, because the history shows its text. */
    isRemoved: z.boolean(),
  }),
});
