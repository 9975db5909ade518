export const LANGUAGES = [
  { code: 'en', name: 'English', direction: 'ltr' },
  { code: 'bn', name: 'Bangla', direction: 'ltr' },
  { code: 'ar', name: 'Arabic', direction: 'rtl' },
  { code: 'tr', name: 'Turkish', direction: 'ltr' },
] as const;

export type Language = (typeof LANGUAGES)[number];

/** The shop's own texts are in English, which a shopper sees wherever a translation is empty. */
export const TRANSLATED_LANGUAGES = LANGUAGES.filter(({ code }) => code !== 'en');
