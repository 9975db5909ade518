import type { Pronunciation, QuranReference, Recitation } from '@islamic-all-one/content';
import { type Language, localizeDigits } from '../language';
import { getAyahText } from '../quran';

const END_OF_AYAH = '\u06dd';

/** Returns the referenced text. In a run of ayahs, each ends with its number. */
export function getQuranText({
  surah,
  ayah,
  endAyah = ayah,
  startWord = 1,
}: QuranReference): string {
  const ayahTexts = Array.from({ length: endAyah - ayah + 1 }, (_, index) => {
    const text = getAyahText({ surah, ayah: ayah + index });
    if (endAyah === ayah) return text;
    return `${text}\u00a0${END_OF_AYAH}${localizeDigits(String(ayah + index), 'ar')}`;
  });
  return ayahTexts
    .join(' ')
    .split(' ')
    .slice(startWord - 1)
    .join(' ');
}

export function getRecitationArabic(recitation: Recitation): string {
  return 'quran' in recitation ? getQuranText(recitation.quran) : recitation.arabic;
}

/** Returns null for a reader of Arabic, who needs none. */
export function selectPronunciation(
  pronunciation: Pronunciation,
  language: Language,
): string | null {
  if (language === 'ar') return null;
  return language === 'bn' ? pronunciation.bangla : pronunciation.latin;
}
