import type { PrayerDay } from '../../domain/prayer';

/** `TimesNotes` explains it. */
export const ESTIMATE_MARK = '*';

/** Returns the mark if the time `name` of `day` is estimated. */
export function getEstimateMark(day: PrayerDay, name: PrayerDay['estimatedTimes'][number]): string {
  return day.estimatedTimes.includes(name) ? ESTIMATE_MARK : '';
}
