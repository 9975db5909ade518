import type { LocationSetting } from '../location';
import { type IsoDate, MINUTE_MS } from '../time';
import { calculateBaseTimes } from './base-times';
import { getMinPrecautionMinutes, type TimeName } from './methods';
import type { Prayer, PrayerSettings } from './prayer-settings';

export interface PrayerDay extends Record<TimeName, Date> {
  date: IsoDate;
  /** Maghrib without the user's offset. */
  sunset: Date;
  sehriEnd: Date;
  iftar: Date;
  /** Times that come from a high-latitude rule rather than from the sun's position. */
  estimatedTimes: TimeName[];
}

/** Limits `epochMs` to the whole minutes strictly between `afterMs` and `beforeMs`. */
function clampBetween(epochMs: number, afterMs: number, beforeMs: number): number {
  return Math.min(Math.max(epochMs, afterMs + MINUTE_MS), beforeMs - MINUTE_MS);
}

/** Returns the times of `date` in `location.tz`: whole minutes, in order, for any input. */
export function calculatePrayerDay(
  date: IsoDate,
  location: LocationSetting,
  settings: PrayerSettings,
): PrayerDay {
  const base = calculateBaseTimes(date, location, settings);
  const { sunrise, maghrib: sunset } = base.times;
  const applyOffset = (prayer: Prayer): number =>
    base.times[prayer] + settings.offsets[prayer] * MINUTE_MS;

  // On very short days and nights an offset could otherwise reorder the prayers.
  const fajr = clampBetween(applyOffset('fajr'), base.previousSolarMidnight, sunrise);
  const dhuhr = clampBetween(applyOffset('dhuhr'), sunrise, base.times.asr);
  const asr = clampBetween(applyOffset('asr'), dhuhr, sunset);
  const isha = clampBetween(applyOffset('isha'), sunset + MINUTE_MS, base.nextSolarMidnight);
  const maghrib = clampBetween(applyOffset('maghrib'), asr, isha);

  const minPrecautionMinutes = getMinPrecautionMinutes(settings.method);
  const sehriPrecautionMinutes = Math.max(settings.sehriPrecautionMinutes, minPrecautionMinutes);
  const iftarPrecautionMinutes = Math.max(settings.iftarPrecautionMinutes, minPrecautionMinutes);
  // An offset may lengthen the fast but never shorten it.
  const sehriEnd = Math.min(fajr, base.times.fajr) - sehriPrecautionMinutes * MINUTE_MS;
  const iftar = Math.max(maghrib, sunset) + iftarPrecautionMinutes * MINUTE_MS;

  return {
    date,
    fajr: new Date(fajr),
    sunrise: new Date(sunrise),
    dhuhr: new Date(dhuhr),
    asr: new Date(asr),
    maghrib: new Date(maghrib),
    isha: new Date(isha),
    sunset: new Date(sunset),
    sehriEnd: new Date(sehriEnd),
    iftar: new Date(iftar),
    estimatedTimes: base.estimatedTimes,
  };
}
