import { z } from 'zod';

export const REMINDER_KINDS = ['durood', 'custom'] as const;
export const REMINDER_ANCHORS = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const MAX_REMINDER_LABEL_LENGTH = 60;
export const MAX_REMINDER_OFFSET_MINUTES = 180;

const timingSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('clock'),
    hour: z.int().min(0).max(23),
    minute: z.int().min(0).max(59),
  }),
  z.object({
    type: z.literal('prayer'),
    anchor: z.enum(REMINDER_ANCHORS),
    /** Negative before the prayer. */
    offsetMinutes: z.int().min(-MAX_REMINDER_OFFSET_MINUTES).max(MAX_REMINDER_OFFSET_MINUTES),
  }),
]);
export type ReminderTiming = z.infer<typeof timingSchema>;

export const reminderSchema = z
  .object({
    kind: z.enum(REMINDER_KINDS),
    /** May be empty for a durood reminder, which is then named in the app's current language. */
    label: z.string().trim().max(MAX_REMINDER_LABEL_LENGTH),
    timing: timingSchema,
    /** 0 for Sunday to 6 for Saturday. With prayer timing, the weekday of the prayer. */
    days: z.array(z.int().min(0).max(6)).min(1),
    /** Plays the alarm tone instead of the notification sound. */
    isAlarm: z.boolean(),
    enabled: z.boolean(),
  })
  .refine(({ kind, label }) => kind === 'durood' || label !== '', {
    path: ['label'],
    message: 'label must not be empty when kind is custom',
  });
export type Reminder = z.infer<typeof reminderSchema>;

export const DEFAULT_TIMINGS: Record<ReminderTiming['type'], ReminderTiming> = {
  clock: { type: 'clock', hour: 9, minute: 0 },
  prayer: { type: 'prayer', anchor: 'fajr', offsetMinutes: -30 },
};

export const DEFAULT_REMINDER: Reminder = {
  kind: 'durood',
  label: '',
  timing: DEFAULT_TIMINGS.clock,
  days: ALL_WEEKDAYS,
  isAlarm: false,
  enabled: true,
};

/** Orders clock reminders by time, followed by the others by prayer and offset. */
export function compareReminders(
  { timing: first }: Reminder,
  { timing: second }: Reminder,
): number {
  if (first.type === 'clock' && second.type === 'clock') {
    return first.hour - second.hour || first.minute - second.minute;
  }
  if (first.type === 'prayer' && second.type === 'prayer') {
    const anchorOrder =
      REMINDER_ANCHORS.indexOf(first.anchor) - REMINDER_ANCHORS.indexOf(second.anchor);
    return anchorOrder || first.offsetMinutes - second.offsetMinutes;
  }
  return first.type === 'clock' ? -1 : 1;
}
