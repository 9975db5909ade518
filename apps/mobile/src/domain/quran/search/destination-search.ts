import { normalizeDigits } from '../../language';
import { getJuzStart, getPageStart } from '../ayah-position';
import { JUZ_COUNT, PAGE_COUNT, SURAH_COUNT, type AyahReference } from '../ayah-reference';
import { getSurah, isValidAyahReference } from '../surah';
import { searchSurahs } from './surah-search';

export type Destination =
  | { kind: 'surah'; surah: number }
  | { kind: 'ayah'; reference: AyahReference }
  | { kind: 'juz' | 'page'; number: number; reference: AyahReference }
  | { kind: 'unknownSurah' }
  | { kind: 'unknownAyah'; surah: number; ayahCount: number };

const NUMBER_PATTERN = /^(\d+)[\s:.,،/-]*$/;
const REFERENCE_PATTERN = /^(\d+)[\s:.,،/-]+(\d+)$/;
const NAMED_REFERENCE_PATTERN = /^(\D+?)[\s:.,،/-]*(\d+)$/;

function resolveReference(reference: AyahReference): Destination {
  const { surah } = reference;
  if (surah < 1 || surah > SURAH_COUNT) return { kind: 'unknownSurah' };
  if (isValidAyahReference(reference)) return { kind: 'ayah', reference };
  return { kind: 'unknownAyah', surah, ayahCount: getSurah(surah).ayahCount };
}

function resolveNumber(number: number): Destination[] {
  if (number < 1 || number > PAGE_COUNT) return [{ kind: 'unknownSurah' }];
  const destinations: Destination[] = [];
  if (number <= SURAH_COUNT) destinations.push({ kind: 'surah', surah: number });
  if (number <= JUZ_COUNT)
    destinations.push({ kind: 'juz', number, reference: getJuzStart(number) });
  destinations.push({ kind: 'page', number, reference: getPageStart(number) });
  return destinations;
}

/** Reads `query` as a reference ("2:255", "baqara 255"), a number or a surah name. */
export function searchDestinations(query: string): Destination[] {
  // Bangla keyboards offer the visarga for a colon.
  const text = normalizeDigits(query).replaceAll('ঃ', ':').trim();

  const numberMatch = NUMBER_PATTERN.exec(text);
  if (numberMatch) return resolveNumber(Number(numberMatch[1]));

  const referenceMatch = REFERENCE_PATTERN.exec(text);
  if (referenceMatch) {
    return [
      resolveReference({ surah: Number(referenceMatch[1]), ayah: Number(referenceMatch[2]) }),
    ];
  }

  const [, name, ayah] = NAMED_REFERENCE_PATTERN.exec(text) ?? [];
  if (name !== undefined) {
    const [surah] = searchSurahs(name);
    return surah === undefined ? [] : [resolveReference({ surah, ayah: Number(ayah) })];
  }

  return searchSurahs(text).map((surah) => ({ kind: 'surah', surah }));
}
