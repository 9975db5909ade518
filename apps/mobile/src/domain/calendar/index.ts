export { type CalendarEvent, type EventOptions, listEvents, listUpcomingEvents } from './events';
export { getFastingDay } from './fasting-days';
export {
  CALENDAR_SYSTEMS,
  type CalendarSystem,
  type DateRange,
  getGregorianMonthRange,
  getHijriMonthRange,
  getWeekRange,
  listRangeDates,
  listWeeks,
  WEEK_LENGTH,
} from './month-grid';
export { getMonthId } from './month-id';
