import { normalizeDigits } from '../language';
import type { ClockTime } from './time-zone';

/** Reads "5:23", "5.23", "523" or "17:23", in any of the app's digits. Returns null otherwise. */
export function parseClockTime(text: string): ClockTime | null {
  const [, hour, minute] = /^(\d{1,2})[:.,٫ ]?([0-5]\d)$/.exec(normalizeDigits(text).trim()) ?? [];
  return hour === undefined || Number(hour) > 23
    ? null
    : { hour: Number(hour), minute: Number(minute) };
}
