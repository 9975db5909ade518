import type { Dua, DuaOccasion } from '@islamic-all-one/content';
import { countDaysBetween, type IsoDate } from '../time';

const EPOCH_DATE = '1970-01-01';
/** A prime above any pool's size: each item comes once a cycle, and topics change from day to day. */
const DAILY_STRIDE = 7919;
/** Keeps Home's card to a few lines. */
const MAX_DAILY_PRONUNCIATION_LENGTH = 130;
/** Occasions that suit any reader on any day. */
const DAILY_OCCASIONS: readonly DuaOccasion[] = [
  'morning',
  'sleep',
  'prayer',
  'hardship',
  'forgiveness',
  'guidance',
];

/** Returns the item of `date`, or if that is withdrawn the next one. Null if all are withdrawn. */
export function selectDailyItem<Item extends { id: string }>(
  pool: readonly Item[],
  date: IsoDate,
  withdrawnIds: readonly string[],
): Item | null {
  const startIndex = (countDaysBetween(EPOCH_DATE, date) * DAILY_STRIDE) % pool.length;
  const candidates = [...pool.slice(startIndex), ...pool.slice(0, startIndex)];
  return candidates.find(({ id }) => !withdrawnIds.includes(id)) ?? null;
}

export function isDailyDua({ occasions, recitation }: Dua): boolean {
  return (
    recitation.pronunciation.latin.length <= MAX_DAILY_PRONUNCIATION_LENGTH &&
    occasions.some((occasion) => DAILY_OCCASIONS.includes(occasion))
  );
}
