import type { Masala } from '@islamic-all-one/content';
import { memoize } from '../cache';
import type { Language } from '../language';
import { normalizeSearchText } from '../search-text';
import { listMasalas } from './bundled-content';

interface SearchEntry {
  masala: Masala;
  questionText: string;
  fullText: string;
}

function buildSearchIndex(language: Language): SearchEntry[] {
  return listMasalas().map((masala) => {
    // The English question lets a Latin keyboard find a masala in any language.
    const questionText = normalizeSearchText(`${masala.question[language]} ${masala.question.en}`);
    const fullText = `${questionText} ${normalizeSearchText(masala.answer[language])}`;
    return { masala, questionText, fullText };
  });
}

const getSearchIndex = memoize(buildSearchIndex, (language) => language, 1);

/** Returns the masalas that contain every word of `query`, with matches in the question first. */
export function searchMasalas(query: string, language: Language): Masala[] {
  const queryWords = normalizeSearchText(query).split(' ').filter(Boolean);
  if (queryWords.length === 0) return listMasalas();
  const matchesQuery = (text: string): boolean => queryWords.every((word) => text.includes(word));
  const entries = getSearchIndex(language).filter((entry) => matchesQuery(entry.fullText));
  return [
    ...entries.filter((entry) => matchesQuery(entry.questionText)),
    ...entries.filter((entry) => !matchesQuery(entry.questionText)),
  ].map((entry) => entry.masala);
}
