import {
  type AyahReference,
  formatAyahReference,
  getJuzNumber,
  getPageNumber,
  getSurah,
} from '../../domain/quran';
import { useLocalization } from '../../i18n';

interface ReferenceFormatter {
  /** "2:255", in local digits. */
  formatReference(reference: AyahReference): string;
  /** "Al-Baqarah 2:255". */
  formatNamedReference(reference: AyahReference): string;
  /** "Juz 3 · Page 42". */
  formatLocation(reference: AyahReference): string;
  /** "Al-Baqarah has 286 verses." */
  formatAyahLimit(surah: number): string;
}

export function useReferenceFormatter(): ReferenceFormatter {
  const { t, language, formatDigits } = useLocalization();
  const formatReference = (reference: AyahReference): string =>
    formatDigits(formatAyahReference(reference));
  return {
    formatReference,
    formatNamedReference: (reference) =>
      `${getSurah(reference.surah).names[language]} ${formatReference(reference)}`,
    formatLocation: (reference) =>
      t('quran.location', { juz: getJuzNumber(reference), page: getPageNumber(reference) }),
    formatAyahLimit(surah) {
      const { names, ayahCount } = getSurah(surah);
      const ayahs = t('quran.ayahCount', { count: ayahCount });
      return t('quran.unknownAyah', { name: names[language], ayahs });
    },
  };
}
