import type { HijriSettings } from '../hijri';
import type { LocationSetting } from '../location';
import { calculatePrayerDay, type PrayerDay, type PrayerSettings } from '../prayer';
import { addDays, addMinutes, getLocalDate, listDates } from '../time';
import { findRamadanDay, type RamadanDay } from './ramadan-days';

/** How long iftar is announced before the countdown to the next sehri starts. */
const IFTAR_PHASE_MINUTES = 20;

export interface FastCountdown {
  phase: 'beforeSehriEnd' | 'beforeIftar' | 'iftar';
  /** The end of `phase`. */
  validUntil: Date;
  /** The times of the current or next fast. */
  prayerDay: PrayerDay;
  /** The day of that fast, or null outside Ramadan. */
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
    const prayerDay = calculatePrayerDay(date, location, prayerSettings);
    const { sehriEnd, iftar } = prayerDay;
    const iftarPhaseEnd = addMinutes(iftar, IFTAR_PHASE_MINUTES);
    if (now >= iftarPhaseEnd) continue;

    const fast = { prayerDay, ramadanDay: findRamadanDay(date, hijriSettings) };
    if (now < sehriEnd) return { ...fast, phase: 'beforeSehriEnd', validUntil: sehriEnd };
    if (now < iftar) return { ...fast, phase: 'beforeIftar', validUntil: iftar };
    return { ...fast, phase: 'iftar', validUntil: iftarPhaseEnd };
  }
  throw new Error(`no iftar follows ${now.toISOString()} in ${location.tz}`);
}
