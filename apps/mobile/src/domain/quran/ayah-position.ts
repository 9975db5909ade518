import { AYAH_COUNT, type AyahReference } from './ayah-reference';
import { loadStructure } from './generated-data';
import { getSurah, isValidAyahReference } from './surah';

/** Returns the zero-based position of an ayah in the whole Quran. */
export function getAyahIndex(reference: AyahReference): number {
  const { surah, ayah } = reference;
  const { startIndex, ayahCount } = getSurah(surah);
  if (!isValidAyahReference(reference)) {
    throw new RangeError(`ayah of surah ${surah} must be from 1 to ${ayahCount}, got ${ayah}`);
  }
  return startIndex + ayah - 1;
}

export function getAyahReference(ayahIndex: number): AyahReference {
  if (!Number.isInteger(ayahIndex) || ayahIndex < 0 || ayahIndex >= AYAH_COUNT) {
    throw new RangeError(`ayahIndex must be from 0 to ${AYAH_COUNT - 1}, got ${ayahIndex}`);
  }
  const startIndexes = loadStructure().surahs.map(({ startIndex }) => startIndex);
  const surah = findSectionNumber(startIndexes, ayahIndex);
  return { surah, ayah: ayahIndex - getSurah(surah).startIndex + 1 };
}

export function getJuzNumber(reference: AyahReference): number {
  return findSectionNumber(loadStructure().juzStartIndexes, getAyahIndex(reference));
}

export function getPageNumber(reference: AyahReference): number {
  return findSectionNumber(loadStructure().pageStartIndexes, getAyahIndex(reference));
}

export function getJuzStart(juz: number): AyahReference {
  return getSectionStart(loadStructure().juzStartIndexes, juz);
}

export function getPageStart(page: number): AyahReference {
  return getSectionStart(loadStructure().pageStartIndexes, page);
}

export function isSajdahAyah(reference: AyahReference): boolean {
  return loadStructure().sajdahIndexes.includes(getAyahIndex(reference));
}

/** Returns the one-based number of the last section that starts at or before `ayahIndex`. */
function findSectionNumber(startIndexes: readonly number[], ayahIndex: number): number {
  const nextSectionIndex = startIndexes.findIndex((startIndex) => startIndex > ayahIndex);
  return nextSectionIndex === -1 ? startIndexes.length : nextSectionIndex;
}

function getSectionStart(startIndexes: readonly number[], sectionNumber: number): AyahReference {
  const startIndex = startIndexes[sectionNumber - 1];
  if (startIndex === undefined) {
    throw new RangeError(
      `sectionNumber must be from 1 to ${startIndexes.length}, got ${sectionNumber}`,
    );
  }
  return getAyahReference(startIndex);
}
