import { z } from 'zod';
import { preAlertMinutesSchema } from '../../domain/notifications';
import { defineValue } from '../definitions';

export const preAlertMinutesValue = defineValue({
  name: 'preAlertMinutes',
  schema: preAlertMinutesSchema,
  defaultValue: { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
});

/** Whether the latest attempt to schedule notifications in the foreground failed. */
export const hasSchedulingFailedValue = defineValue({
  name: 'hasSchedulingFailed',
  schema: z.boolean(),
  defaultValue: false,
  isBackedUp: false,
});
