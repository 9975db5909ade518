export { calculatePrayerDay, type PrayerDay } from './prayer-day';
export * from './prayer-settings';
export * from './prayer-status';
export * from './prayer-windows';
export { HIGH_LATITUDE_DEGREES } from './solar-day';
export { getMinPrecautionMinutes, METHOD_DEFINITIONS } from './methods';
export * from './infer-prayer-settings';
