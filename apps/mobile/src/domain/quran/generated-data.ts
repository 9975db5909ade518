// The files come from scripts/generate-quran.ts. Each is required on first use, so that Home
// renders without evaluating them.
/* eslint-disable @typescript-eslint/no-require-imports */

import type { PackedTexts } from './packed-texts';
import type { WordTable } from './search/word-table';

/** An ayah index counts from 0 for 1:1 to 6235 for 114:6. */
export interface QuranStructure {
  surahs: { startIndex: number; ayahCount: number; isMakkan: boolean }[];
  juzStartIndexes: number[];
  pageStartIndexes: number[];
  sajdahIndexes: number[];
}

export function loadStructure(): QuranStructure {
  return require('./generated/structure.json') as QuranStructure;
}

export function loadAyahTexts(): PackedTexts {
  return require('./generated/ayahs.json') as PackedTexts;
}

export function loadWordTable(): WordTable {
  return require('./generated/word-table.json') as WordTable;
}
