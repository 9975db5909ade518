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
const CACHED_DAY_COUNT = 128;
/** `inferPrayerSettings` tries 12 combinations of method and Asr. */
const CACHED_QUERY_COUNT = 16;

export interface SolarQuery {
  lat: number;
  lon: number;
  method: Method;
  asr: AsrMethod;
}

/** Unrounded epoch milliseconds, without the method's margins. NaN if an event does not occur. */
type SolarTimes = Record<TimeName, number>;

export interface SolarDay {
  times: SolarTimes;
  /** Whether the times are those of the polar reference latitude. */
  isPolar: boolean;
}

/** `epochDay` is the days since 1970-01-01, in the mean solar time of the longitude. */
type DayCalculator<Result> = (epochDay: number) => Result;

/** Each day is also read as the neighbour of two others. */
function memoizeByDay<Result>(calculate: DayCalculator<Result>): DayCalculator<Result> {
  return memoize(calculate, String, CACHED_DAY_COUNT);
}

function createAdhanCalculator({ lat, lon, method, asr }: SolarQuery): DayCalculator<SolarTimes> {
  const { fajrAngle, isha } = METHOD_DEFINITIONS[method];
  const coordinates = new Coordinates(lat, lon);
  const parameters = new CalculationParameters(
    'Other',
    fajrAngle,
    'angle' in isha ? isha.angle : 0,
  );
  parameters.madhab = asr === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.rounding = Rounding.None;
  // adhan limits twilight to a portion of the night. A whole night leaves it to `limitTwilight`.
  parameters.nightPortions = () => ({ fajr: 1, isha: 1 });

  return memoizeByDay((epochDay) => {
    // adhan reads the year, month and day in the phone's time zone.
    const times = new PrayerTimes(coordinates, new Date(1970, 0, 1 + epochDay, 12), parameters);
    return {
      fajr: times.fajr.getTime(),
      sunrise: times.sunrise.getTime(),
      dhuhr: times.dhuhr.getTime(),
      asr: times.asr.getTime(),
      maghrib: times.maghrib.getTime(),
      isha: times.isha.getTime(),
    };
  });
}

/** Moves each time towards the previous day's by the fraction of the UT day that has passed. */
function applyMidnightSunPosition(
  times: SolarTimes,
  previousTimes: SolarTimes,
  epochDay: number,
): SolarTimes {
  const shiftTime = (epochMs: number, reference: TimeName): number => {
    const dailyChangeMs = times[reference] - previousTimes[reference] - DAY_MS;
    // NaN or a jump: the event did not occur on one of the two days.
    if (!(Math.abs(dailyChangeMs) < HOUR_MS)) return epochMs;
    return epochMs - (epochMs / DAY_MS - epochDay) * dailyChangeMs;
  };
  return {
    fajr: shiftTime(times.fajr, 'fajr'),
    sunrise: shiftTime(times.sunrise, 'sunrise'),
    dhuhr: shiftTime(times.dhuhr, 'dhuhr'),
    // adhan takes Asr's altitude at 00:00 UT already, so Asr moves like a fixed altitude.
    asr: shiftTime(times.asr, 'maghrib'),
    maghrib: shiftTime(times.maghrib, 'maghrib'),
    isha: shiftTime(times.isha, 'isha'),
  };
}

function createMethodCalculator(query: SolarQuery): DayCalculator<SolarTimes> {
  const calculateTimes = createAdhanCalculator(query);
  if (!METHOD_DEFINITIONS[query.method].usesMidnightSunPosition) return calculateTimes;
  return (epochDay) =>
    applyMidnightSunPosition(calculateTimes(epochDay), calculateTimes(epochDay - 1), epochDay);
}

/** False where the sun does not rise or set, or leaves no room for the prayers. NaN is false. */
function hasUsableDaylight(times: SolarTimes): boolean {
  const daylightMs = times.maghrib - times.sunrise;
  return (
    daylightMs >= MIN_DAYLIGHT_MS &&
    daylightMs <= MAX_DAYLIGHT_MS &&
    times.asr - times.dhuhr >= MIN_ASR_GAP_MS &&
    times.maghrib - times.asr >= MIN_ASR_GAP_MS
  );
}

function createSolarDayCalculator(query: SolarQuery): DayCalculator<SolarDay> {
  const calculateLocalTimes = createMethodCalculator(query);
  const calculatePolarTimes = createMethodCalculator({
    ...query,
    lat: Math.sign(query.lat) * POLAR_REFERENCE_LATITUDE,
  });
  return memoizeByDay((epochDay) => {
    const times = calculateLocalTimes(epochDay);
    return hasUsableDaylight(times)
      ? { times, isPolar: false }
      : { times: calculatePolarTimes(epochDay), isPolar: true };
  });
}

export const getSolarDayCalculator = memoize(
  createSolarDayCalculator,
  ({ lat, lon, method, asr }) => `${lat} ${lon} ${method} ${asr}`,
  CACHED_QUERY_COUNT,
);
