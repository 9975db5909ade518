/* eslint-disable @typescript-eslint/no-require-imports -- each file is evaluated on first use */
// The content package's tests validate these files against their schemas.
import type { DivineName, Dua, Hadith, Kalima } from '@islamic-all-one/content';

export type FileLoader<Item> = () => readonly Item[];

export const HADITH_FILE_LOADERS = {
  faith: () => require('@islamic-all-one/content/data/hadith/faith.json'),
  prayer: () => require('@islamic-all-one/content/data/hadith/prayer.json'),
  'fasting-and-hajj': () => require('@islamic-all-one/content/data/hadith/fasting-and-hajj.json'),
  knowledge: () => require('@islamic-all-one/content/data/hadith/knowledge.json'),
  remembrance: () => require('@islamic-all-one/content/data/hadith/remembrance.json'),
  character: () => require('@islamic-all-one/content/data/hadith/character.json'),
  family: () => require('@islamic-all-one/content/data/hadith/family.json'),
  community: () => require('@islamic-all-one/content/data/hadith/community.json'),
  'charity-and-work': () => require('@islamic-all-one/content/data/hadith/charity-and-work.json'),
  patience: () => require('@islamic-all-one/content/data/hadith/patience.json'),
} satisfies Record<string, FileLoader<Hadith>>;

export const DUA_FILE_LOADERS = {
  adhkar: () => require('@islamic-all-one/content/data/duas/adhkar.json'),
  sleep: () => require('@islamic-all-one/content/data/duas/sleep.json'),
  prayer: () => require('@islamic-all-one/content/data/duas/prayer.json'),
  fasting: () => require('@islamic-all-one/content/data/duas/fasting.json'),
  food: () => require('@islamic-all-one/content/data/duas/food.json'),
  'daily-life': () => require('@islamic-all-one/content/data/duas/daily-life.json'),
  travel: () => require('@islamic-all-one/content/data/duas/travel.json'),
  hardship: () => require('@islamic-all-one/content/data/duas/hardship.json'),
  illness: () => require('@islamic-all-one/content/data/duas/illness.json'),
  family: () => require('@islamic-all-one/content/data/duas/family.json'),
  forgiveness: () => require('@islamic-all-one/content/data/duas/forgiveness.json'),
  guidance: () => require('@islamic-all-one/content/data/duas/guidance.json'),
} satisfies Record<string, FileLoader<Dua>>;

let bundledHadith: readonly Hadith[] | undefined;
let bundledDuas: readonly Dua[] | undefined;

/** Returns the same array on every call. */
export function loadBundledHadith(): readonly Hadith[] {
  bundledHadith ??= Object.values(HADITH_FILE_LOADERS).flatMap((loadFile) => loadFile());
  return bundledHadith;
}

/** Returns the same array on every call. */
export function loadBundledDuas(): readonly Dua[] {
  bundledDuas ??= Object.values(DUA_FILE_LOADERS).flatMap((loadFile) => loadFile());
  return bundledDuas;
}

export function loadDivineNames(): readonly DivineName[] {
  return require('@islamic-all-one/content/data/names.json');
}

export function loadKalimas(): readonly Kalima[] {
  return require('@islamic-all-one/content/data/kalimas.json');
}
