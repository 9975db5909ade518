export { calculatePrayerDay, type PrayerDay } from './prayer-day';
export {
  type AlertType,
  ASR_METHODS,
  createDefaultPrayerSettings,
  haveSameCalculation,
  HIGH_LATITUDE_RULES,
  MAX_OFFSET_MINUTES,
  MAX_PRECAUTION_MINUTES,
  MAX_SUNRISE_FORBIDDEN_MINUTES,
  type Method,
  METHODS,
  MIN_SUNRISE_FORBIDDEN_MINUTES,
  NO_OFFSETS,
  type Prayer,
  PRAYERS,
  type PrayerSettings,
  prayerSettingsSchema,
} from './prayer-settings';
export {
  getPrayerName,
  getPrayerStatus,
  listPrayerOccurrences,
  type PrayerOccurrence,
  type PrayerStatus,
  type SkyPeriod,
} from './prayer-status';
export { calculatePrayerWindows, type PrayerWindow } from './prayer-windows';
export { HIGH_LATITUDE_DEGREES } from './solar-day';
export { getMinPrecautionMinutes, METHOD_DEFINITIONS } from './methods';
export { type InferenceResult, inferPrayerSettings } from './infer-prayer-settings';
