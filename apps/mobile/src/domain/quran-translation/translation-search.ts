import {
  type AyahReference,
  createExcerpt,
  createLineIndex,
  findLines,
  getAyahIndex,
  getAyahReference,
  type LineIndex,
  MIN_QUERY_LENGTH,
  type TextSegment,
} from '../quran';
import { normalizeSearchText } from '../search-text';
import { removeFootnoteMarkers, type Translation } from './translation';

/** Survives normalization, so that the whole text is normalized in one call. */
const AYAH_SEPARATOR = '\u001f';

const searchIndexes = new WeakMap<Translation, LineIndex>();

function getSearchIndex(translation: Translation): LineIndex {
  let index = searchIndexes.get(translation);
  if (!index) {
    const texts = translation.texts.map((text) => text.replaceAll(AYAH_SEPARATOR, ''));
    const text = removeFootnoteMarkers(texts.join(` ${AYAH_SEPARATOR} `));
    index = createLineIndex(` ${normalizeSearchText(text)}`.split(AYAH_SEPARATOR));
    searchIndexes.set(translation, index);
  }
  return index;
}

/** A match starts at the start of a word: "pray" finds "prayer", and "art" does not find "heart". */
function createNeedle(query: string): string | null {
  const text = normalizeSearchText(query);
  // Digits alone are a reference, whose typing must not wait for the index to be built.
  const isReference = /^[\d ]*$/.test(text);
  return isReference || text.length < MIN_QUERY_LENGTH ? null : ` ${text}`;
}

export function searchTranslation(translation: Translation, query: string): AyahReference[] {
  const needle = createNeedle(query);
  return needle ? findLines(getSearchIndex(translation), needle).map(getAyahReference) : [];
}

/** Returns an excerpt of the ayah's translation, with the words that match `query` marked. */
export function highlightTranslation(
  translation: Translation,
  reference: AyahReference,
  query: string,
): TextSegment[] {
  const needle = createNeedle(query);
  const words = removeFootnoteMarkers(translation.texts[getAyahIndex(reference)] ?? '').split(
    /\s+/,
  );

  let normalizedText = '';
  /** By offset in `normalizedText`: the index of the word that the character came from. */
  const wordIndexes: number[] = [];
  words.forEach((word, wordIndex) => {
    const normalizedWord = normalizeSearchText(word);
    if (normalizedWord !== '') normalizedText += ` ${normalizedWord}`;
    while (wordIndexes.length < normalizedText.length) wordIndexes.push(wordIndex);
  });

  const matchedIndexes = wordIndexes.flatMap((_, offset) =>
    needle && normalizedText.startsWith(needle, offset)
      ? wordIndexes.slice(offset, offset + needle.length)
      : [],
  );
  return createExcerpt(words, new Set(matchedIndexes));
}
