import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

const MAX_RELATIVE_AGE_MS = 7 * DAY_MS;

export type ContentAge =
  { unit: 'now' } | { unit: 'minutes' | 'hours' | 'days'; count: number } | { unit: 'date' };

/** A `createdAt` after `now`, which a slow phone clock causes, counts as now. */
export function calculateContentAge(createdAt: Date, now: Date): ContentAge {
  const ageMs = now.getTime() - createdAt.getTime();
  if (ageMs < MINUTE_MS) return { unit: 'now' };
  if (ageMs < HOUR_MS) return { unit: 'minutes', count: Math.floor(ageMs / MINUTE_MS) };
  if (ageMs < DAY_MS) return { unit: 'hours', count: Math.floor(ageMs / HOUR_MS) };
  if (ageMs < MAX_RELATIVE_AGE_MS) return { unit: 'days', count: Math.floor(ageMs / DAY_MS) };
  return { unit: 'date' };
}
