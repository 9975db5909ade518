export { type DayLog, mergeMonthLogs, monthLogSchema, type PrayerMark } from './month-log';
export {
  countPrayerStates,
  getPrayerState,
  isDayExcused,
  isDayPaused,
  listMissedDates,
  MAX_BACKLOG_COUNT,
  type PrayerLog,
  type PrayerState,
} from './prayer-states';
