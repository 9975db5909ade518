import type { PrayerDay } from '../../domain/prayer';

/** Returns the asterisk that `TimesNotes` explains, if the time `name` of `day` is estimated. */
export function getEstimateMark(day: PrayerDay, name: PrayerDay['estimatedTimes'][number]): string {
  return day.estimatedTimes.includes(name) ? '*' : '';
}
