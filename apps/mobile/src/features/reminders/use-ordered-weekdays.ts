import { getWeekRange, WEEK_LENGTH } from '../../domain/calendar';
import { getWeekday, listDates } from '../../domain/time';
import { useToday } from '../../store';
import { useWeekCountryCode } from '../calendar';

/** Returns the seven weekdays (0 for Sunday), from the day on which the country's week starts. */
export function useOrderedWeekdays(): number[] {
  const { start } = getWeekRange(useToday(), useWeekCountryCode());
  return listDates(start, WEEK_LENGTH).map(getWeekday);
}
