/* eslint-disable @typescript-eslint/no-require-imports -- an import would be evaluated at start */
// The content package's tests validate these files against their schemas.
import type { DivineName, Dua, Hadith, Kalima } from '@islamic-all-one/content';

export function loadBundledHadith(): readonly Hadith[] {
  return require('@islamic-all-one/content/data/hadith.json');
}

export function loadBundledDuas(): readonly Dua[] {
  return require('@islamic-all-one/content/data/duas.json');
}

export function loadDivineNames(): readonly DivineName[] {
  return require('@islamic-all-one/content/data/names.json');
}

export function loadKalimas(): readonly Kalima[] {
  return require('@islamic-all-one/content/data/kalimas.json');
}
