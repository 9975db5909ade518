import { normalizeDigits } from '../language';

export const SURAH_COUNT = 114;
export const AYAH_COUNT = 6236;
export const JUZ_COUNT = 30;
/** Pages of the Madinah mushaf. */
export const PAGE_COUNT = 604;

export interface AyahReference {
  surah: number;
  ayah: number;
}

/** Consecutive ayahs of one surah, both ends included. */
export interface AyahRange {
  surah: number;
  firstAyah: number;
  lastAyah: number;
}

/** Returns "2:255", with ASCII digits. */
export function formatAyahReference({ surah, ayah }: AyahReference): string {
  return `${surah}:${ayah}`;
}

/** Returns the number that `text` holds in any digits, or null unless it is from 1 to `ayahCount`. */
export function parseAyahNumber(text: string, ayahCount: number): number | null {
  const digits = normalizeDigits(text).trim();
  const ayah = Number(digits);
  return /^\d+$/.test(digits) && ayah >= 1 && ayah <= ayahCount ? ayah : null;
}
