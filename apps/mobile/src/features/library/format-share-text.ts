import type { Hadith, LocalizedText, Recitation } from '@islamic-all-one/content';
import { getRecitationArabic, selectPronunciation } from '../../domain/library';
import type { Localization } from '../../i18n';
import { formatSource } from './format-source';

export function joinParagraphs(...paragraphs: (string | null | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function formatHadithText(hadith: Hadith, localization: Localization): string {
  const { language, joinDetails } = localization;
  const source = formatSource(hadith, localization);
  return joinParagraphs(
    hadith.arabic,
    // The Arabic explanation is left out: a recipient could take it for part of the hadith.
    language === 'ar' ? null : hadith.meaning[language],
    hadith.grade ? joinDetails(source, hadith.grade[language]) : source,
    hadith.credit?.url[language],
  );
}

export function formatRecitationText(
  { title, recitation }: { title: LocalizedText; recitation: Recitation },
  localization: Localization,
): string {
  const { language } = localization;
  return joinParagraphs(
    title[language],
    getRecitationArabic(recitation),
    selectPronunciation(recitation.pronunciation, language),
    language === 'ar' ? null : recitation.meaning[language],
    formatSource(recitation, localization),
  );
}
