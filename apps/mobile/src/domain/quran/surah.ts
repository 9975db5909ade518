import { z } from 'zod';
import type { Language } from '../language';
import { SURAH_COUNT, type AyahReference } from './ayah-reference';
import { loadStructure, type QuranStructure } from './generated-data';
import { SURAH_NAMES } from './surah-names';

export interface Surah {
  number: number;
  names: Record<Language, string>;
  ayahCount: number;
  isMakkan: boolean;
  /** The ayah index of its first ayah. */
  startIndex: number;
}

/** Loads none of the generated data, so Home can call it. */
export function getSurahNames(number: number): Surah['names'] {
  const names = SURAH_NAMES[number - 1];
  if (!names) {
    throw new RangeError(`surah must be an integer from 1 to ${SURAH_COUNT}, got ${number}`);
  }
  return names;
}

export function getSurah(number: number): Surah {
  const names = getSurahNames(number);
  const details = loadStructure().surahs[number - 1] as QuranStructure['surahs'][number];
  return { number, names, ...details };
}

export function listSurahs(): Surah[] {
  return SURAH_NAMES.map((_, index) => getSurah(index + 1));
}

export function isValidAyahReference({ surah, ayah }: AyahReference): boolean {
  const ayahCount = loadStructure().surahs[surah - 1]?.ayahCount ?? 0;
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= ayahCount;
}

/** The basmala heads every surah but At-Tawbah; in Al-Fatihah it is ayah 1 instead. */
export function hasBasmalaHeading(surah: number): boolean {
  return surah !== 1 && surah !== 9;
}

export const ayahReferenceSchema = z
  .object({ surah: z.int(), ayah: z.int() })
  .refine(isValidAyahReference, 'surah and ayah must name an existing ayah');
