import { getAyahIndex, listAyahReferences } from '../ayah-position';
import { AYAH_COUNT, type AyahReference } from '../ayah-reference';
import { getAyahText } from '../ayah-text';
import { loadWordTable } from '../generated-data';
import { isArabicWord, splitModernWords } from './arabic-words';
import { createLineIndex, findLines, type LineIndex } from './line-index';
import { createExcerpt, type TextSegment } from './text-segment';
import type { WordTable } from './word-table';

export const MIN_QUERY_LENGTH = 2;
/** Enough of an ayah to recognize it. */
const OPENING_WORD_COUNT = 10;

/** A position is `ayahIndex << WORD_INDEX_BITS | wordIndex`. The longest ayah has 128 words. */
const WORD_INDEX_BITS = 8;
const WORD_INDEX_MASK = (1 << WORD_INDEX_BITS) - 1;

interface SearchIndex extends WordTable {
  termIndex: LineIndex;
  /** By term id: the positions at which the term occurs. */
  termPositions: number[][];
}

let cachedIndex: SearchIndex | undefined;

function buildSearchIndex(): SearchIndex {
  const { terms, ayahTermIds } = loadWordTable();
  const termPositions = terms.map((): number[] => []);
  ayahTermIds.forEach((termIds, ayahIndex) => {
    for (let wordIndex = 0; wordIndex < termIds.length; wordIndex++) {
      termPositions[termIds.charCodeAt(wordIndex)]?.push(
        (ayahIndex << WORD_INDEX_BITS) | wordIndex,
      );
    }
  });
  return { terms, ayahTermIds, termPositions, termIndex: createLineIndex(terms) };
}

function getSearchIndex(): SearchIndex {
  return (cachedIndex ??= buildSearchIndex());
}

/**
 * Returns what the term of each consecutive word must contain. As in a plain substring search, the
 * first query word may start inside a word and the last may end inside one.
 */
function createNeedles(query: string): string[] {
  const words = splitModernWords(query);
  if (words.join('').length < MIN_QUERY_LENGTH || !words.every(isArabicWord)) return [];
  return words.map(
    (word, index) => (index > 0 ? ' ' : '') + word + (index < words.length - 1 ? ' ' : ''),
  );
}

function matchesAt(
  terms: readonly string[],
  termIds: string,
  startIndex: number,
  needles: readonly string[],
): boolean {
  if (startIndex < 0 || startIndex + needles.length > termIds.length) return false;
  for (let offset = 0; offset < needles.length; offset++) {
    const term = terms[termIds.charCodeAt(startIndex + offset)] as string;
    if (!term.includes(needles[offset] as string)) return false;
  }
  return true;
}

/** Finds the ayahs that contain an Arabic word or phrase, in any spelling, in mushaf order. */
export function searchAyahs(query: string): AyahReference[] {
  const needles = createNeedles(query);
  if (needles.length === 0) return [];
  const { terms, ayahTermIds, termIndex, termPositions } = getSearchIndex();

  // The longest word tends to be the rarest, so it yields the fewest candidates.
  const anchor = needles.reduce((longest, needle) =>
    needle.length > longest.length ? needle : longest,
  );
  const anchorOffset = needles.indexOf(anchor);
  const isSingleWord = needles.length === 1;
  const matchFlags = new Uint8Array(AYAH_COUNT);
  for (const termId of findLines(termIndex, anchor)) {
    for (const position of termPositions[termId] as number[]) {
      const ayahIndex = position >> WORD_INDEX_BITS;
      const startIndex = (position & WORD_INDEX_MASK) - anchorOffset;
      if (isSingleWord || matchesAt(terms, ayahTermIds[ayahIndex] as string, startIndex, needles)) {
        matchFlags[ayahIndex] = 1;
      }
    }
  }
  return listAyahReferences().filter((_, ayahIndex) => matchFlags[ayahIndex] === 1);
}

/** Returns an excerpt of the ayah's Uthmani text, with the whole words that match `query` marked. */
export function highlightAyah(reference: AyahReference, query: string): TextSegment[] {
  const needles = createNeedles(query);
  const { terms, ayahTermIds } = getSearchIndex();
  const termIds = ayahTermIds[getAyahIndex(reference)] as string;
  const tokens = getAyahText(reference).split(' ');
  const tokenIndexes = tokens.flatMap((token, index) => (isArabicWord(token) ? [index] : []));

  const matchedIndexes = tokenIndexes.flatMap((_, wordIndex) =>
    matchesAt(terms, termIds, wordIndex, needles)
      ? tokenIndexes.slice(wordIndex, wordIndex + needles.length)
      : [],
  );
  return createExcerpt(tokens, new Set(matchedIndexes));
}

/** Returns the start of the ayah's text, with nothing marked. */
export function createAyahExcerpt(reference: AyahReference): TextSegment[] {
  return createExcerpt(getAyahText(reference).split(' '), new Set(), OPENING_WORD_COUNT);
}
