import { CalculationParameters, Coordinates, Madhab, PrayerTimes, Rounding } from 'adhan';
import { memoize } from '../cache';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { METHOD_DEFINITIONS, type TimeName } from './methods';
import type { AsrMethod, Method } from './prayer-settings';

/** From this latitude, summer twilight can last most of the night. */
export const HIGH_LATITUDE_DEGREES = 45;

/** The highest whole latitude at which the sun rises and sets on every day of the year. */
const POLAR_REFERENCE_LATITUDE = 65;
const MIN_DAYLIGHT_MS = 3 * HOUR_MS;
const MAX_DAYLIGHT_MS = 23 * HOUR_MS;
const MIN_ASR_GAP_MS = 15 * MINUTE_MS;
const CACHE_SIZE = 256;

export interface SolarQuery {
  /** Days since 1970-01-01, in the mean solar time of `lon`. */
  epochDay: number;
  lat: number;
  lon: number;
  method: Method;
  asr: AsrMethod;
}

export interface SolarDay {
  /** Unrounded epoch milliseconds, without the method's margins. */
  times: Record<TimeName, number>;
  /** Whether the times are those of the polar reference latitude. */
  isPolar: boolean;
}

function getQueryKey({ epochDay, lat, lon, method, asr }: SolarQuery): string {
  return `${epochDay} ${lat} ${lon} ${method} ${asr}`;
}

const calculateAdhanTimes = memoize(
  ({ epochDay, lat, lon, method, asr }: SolarQuery): Record<TimeName, number> => {
    const { fajrAngle, isha } = METHOD_DEFINITIONS[method];
    const parameters = new CalculationParameters(
      'Other',
      fajrAngle,
      'angle' in isha ? isha.angle : 0,
    );
    parameters.madhab = asr === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
    parameters.rounding = Rounding.None;
    // adhan limits twilight to a portion of the night. A whole night leaves it to `limitTwilight`.
    parameters.nightPortions = () => ({ fajr: 1, isha: 1 });

    // adhan reads the year, month and day in the phone's time zone.
    const phoneLocalDate = new Date(1970, 0, 1 + epochDay, 12);
    const times = new PrayerTimes(new Coordinates(lat, lon), phoneLocalDate, parameters);
    return mapTimes((name) => times[name].getTime());
  },
  getQueryKey,
  CACHE_SIZE,
);

export function mapTimes<Value>(getValue: (name: TimeName) => Value): Record<TimeName, Value> {
  return {
    fajr: getValue('fajr'),
    sunrise: getValue('sunrise'),
    dhuhr: getValue('dhuhr'),
    asr: getValue('asr'),
    maghrib: getValue('maghrib'),
    isha: getValue('isha'),
  };
}

/** False where the sun does not rise or set, or leaves no room for the prayers. NaN is false. */
function hasUsableDaylight(times: Record<TimeName, number>): boolean {
  const daylightMs = times.maghrib - times.sunrise;
  return (
    daylightMs >= MIN_DAYLIGHT_MS &&
    daylightMs <= MAX_DAYLIGHT_MS &&
    times.asr - times.dhuhr >= MIN_ASR_GAP_MS &&
    times.maghrib - times.asr >= MIN_ASR_GAP_MS
  );
}

/** Moves each time towards the previous day's by the fraction of the UT day that has passed. */
function applyMidnightSunPosition(query: SolarQuery): Record<TimeName, number> {
  const times = calculateAdhanTimes(query);
  const previousTimes = calculateAdhanTimes({ ...query, epochDay: query.epochDay - 1 });
  return mapTimes((name) => {
    const dailyChangeMs = times[name] - previousTimes[name] - DAY_MS;
    // NaN or a jump: the event did not occur on one of the two days.
    if (!(Math.abs(dailyChangeMs) < HOUR_MS)) return times[name];
    const dayFraction = times[name] / DAY_MS - query.epochDay;
    return times[name] - dayFraction * dailyChangeMs;
  });
}

// Each day is also the neighbour of two others.
export const calculateSolarDay = memoize(
  (query: SolarQuery): SolarDay => {
    const calculateTimes = METHOD_DEFINITIONS[query.method].usesMidnightSunPosition
      ? applyMidnightSunPosition
      : calculateAdhanTimes;
    const times = calculateTimes(query);
    if (hasUsableDaylight(times)) return { times, isPolar: false };

    const lat = Math.sign(query.lat) * POLAR_REFERENCE_LATITUDE;
    return { times: calculateTimes({ ...query, lat }), isPolar: true };
  },
  getQueryKey,
  CACHE_SIZE,
);
