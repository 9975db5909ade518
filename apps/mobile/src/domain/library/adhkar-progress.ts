import { ADHKAR_OCCASIONS, type AdhkarOccasion, type Dua } from '@islamic-all-one/content';
import { z } from 'zod';
import type { IsoDate } from '../time';

/** How many times each dua of one set was recited on `date`, by dua id. */
export const adhkarProgressSchema = z.object({
  date: z.iso.date(),
  counts: z.array(z.tuple([z.string(), z.int().nonnegative()])),
});
export type AdhkarProgress = z.infer<typeof adhkarProgressSchema>;

export function isAdhkarOccasion(occasion: string): occasion is AdhkarOccasion {
  return ADHKAR_OCCASIONS.includes(occasion as AdhkarOccasion);
}

function getCounts(progress: AdhkarProgress | undefined, today: IsoDate): Map<string, number> {
  return new Map(progress?.date === today ? progress.counts : []);
}

export function getRecitedCount(
  progress: AdhkarProgress | undefined,
  dua: Dua,
  today: IsoDate,
): number {
  return Math.min(getCounts(progress, today).get(dua.id) ?? 0, dua.repeatCount);
}

/** Adds `change` to the dua's count, within 0 and its `repeatCount`. An earlier day's counts are dropped. */
export function changeRecitedCount(
  progress: AdhkarProgress | undefined,
  dua: Dua,
  today: IsoDate,
  change: number,
): AdhkarProgress {
  const count = getRecitedCount(progress, dua, today) + change;
  const clampedCount = Math.min(Math.max(count, 0), dua.repeatCount);
  return { date: today, counts: [...getCounts(progress, today).set(dua.id, clampedCount)] };
}

export function countCompletedDuas(
  progress: AdhkarProgress | undefined,
  duas: readonly Dua[],
  today: IsoDate,
): number {
  return duas.filter((dua) => getRecitedCount(progress, dua, today) === dua.repeatCount).length;
}
