import { AYAH_COUNT, type AyahReference } from './ayah-reference';
import { loadStructure } from './generated-data';
import { findSectionNumber } from './section-number';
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

let cachedReferences: AyahReference[] | undefined;

/** Returns every ayah's reference, by ayah index. */
export function listAyahReferences(): readonly AyahReference[] {
  return (cachedReferences ??= loadStructure().surahs.flatMap(({ ayahCount }, surahIndex) =>
    Array.from({ length: ayahCount }, (_, index) => ({ surah: surahIndex + 1, ayah: index + 1 })),
  ));
}

export function getAyahReference(ayahIndex: number): AyahReference {
  const reference = listAyahReferences()[ayahIndex];
  if (!reference) {
    throw new RangeError(`ayahIndex must be from 0 to ${AYAH_COUNT - 1}, got ${ayahIndex}`);
  }
  return reference;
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

function getSectionStart(startIndexes: readonly number[], sectionNumber: number): AyahReference {
  const startIndex = startIndexes[sectionNumber - 1];
  if (startIndex === undefined) {
    throw new RangeError(
      `sectionNumber must be from 1 to ${startIndexes.length}, got ${sectionNumber}`,
    );
  }
  return getAyahReference(startIndex);
}
