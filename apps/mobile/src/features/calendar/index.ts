export { CalendarScreen } from './calendar-screen';
export { DayGrid } from './day-grid';
export { LegendItem } from './legend-item';
export { useWeekCountryCode } from './use-week-country-code';
