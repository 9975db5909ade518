import { z } from 'zod';
import { PRAYERS } from '../prayer';

const MAX_LEAD_MINUTES = 120;

/** The minutes by which an alert precedes its event. 0 turns the alert off. */
const leadMinutesSchema = z.int().min(0).max(MAX_LEAD_MINUTES);

export const preAlertMinutesSchema = z.record(z.enum(PRAYERS), leadMinutesSchema);
export type PreAlertMinutes = z.infer<typeof preAlertMinutesSchema>;

export const ramadanAlertsSchema = z.object({
  sehriWakeMinutes: leadMinutesSchema,
  sehriEndMinutes: leadMinutesSchema,
  isIftarEnabled: z.boolean(),
});
export type RamadanAlerts = z.infer<typeof ramadanAlertsSchema>;
