import type { Language } from '../../domain/language';
import { useLocalization } from '../../i18n';
import { locationValue, useValue } from '../../store';

const DEFAULT_COUNTRY_CODES: Record<Language, string> = { en: 'GB', bn: 'BD', ar: 'EG', tr: 'TR' };

/** Returns the country whose first day of the week applies: the location's, or else the language's. */
export function useWeekCountryCode(): string {
  const { language } = useLocalization();
  return useValue(locationValue)?.countryCode || DEFAULT_COUNTRY_CODES[language];
}
