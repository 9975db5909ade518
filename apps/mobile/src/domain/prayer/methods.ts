import type { Method, Prayer } from './prayer-settings';

export type TimeName = Prayer | 'sunrise';
export const TIME_NAMES: readonly TimeName[] = [
  'fajr',
  'sunrise',
  'dhuhr',
  'asr',
  'maghrib',
  'isha',
];

export type Rounding = 'up' | 'down' | 'nearest';

export interface MethodDefinition {
  /** Depression of the sun below the horizon, in degrees. */
  fajrAngle: number;
  isha: { angle: number } | { intervalMinutes: number; ramadanIntervalMinutes: number };
  /**
   * Minutes that the authority adds to the astronomical times. A fraction keeps rounding from
   * putting Fajr after the authority's timetable, or Maghrib before it.
   */
  marginMinutes: Partial<Record<TimeName, number>>;
  /** Times that are not listed round to the nearest minute. */
  rounding: Partial<Record<TimeName, Rounding>>;
  /** Whether the authority uses the sun's position at 00:00 UT for the whole day. */
  usesMidnightSunPosition?: boolean;
  /** The least sehri and iftar precaution, where the timetable departs from any calculation. */
  minPrecautionMinutes?: number;
}

// Dhuhr starts after the sun has left the meridian, and iftar never precedes sunset.
const COMMON_RULES = { marginMinutes: { dhuhr: 1 }, rounding: { maghrib: 'up' } } as const;

export const METHOD_DEFINITIONS: Record<Method, MethodDefinition> = {
  MWL: { fajrAngle: 18, isha: { angle: 17 }, ...COMMON_RULES },
  ISNA: { fajrAngle: 15, isha: { angle: 15 }, ...COMMON_RULES },
  Karachi: { fajrAngle: 18, isha: { angle: 18 }, ...COMMON_RULES },
  Egypt: { fajrAngle: 19.5, isha: { angle: 17.5 }, marginMinutes: { fajr: -0.35 }, rounding: {} },
  Makkah: {
    fajrAngle: 18.5,
    isha: { intervalMinutes: 90, ramadanIntervalMinutes: 120 },
    marginMinutes: {},
    rounding: { fajr: 'up', sunrise: 'down', dhuhr: 'up', asr: 'up', maghrib: 'up', isha: 'up' },
    minPrecautionMinutes: 1,
  },
  Turkey: {
    fajrAngle: 18,
    isha: { angle: 17 },
    marginMinutes: { fajr: -0.1, sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7.1 },
    rounding: {},
    usesMidnightSunPosition: true,
  },
};

export function getMinPrecautionMinutes(method: Method): number {
  return METHOD_DEFINITIONS[method].minPrecautionMinutes ?? 0;
}
