import type { LocationSetting } from '../location';
import { type ClockTime, getClockTime, type IsoDate } from '../time';
import { calculatePrayerDay } from './prayer-day';
import {
  ASR_METHODS,
  HIGH_LATITUDE_RULES,
  MAX_OFFSET_MINUTES,
  METHODS,
  NO_OFFSETS,
  type Prayer,
  PRAYERS,
  type PrayerSettings,
} from './prayer-settings';

const HALF_DAY_MINUTES = 12 * 60;
/** Timetables add a few minutes for caution; a congregation waits at least this long. */
const CONGREGATION_DELAY_MINUTES = 10;

export type MosqueTimes = Record<Prayer, ClockTime>;

export type InferenceResult =
  | { kind: 'matched'; settings: PrayerSettings }
  | { kind: 'congregationTimes' }
  | { kind: 'outOfRange'; prayers: Prayer[] };

/** Timetables omit AM and PM, so the difference is in minutes from -360 to 359. */
function subtractModulo12Hours(time: ClockTime, reference: ClockTime): number {
  const minutes = (time.hour - reference.hour) * 60 + time.minute - reference.minute;
  return minutes - Math.round(minutes / HALF_DAY_MINUTES) * HALF_DAY_MINUTES;
}

function fitOffsets(
  date: IsoDate,
  location: LocationSetting,
  times: MosqueTimes,
  settings: PrayerSettings,
): PrayerSettings {
  const day = calculatePrayerDay(date, location, { ...settings, offsets: NO_OFFSETS });
  const offsets = { ...NO_OFFSETS };
  for (const prayer of PRAYERS)
    offsets[prayer] = subtractModulo12Hours(times[prayer], getClockTime(day[prayer], location.tz));
  return { ...settings, offsets };
}

function sumOffsets({ offsets }: PrayerSettings): number {
  return PRAYERS.reduce((sum, prayer) => sum + Math.abs(offsets[prayer]), 0);
}

/** Congregations start well after the time begins, and on round five minutes. */
function resemblesCongregationTimes(times: MosqueTimes, { offsets }: PrayerSettings): boolean {
  const latePrayers = PRAYERS.filter((prayer) => offsets[prayer] >= CONGREGATION_DELAY_MINUTES);
  // Maghrib is prayed at once, so it is seldom round.
  const areTimesRound = PRAYERS.every(
    (prayer) => prayer === 'maghrib' || times[prayer].minute % 5 === 0,
  );
  return latePrayers.length >= 3 || (areTimesRound && latePrayers.length >= 1);
}

/**
 * Finds the method, Asr and smallest offsets that reproduce a mosque's `times` on `date`.
 * `currentSettings` supplies the other fields, and wins a tie.
 */
export function inferPrayerSettings(
  date: IsoDate,
  location: LocationSetting,
  times: MosqueTimes,
  currentSettings: PrayerSettings,
): InferenceResult {
  const candidates = METHODS.flatMap((method) =>
    ASR_METHODS.flatMap((asr) =>
      [currentSettings.highLatitudeRule, ...HIGH_LATITUDE_RULES].map((highLatitudeRule) => ({
        ...currentSettings,
        method,
        asr,
        highLatitudeRule,
      })),
    ),
  );
  const settings = [currentSettings, ...candidates]
    .map((candidate) => fitOffsets(date, location, times, candidate))
    .reduce((best, candidate) => (sumOffsets(candidate) < sumOffsets(best) ? candidate : best));

  const isEarly = PRAYERS.some((prayer) => settings.offsets[prayer] < -MAX_OFFSET_MINUTES);
  if (!isEarly && resemblesCongregationTimes(times, settings)) return { kind: 'congregationTimes' };

  const prayers = PRAYERS.filter(
    (prayer) => Math.abs(settings.offsets[prayer]) > MAX_OFFSET_MINUTES,
  );
  return prayers.length > 0 ? { kind: 'outOfRange', prayers } : { kind: 'matched', settings };
}
