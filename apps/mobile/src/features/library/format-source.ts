import type { QuranReference, Source } from '@islamic-all-one/content';
import { getSurahNames } from '../../domain/quran';
import type { Localization } from '../../i18n';

/** Whatever cites its origin. A `Recitation` and a `Hadith` both qualify. */
export type Citation = { source: Source } | { quran: QuranReference };

export function formatSource(citation: Citation, { t, language }: Localization): string {
  if ('quran' in citation) {
    const { surah, ayah, endAyah = ayah } = citation.quran;
    const values = { name: getSurahNames(surah)[language], surah, ayah, endAyah };
    return t(endAyah === ayah ? 'library.source.ayah' : 'library.source.ayahRange', values);
  }
  const { source } = citation;
  if ('reference' in source) return source.reference[language];
  return t(`library.source.${source.collection}`, { number: source.number });
}
