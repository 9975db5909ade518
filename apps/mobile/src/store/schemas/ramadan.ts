import { z } from 'zod';
import { ramadanAlertsSchema } from '../../domain/notifications';
import {
  DEFAULT_ROUTINE,
  fastDaySchema,
  mergeRoutineLogs,
  routineItemSchema,
  routineLogSchema,
} from '../../domain/ramadan';
import { defineTable, defineValue } from '../definitions';

/** The row id is that of `getFastDayId`. */
export const fastDaysTable = defineTable({ name: 'fastDays', schema: fastDaySchema });

export const routineItemsValue = defineValue({
  name: 'routineItems',
  schema: z.array(routineItemSchema),
  defaultValue: DEFAULT_ROUTINE,
});

/** By `YYYY-MM`. */
export const routineLogTable = defineTable({
  name: 'routineLog',
  schema: routineLogSchema,
  mergeRows: mergeRoutineLogs,
});

export const ramadanAlertsValue = defineValue({
  name: 'ramadanAlerts',
  schema: ramadanAlertsSchema,
  defaultValue: { sehriWakeMinutes: 0, sehriEndMinutes: 10, isIftarEnabled: true },
});
