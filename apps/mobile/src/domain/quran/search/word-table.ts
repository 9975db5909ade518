import { isArabicWord, splitModernWords } from './arabic-words';
import { listSpellings } from './spellings';

export interface SourceAyah {
  /** Tanzil Uthmani 1.1. */
  text: string;
  /** Close to modern spelling; never displayed. */
  textSimple: string;
}

/** The Quran as a sequence of terms. It is built at install, and is a third of the text's size. */
export interface WordTable {
  /** By term id: the spellings of one distinct word, with a space before, between and after. */
  terms: string[];
  /** By ayah index: one character for each word, whose code is the word's term id. */
  ayahTermIds: string[];
}

export function buildWordTable(ayahs: readonly SourceAyah[]): WordTable {
  const termIds = new Map<string, number>();

  function encodeAyah({ text, textSimple }: SourceAyah, ayahIndex: number): string {
    const uthmaniWords = text.split(' ').filter(isArabicWord);
    const simpleWords = splitModernWords(textSimple);
    if (uthmaniWords.length !== simpleWords.length) {
      throw new Error(
        `ayah index ${ayahIndex} has ${uthmaniWords.length} Uthmani words and ${simpleWords.length} simple words`,
      );
    }
    const ids = uthmaniWords.map((word, wordIndex) => {
      const term = ` ${listSpellings(word, simpleWords[wordIndex] as string).join(' ')} `;
      if (!termIds.has(term)) termIds.set(term, termIds.size);
      return termIds.get(term) as number;
    });
    return String.fromCharCode(...ids);
  }

  const ayahTermIds = ayahs.map(encodeAyah);
  return { terms: [...termIds.keys()], ayahTermIds };
}
