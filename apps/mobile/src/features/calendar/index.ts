export { CalendarScreen } from './calendar-screen';
export { DayGrid } from './day-grid';
export { Legend } from './legend';
export { useWeekCountryCode } from './use-week-country-code';
