import type { DivineName, Dua, Hadith } from '@islamic-all-one/content';
import type { Language } from '../language';
import { getRecitationArabic } from './recitation-text';

export function getHadithSearchText(hadith: Hadith, language: Language): string {
  const { arabic, meaning, narrator, title } = hadith;
  // An Arabic title repeats words of the text.
  const translatedTitle = language === 'ar' ? '' : title?.[language];
  return [arabic, meaning[language], narrator?.[language], translatedTitle].join(' ');
}

export function getDuaSearchText({ title, recitation }: Dua, language: Language): string {
  const { meaning, pronunciation } = recitation;
  const arabic = getRecitationArabic(recitation);
  return [title[language], meaning[language], arabic, ...Object.values(pronunciation)].join(' ');
}

export function getNameSearchText(name: DivineName, language: Language): string {
  const { number, arabic, meaning, transliteration } = name;
  return [number, arabic, meaning[language], ...Object.values(transliteration)].join(' ');
}
