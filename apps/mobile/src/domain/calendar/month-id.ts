import type { IsoDate } from '../time';

/** Returns the Gregorian month of `date` as `YYYY-MM`, under which daily logs are stored. */
export function getMonthId(date: IsoDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}
