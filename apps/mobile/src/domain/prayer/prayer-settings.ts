import { z } from 'zod';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export const METHODS = ['MWL', 'ISNA', 'Egypt', 'Makkah', 'Karachi', 'Turkey'] as const;
export const ASR_METHODS = ['standard', 'hanafi'] as const;
export const ALERT_TYPES = ['off', 'silent', 'azan'] as const;
export const HIGH_LATITUDE_RULES = ['twilightAngle', 'seventhOfNight', 'middleOfNight'] as const;

export type Prayer = (typeof PRAYERS)[number];
export type Method = (typeof METHODS)[number];
export type AsrMethod = (typeof ASR_METHODS)[number];
export type AlertType = (typeof ALERT_TYPES)[number];
export type HighLatitudeRule = (typeof HIGH_LATITUDE_RULES)[number];

export const MAX_OFFSET_MINUTES = 30;
export const MAX_PRECAUTION_MINUTES = 10;
export const MIN_SUNRISE_FORBIDDEN_MINUTES = 10;
export const MAX_SUNRISE_FORBIDDEN_MINUTES = 60;

export const prayerSettingsSchema = z.object({
  method: z.enum(METHODS),
  asr: z.enum(ASR_METHODS),
  highLatitudeRule: z.enum(HIGH_LATITUDE_RULES),
  /** Minutes added to each prayer's time. */
  offsets: z.record(z.enum(PRAYERS), z.int().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES)),
  alerts: z.record(z.enum(PRAYERS), z.enum(ALERT_TYPES)),
  sehriPrecautionMinutes: z.int().min(0).max(MAX_PRECAUTION_MINUTES),
  iftarPrecautionMinutes: z.int().min(0).max(MAX_PRECAUTION_MINUTES),
  sunriseForbiddenMinutes: z
    .int()
    .min(MIN_SUNRISE_FORBIDDEN_MINUTES)
    .max(MAX_SUNRISE_FORBIDDEN_MINUTES),
});
export type PrayerSettings = z.infer<typeof prayerSettingsSchema>;

export const NO_OFFSETS: PrayerSettings['offsets'] = {
  fajr: 0,
  dhuhr: 0,
  asr: 0,
  maghrib: 0,
  isha: 0,
};

// Each country has its authority's method, or the one with the closest angles. Others use MWL.
const COUNTRIES_BY_METHOD: Partial<Record<Method, string[]>> = {
  Karachi: ['BD', 'PK', 'IN', 'AF', 'NP', 'LK', 'MM'],
  Turkey: ['TR'],
  Makkah: ['SA', 'QA', 'YE'],
  Egypt: ['EG', 'SD', 'LY', 'LB', 'ID', 'MY', 'SG', 'BN'],
  ISNA: ['US', 'CA'],
};
const HANAFI_ASR_COUNTRIES = ['BD', 'PK', 'IN', 'AF', 'NP', 'MM', 'UZ', 'TJ', 'KG', 'KZ', 'TM'];

/** `countryCode` is ISO 3166 alpha-2; an unknown code gets the MWL method and the standard Asr. */
export function createDefaultPrayerSettings(countryCode: string): PrayerSettings {
  return {
    method: METHODS.find((method) => COUNTRIES_BY_METHOD[method]?.includes(countryCode)) ?? 'MWL',
    asr: HANAFI_ASR_COUNTRIES.includes(countryCode) ? 'hanafi' : 'standard',
    highLatitudeRule: 'twilightAngle',
    offsets: NO_OFFSETS,
    alerts: { fajr: 'azan', dhuhr: 'azan', asr: 'azan', maghrib: 'azan', isha: 'azan' },
    // The margins that the Islamic Foundation of Bangladesh prints.
    sehriPrecautionMinutes: countryCode === 'BD' ? 1 : 0,
    iftarPrecautionMinutes: countryCode === 'BD' ? 2 : 0,
    // Diyanet rules that prayer resumes 45 minutes after sunrise.
    sunriseForbiddenMinutes: countryCode === 'TR' ? 45 : 15,
  };
}

/** Whether `a` and `b` have the same method, Asr, offsets and precautions for the fast. */
export function haveSameCalculation(a: PrayerSettings, b: PrayerSettings): boolean {
  return (
    a.method === b.method &&
    a.asr === b.asr &&
    a.sehriPrecautionMinutes === b.sehriPrecautionMinutes &&
    a.iftarPrecautionMinutes === b.iftarPrecautionMinutes &&
    PRAYERS.every((prayer) => a.offsets[prayer] === b.offsets[prayer])
  );
}
