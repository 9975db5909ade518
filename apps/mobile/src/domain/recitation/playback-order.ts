import { type AyahRange, type AyahReference, getSurah, SURAH_COUNT } from '../quran';

/** Stands for the basmala that is recited before ayah 1. */
export const BASMALA_AYAH = 0;

/** Returns the ayah number that the user sees, which is 1 during the basmala. */
export function getDisplayedAyah(ayah: number): number {
  return ayah === BASMALA_AYAH ? 1 : ayah;
}

export interface PlaybackPlan {
  /** Null plays on to the end of the Quran. */
  range: AyahRange | null;
  /** How many times each ayah, and the whole range, is played. */
  ayahPlayCount: number;
  rangePlayCount: number;
}

export const CONTINUOUS_PLAN: PlaybackPlan = { range: null, ayahPlayCount: 1, rangePlayCount: 1 };

export interface PlaybackPosition extends AyahReference {
  /** Which play of the ayah, and of the range, this is. Both start at 1. */
  ayahPlayNumber: number;
  rangePlayNumber: number;
}

/** Returns the position that starts playback at `reference`. Ayah 1 starts with the basmala. */
export function getStartPosition({ surah, ayah }: AyahReference): PlaybackPosition {
  return { surah, ayah: ayah <= 1 ? BASMALA_AYAH : ayah, ayahPlayNumber: 1, rangePlayNumber: 1 };
}

/** Returns the position after `position` has played to its end, or null when the plan is done. */
export function getNextPosition(
  position: PlaybackPosition,
  plan: PlaybackPlan,
): PlaybackPosition | null {
  const isRepeated = position.ayah !== BASMALA_AYAH && position.ayahPlayNumber < plan.ayahPlayCount;
  return isRepeated
    ? { ...position, ayahPlayNumber: position.ayahPlayNumber + 1 }
    : getNextAyahPosition(position, plan);
}

/** Like `getNextPosition`, but skips the remaining repeats of the current ayah. */
export function getNextAyahPosition(
  { surah, ayah, rangePlayNumber }: PlaybackPosition,
  { range, rangePlayCount }: PlaybackPlan,
): PlaybackPosition | null {
  if (ayah < (range?.lastAyah ?? getSurah(surah).ayahCount)) {
    return { surah, ayah: ayah + 1, ayahPlayNumber: 1, rangePlayNumber };
  }
  if (!range) return surah < SURAH_COUNT ? getStartPosition({ surah: surah + 1, ayah: 1 }) : null;
  if (rangePlayNumber >= rangePlayCount) return null;
  return { surah, ayah: range.firstAyah, ayahPlayNumber: 1, rangePlayNumber: rangePlayNumber + 1 };
}

/** Returns the previous ayah, or the first ayah of the range or of the Quran again. */
export function getPreviousAyahPosition(
  position: PlaybackPosition,
  { range }: PlaybackPlan,
): PlaybackPosition {
  const { surah, ayah } = position;
  const firstAyah = range?.firstAyah ?? 1;
  const startsPreviousSurah = !range && ayah <= firstAyah && surah > 1;
  const reference = startsPreviousSurah
    ? { surah: surah - 1, ayah: getSurah(surah - 1).ayahCount }
    : { surah, ayah: Math.max(ayah - 1, firstAyah) };
  return { ...position, ...reference, ayahPlayNumber: 1 };
}
