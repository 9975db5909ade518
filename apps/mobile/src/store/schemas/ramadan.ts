import { z } from 'zod';
import { ramadanAlertsSchema } from '../../domain/notifications';
import { DEFAULT_ROUTINE, fastDaySchema, routineItemSchema } from '../../domain/ramadan';
import { defineTable, defineValue } from '../definitions';

/** The row id is that of `getFastDayId`. */
export const fastDaysTable = defineTable({ name: 'fastDays', schema: fastDaySchema });

export const routineItemsValue = defineValue({
  name: 'routineItems',
  schema: z.array(routineItemSchema),
  defaultValue: DEFAULT_ROUTINE,
});

/** One row a month, with the id `YYYY-MM`: the ids of the completed items by date. */
export const routineLogTable = defineTable({
  name: 'routineLog',
  schema: z.record(z.iso.date(), z.array(z.string())),
  mergeRows: (localRow, importedRow) => ({ ...importedRow, ...localRow }),
});

export const ramadanAlertsValue = defineValue({
  name: 'ramadanAlerts',
  schema: ramadanAlertsSchema,
  defaultValue: { sehriWakeMinutes: 0, sehriEndMinutes: 10, isIftarEnabled: true },
});
