import { LANGUAGE_NAMES, LANGUAGES } from '../domain/language';

export const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
  language,
}));
