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

/**
 * Returns the masalas that contain the most words of `query`, with matches in the question first.
 * People type a question in their own words, so half of the words are enough.
 */
export function searchMasalas(query: string, language: Language): Masala[] {
  const queryWords = normalizeSearchText(query).split(' ').filter(Boolean);
  if (queryWords.length === 0) return listMasalas();

  const countWords = (text: string): number =>
    queryWords.filter((word) => text.includes(word)).length;
  const matches = getSearchIndex(language).map(({ masala, questionText, fullText }) => ({
    masala,
    wordCount: countWords(fullText),
    questionWordCount: countWords(questionText),
  }));
  const minWordCount = Math.max(
    queryWords.length / 2,
    ...matches.map(({ wordCount }) => wordCount),
  );
  return matches
    .filter(({ wordCount }) => wordCount >= minWordCount)
    .sort((first, second) => second.questionWordCount - first.questionWordCount)
    .map(({ masala }) => masala);
}
