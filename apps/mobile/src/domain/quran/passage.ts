import type { AyahRange } from './ayah-reference';
import { getAyahText } from './ayah-text';
import { loadStructure } from './generated-data';
import { findSectionNumber } from './section-number';
import { getSurah } from './surah';

/** One row of the reader: consecutive ayahs on one page. */
export interface Passage extends AyahRange {
  page: number;
  startsPage: boolean;
  /** True if no later ayah of the surah is on this page. */
  endsPage: boolean;
  /** The juz that starts with this passage, if any. */
  startedJuz: number | null;
}

export function listAyahNumbers({ firstAyah, lastAyah }: AyahRange): number[] {
  return Array.from({ length: lastAyah - firstAyah + 1 }, (_, index) => firstAyah + index);
}

export function getSurahRange(surah: number): AyahRange {
  return { surah, firstAyah: 1, lastAyah: getSurah(surah).ayahCount };
}

/** Returns one passage for each ayah of `surah`. */
export function listAyahPassages(surah: number): Passage[] {
  const { juzStartIndexes, pageStartIndexes } = loadStructure();
  const { startIndex, ayahCount } = getSurah(surah);
  return listAyahNumbers(getSurahRange(surah)).map((ayah) => {
    const ayahIndex = startIndex + ayah - 1;
    const page = findSectionNumber(pageStartIndexes, ayahIndex);
    const juzIndex = juzStartIndexes.indexOf(ayahIndex);
    return {
      surah,
      firstAyah: ayah,
      lastAyah: ayah,
      page,
      startsPage: pageStartIndexes[page - 1] === ayahIndex,
      endsPage: ayah === ayahCount || pageStartIndexes[page] === ayahIndex + 1,
      startedJuz: juzIndex === -1 ? null : juzIndex + 1,
    };
  });
}

/**
 * Returns one passage for each page of `surah`. A juz and `anchorAyah` also start a passage: a list
 * can scroll to a row exactly, but not to a line inside a paragraph. So does the ayah before it,
 * because the list mounts the row above, and a page is taller than the screen.
 */
export function listPagePassages(surah: number, anchorAyah: number): Passage[] {
  const passages: Passage[] = [];
  for (const passage of listAyahPassages(surah)) {
    const previous = passages.at(-1);
    const isAtAnchor = passage.firstAyah === anchorAyah || passage.firstAyah === anchorAyah - 1;
    const startsPassage = isAtAnchor || passage.startedJuz !== null;
    if (!previous || previous.endsPage || startsPassage) passages.push(passage);
    else Object.assign(previous, { lastAyah: passage.lastAyah, endsPage: passage.endsPage });
  }
  return passages;
}

export function findPassageIndex(passages: readonly Passage[], ayah: number): number {
  return passages.findIndex(({ lastAyah }) => lastAyah >= ayah);
}

/** Counts vowel marks too. */
export function countCharacters(range: AyahRange): number {
  return listAyahNumbers(range).reduce(
    (sum, ayah) => sum + getAyahText({ surah: range.surah, ayah }).length,
    0,
  );
}

/** Estimates from the length of the text where `ayah` starts in `range`, from 0 to 1. */
export function estimateAyahOffset(range: AyahRange, ayah: number): number {
  return countCharacters({ ...range, lastAyah: ayah - 1 }) / countCharacters(range);
}
