export {
  ALL_WEEKDAYS,
  compareReminders,
  DEFAULT_REMINDER,
  DEFAULT_TIMINGS,
  MAX_REMINDER_LABEL_LENGTH,
  MAX_REMINDER_OFFSET_MINUTES,
  type Reminder,
  REMINDER_ANCHORS,
  REMINDER_KINDS,
  reminderSchema,
  type ReminderTiming,
} from './reminder';
export {
  createWeekCalendar,
  listReminderTimes,
  type WeekCalendar,
  type WeekCalendarInput,
} from './reminder-times';
