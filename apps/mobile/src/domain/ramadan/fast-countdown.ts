import type { HijriSettings } from '../hijri';
import type { LocationSetting } from '../location';
import { calculatePrayerDay, type PrayerSettings } from '../prayer';
import { addDays, getLocalDate, listDates } from '../time';
import { findRamadanDay, type RamadanDay } from './ramadan-days';

export interface FastCountdown {
  boundary: 'sehriEnd' | 'iftar';
  /** The next start or end of a fast. */
  validUntil: Date;
  /** The day of that fast, or null outside Ramadan. It changes at iftar, as the Hijri date does. */
  ramadanDay: RamadanDay | null;
}

export function getFastCountdown(
  now: Date,
  location: LocationSetting,
  prayerSettings: PrayerSettings,
  hijriSettings: HijriSettings,
): FastCountdown {
  // At high latitudes iftar can fall after midnight, so yesterday's fast may still be running.
  for (const date of listDates(addDays(getLocalDate(now, location.tz), -1), 3)) {
    const { sehriEnd, iftar } = calculatePrayerDay(date, location, prayerSettings);
    if (now >= iftar) continue;

    const ramadanDay = findRamadanDay(date, hijriSettings);
    return now < sehriEnd
      ? { boundary: 'sehriEnd', validUntil: sehriEnd, ramadanDay }
      : { boundary: 'iftar', validUntil: iftar, ramadanDay };
  }
  throw new Error(`no iftar follows ${now.toISOString()} in ${location.tz}`);
}
