export { addMinutes, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './duration';
export {
  addDays,
  addMonths,
  countDaysBetween,
  FRIDAY,
  getDayOfMonth,
  getUtcMidnightMs,
  getWeekday,
  type IsoDate,
  listDates,
  listMonthDates,
} from './iso-date';
export {
  type ClockTime,
  convertToInstant,
  getClockTime,
  getLocalDate,
  getStartOfDay,
  getUtcOffsetMs,
  isTimeZone,
} from './time-zone';
export { parseClockTime } from './parse-clock-time';
