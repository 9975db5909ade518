export const LANGUAGES = ['en', 'bn', 'ar', 'tr'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Direction = 'ltr' | 'rtl';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  bn: 'বাংলা',
  ar: 'العربية',
  tr: 'Türkçe',
};

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** Returns the first supported language among `languageCodes` (ISO 639-1), or English. */
export function selectLanguage(languageCodes: readonly string[]): Language {
  const isSupported = (code: string): code is Language => LANGUAGES.includes(code as Language);
  return languageCodes.find(isSupported) ?? 'en';
}
