import { ALL_WEEKDAYS, type Reminder, type ReminderTiming } from '../../domain/reminders';
import type { Localization } from '../../i18n';

export function formatReminderTitle({ label }: Reminder, { t }: Localization): string {
  return label || t('reminders.kinds.durood');
}

/** "7:30 AM" or "45 min before Fajr". */
export function formatTiming(timing: ReminderTiming, localization: Localization): string {
  const { t, formatClockTime, formatDuration } = localization;
  if (timing.type === 'clock') return formatClockTime(timing);

  const prayer = t(`reminders.anchors.${timing.anchor}`);
  if (timing.offsetMinutes === 0) return t('reminders.timing.at', { prayer });
  const duration = formatDuration(Math.abs(timing.offsetMinutes));
  return t(`reminders.timing.${timing.offsetMinutes < 0 ? 'before' : 'after'}`, {
    prayer,
    duration,
  });
}

export function formatWeekdays(days: number[], localization: Localization): string {
  const { t, formatWeekday, joinDetails } = localization;
  const selectedDays = ALL_WEEKDAYS.filter((day) => days.includes(day));
  if (selectedDays.length === ALL_WEEKDAYS.length) return t('reminders.everyDay');
  return joinDetails(...selectedDays.map(formatWeekday));
}
