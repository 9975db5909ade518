import { isRamadan } from '../hijri';
import type { LocationSetting } from '../location';
import { DAY_MS, getUtcMidnightMs, getUtcOffsetMs, type IsoDate, MINUTE_MS } from '../time';
import { METHOD_DEFINITIONS, type Rounding, TIME_NAMES, type TimeName } from './methods';
import type { HighLatitudeRule, PrayerSettings } from './prayer-settings';
import { getSolarDayCalculator, HIGH_LATITUDE_DEGREES } from './solar-day';

/** Isha and Fajr stay this far from the middle of the night, which leaves time for Tahajjud. */
const MIDNIGHT_GAP_MS = 10 * MINUTE_MS;
/** The angle that stands in for a fixed Isha interval under the twilight-angle rule. */
const INTERVAL_ISHA_ANGLE = 18;
const ROUNDING_FUNCTIONS = { up: Math.ceil, down: Math.floor, nearest: Math.round };

/** The method's times for one day, before the user's offsets. Values are epoch milliseconds. */
export interface BaseTimes {
  times: Record<TimeName, number>;
  estimatedTimes: TimeName[];
  previousSolarMidnight: number;
  nextSolarMidnight: number;
}

function roundToMinute(epochMs: number, rounding: Rounding = 'nearest'): number {
  return ROUNDING_FUNCTIONS[rounding](epochMs / MINUTE_MS) * MINUTE_MS;
}

/** Zones such as Pacific/Apia are a whole day ahead of the mean solar time of their longitude. */
function getSolarEpochDay(date: IsoDate, lon: number, tz: string): number {
  const utcMidnightMs = getUtcMidnightMs(date);
  const zoneOffsetDays = getUtcOffsetMs(new Date(utcMidnightMs), tz) / DAY_MS;
  return utcMidnightMs / DAY_MS - Math.round(zoneOffsetDays - lon / 360);
}

/** Returns the longest twilight that `rule` allows in a night of `nightMs`. */
function getTwilightLimitMs(rule: HighLatitudeRule, angle: number, nightMs: number): number {
  const portion = { twilightAngle: angle / 60, seventhOfNight: 1 / 7, middleOfNight: 1 / 2 }[rule];
  return Math.min(portion * nightMs, nightMs / 2 - MIDNIGHT_GAP_MS);
}

/** A `twilightMs` of NaN means that the sun does not reach the angle. */
function limitTwilight(
  twilightMs: number,
  limitMs: number,
): { durationMs: number; isEstimated: boolean } {
  const isWithinLimit = twilightMs > 0 && twilightMs <= limitMs;
  return { durationMs: isWithinLimit ? twilightMs : limitMs, isEstimated: !isWithinLimit };
}

export function calculateBaseTimes(
  date: IsoDate,
  location: LocationSetting,
  settings: PrayerSettings,
): BaseTimes {
  const { fajrAngle, isha, marginMinutes, rounding } = METHOD_DEFINITIONS[settings.method];
  // adhan treats -180 as the start of the day east of the date line.
  const lon = location.lon === -180 ? 180 : location.lon;
  const epochDay = getSolarEpochDay(date, lon, location.tz);
  const { method, asr } = settings;
  const calculateSolarDay = getSolarDayCalculator({ lat: location.lat, lon, method, asr });
  const { times, isPolar } = calculateSolarDay(epochDay);
  const previousSunset = calculateSolarDay(epochDay - 1).times.maghrib;
  const nextSunrise = calculateSolarDay(epochDay + 1).times.sunrise;

  // At lower latitudes true twilight always ends, and no rule may replace it.
  const isHighLatitude = Math.abs(location.lat) >= HIGH_LATITUDE_DEGREES;
  const rule = isHighLatitude ? settings.highLatitudeRule : 'middleOfNight';
  const dawn = limitTwilight(
    times.sunrise - times.fajr,
    getTwilightLimitMs(rule, fajrAngle, times.sunrise - previousSunset),
  );
  const dusk = limitTwilight(
    'angle' in isha ? times.isha - times.maghrib : getIshaIntervalMs(date, isha),
    getTwilightLimitMs(
      rule,
      'angle' in isha ? isha.angle : INTERVAL_ISHA_ANGLE,
      nextSunrise - times.maghrib,
    ),
  );

  const applyMarginAndRounding = (name: TimeName, epochMs: number): number =>
    roundToMinute(epochMs + (marginMinutes[name] ?? 0) * MINUTE_MS, rounding[name]);
  const estimatedTwilightTimes: TimeName[] = [];
  if (dawn.isEstimated) estimatedTwilightTimes.push('fajr');
  if (dusk.isEstimated) estimatedTwilightTimes.push('isha');

  return {
    times: {
      fajr: applyMarginAndRounding('fajr', times.sunrise - dawn.durationMs),
      sunrise: applyMarginAndRounding('sunrise', times.sunrise),
      dhuhr: applyMarginAndRounding('dhuhr', times.dhuhr),
      asr: applyMarginAndRounding('asr', times.asr),
      maghrib: applyMarginAndRounding('maghrib', times.maghrib),
      isha: applyMarginAndRounding('isha', times.maghrib + dusk.durationMs),
    },
    estimatedTimes: isPolar ? [...TIME_NAMES] : estimatedTwilightTimes,
    previousSolarMidnight: roundToMinute((previousSunset + times.sunrise) / 2),
    nextSolarMidnight: roundToMinute((times.maghrib + nextSunrise) / 2),
  };
}

/** Umm al-Qura follows its own calendar here, whatever the user's Hijri settings are. */
function getIshaIntervalMs(
  date: IsoDate,
  isha: { intervalMinutes: number; ramadanIntervalMinutes: number },
): number {
  const isRamadanDate = isRamadan(date, { calendar: 'umalqura', adjustmentDays: 0 });
  return (isRamadanDate ? isha.ramadanIntervalMinutes : isha.intervalMinutes) * MINUTE_MS;
}
