import type { Dua, Hadith } from '@islamic-all-one/content';
import { countDaysBetween, type IsoDate } from '../time';
import { DUA_FILE_LOADERS, type FileLoader, HADITH_FILE_LOADERS } from './bundled-content';

const EPOCH_DATE = '1970-01-01';
/** Keeps Home's card to a few lines. */
const MAX_DAILY_PRONUNCIATION_LENGTH = 130;
/** The files whose duas suit any reader on any day. */
const DAILY_DUA_FILE_NAMES = [
  'adhkar',
  'sleep',
  'prayer',
  'hardship',
  'forgiveness',
  'guidance',
] as const;

function isShortDua({ recitation }: Dua): boolean {
  return recitation.pronunciation.latin.length <= MAX_DAILY_PRONUNCIATION_LENGTH;
}

export const DAILY_HADITH_LOADERS: readonly FileLoader<Hadith>[] =
  Object.values(HADITH_FILE_LOADERS);
export const DAILY_DUA_LOADERS: readonly FileLoader<Dua>[] = DAILY_DUA_FILE_NAMES.map(
  (name) => () => DUA_FILE_LOADERS[name]().filter(isShortDua),
);

function rotateArray<Element>(elements: readonly Element[], offset: number): Element[] {
  const startIndex = offset % elements.length;
  return [...elements.slice(startIndex), ...elements.slice(0, startIndex)];
}

/**
 * Returns the item of `date`, or if that is withdrawn the next one. Null if all are withdrawn.
 * Each day uses the next file, so the topic changes daily and Home evaluates only that file.
 */
export function selectDailyItem<Item extends { id: string }>(
  fileLoaders: readonly FileLoader<Item>[],
  date: IsoDate,
  withdrawnIds: readonly string[],
): Item | null {
  const dayIndex = countDaysBetween(EPOCH_DATE, date);
  const cycleIndex = Math.floor(dayIndex / fileLoaders.length);
  for (const loadFile of rotateArray(fileLoaders, dayIndex)) {
    const item = rotateArray(loadFile(), cycleIndex).find(({ id }) => !withdrawnIds.includes(id));
    if (item) return item;
  }
  return null;
}
