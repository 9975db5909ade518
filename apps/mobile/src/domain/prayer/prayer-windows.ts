import type { LocationSetting } from '../location';
import { addDays, type IsoDate, MINUTE_MS } from '../time';
import { calculateBaseTimes } from './base-times';
import type { PrayerSettings } from './prayer-settings';

const ISHRAQ_MINUTES = 30;
const ZAWAL_MINUTES = 10;
const SUNSET_FORBIDDEN_MINUTES = 15;

export interface PrayerWindow {
  name: 'tahajjud' | 'sunrise' | 'ishraq' | 'duha' | 'zawal' | 'sunset';
  kind: 'nafl' | 'forbidden';
  start: Date;
  end: Date;
}

/**
 * Returns the nafl and forbidden windows of `date` in order, starting with the Tahajjud that ends
 * at its Fajr. They follow the sun, so offsets do not apply. A very short day can lack Duha.
 */
export function calculatePrayerWindows(
  date: IsoDate,
  location: LocationSetting,
  settings: PrayerSettings,
): PrayerWindow[] {
  const { fajr, sunrise, dhuhr, maghrib } = calculateBaseTimes(date, location, settings).times;
  const previousIsha = calculateBaseTimes(addDays(date, -1), location, settings).times.isha;

  const lastThirdMinutes = Math.floor((fajr - previousIsha) / MINUTE_MS / 3);
  const zawalStart = dhuhr - ZAWAL_MINUTES * MINUTE_MS;
  const ishraqStart = sunrise + settings.sunriseForbiddenMinutes * MINUTE_MS;
  const ishraqEnd = Math.min(ishraqStart + ISHRAQ_MINUTES * MINUTE_MS, zawalStart);

  const windows = [
    createWindow('tahajjud', 'nafl', fajr - lastThirdMinutes * MINUTE_MS, fajr),
    createWindow('sunrise', 'forbidden', sunrise, ishraqStart),
    createWindow('ishraq', 'nafl', ishraqStart, ishraqEnd),
    createWindow('duha', 'nafl', ishraqEnd, zawalStart),
    createWindow('zawal', 'forbidden', zawalStart, dhuhr),
    createWindow('sunset', 'forbidden', maghrib - SUNSET_FORBIDDEN_MINUTES * MINUTE_MS, maghrib),
  ];
  return windows.filter(({ start, end }) => start < end);
}

function createWindow(
  name: PrayerWindow['name'],
  kind: PrayerWindow['kind'],
  startMs: number,
  endMs: number,
): PrayerWindow {
  return { name, kind, start: new Date(startMs), end: new Date(endMs) };
}

export function isWithinWindow(instant: Date, { start, end }: PrayerWindow): boolean {
  return start <= instant && instant < end;
}
