import { z } from 'zod';
import { type Direction, type Language, selectLanguage } from '../language';
import { AYAH_COUNT } from '../quran';

export const translationSummarySchema = z.object({
  /** Also part of a file name. */
  id: z.string().regex(/^[a-z0-9][a-z0-9_-]*$/),
  /** An ISO 639 code. It need not be one of the app's languages. */
  language: z.string(),
  title: z.string(),
  credit: z.string(),
  version: z.string(),
  sizeBytes: z.number(),
});
export type TranslationSummary = z.infer<typeof translationSummarySchema>;

/** `texts` and `footnotes` are by ayah index. An ayah without footnotes has an empty string. */
export const translationSchema = translationSummarySchema.extend({
  texts: z.array(z.string()).length(AYAH_COUNT),
  footnotes: z.array(z.string()).length(AYAH_COUNT),
});
export type Translation = z.infer<typeof translationSchema>;

/** Returns null unless `json` is a complete translation. */
export function parseTranslationFile(json: string): Translation | null {
  try {
    return translationSchema.safeParse(JSON.parse(json)).data ?? null;
  } catch {
    return null;
  }
}

const RIGHT_TO_LEFT_LANGUAGES = [
  'ar',
  'ckb',
  'dv',
  'fa',
  'he',
  'ku',
  'prs',
  'ps',
  'sd',
  'ug',
  'ur',
];

export function getTranslationDirection({ language }: TranslationSummary): Direction {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr';
}

/** Returns the app language whose typeface covers the translation's script. */
export function getTranslationTypeface(translation: TranslationSummary): Language {
  if (getTranslationDirection(translation) === 'rtl') return 'ar';
  return selectLanguage([translation.language]);
}

/** Splits `text` so that the footnote markers, such as "[1]", are at the odd indexes. */
export function splitFootnoteMarkers(text: string): string[] {
  return text.split(/(\[\d+\])/);
}

export function removeFootnoteMarkers(text: string): string {
  return text.replace(/\[\d+\]/g, '');
}
