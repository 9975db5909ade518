import { z } from 'zod';
import { RAMADAN_DAY_COUNT } from './ramadan-days';

export const FAST_STATES = ['fasted', 'missed', 'excused'] as const;
export type FastState = (typeof FAST_STATES)[number];

/** A day without a state has no row. */
export const fastDaySchema = z.object({
  ramadanYear: z.int().positive(),
  day: z.int().min(1).max(RAMADAN_DAY_COUNT),
  state: z.enum(FAST_STATES),
  isMadeUp: z.boolean(),
});
export type FastDay = z.infer<typeof fastDaySchema>;

export function getFastDayId(ramadanYear: number, day: number): string {
  return `${ramadanYear}-${day}`;
}

export function countFastDays(fastDays: FastDay[], year: number, state: FastState): number {
  return fastDays.filter((fastDay) => fastDay.ramadanYear === year && fastDay.state === state)
    .length;
}

/** Returns the missed and excused days of all years, oldest first, whether made up or not. */
export function listUnfastedDays(fastDays: FastDay[]): FastDay[] {
  return fastDays
    .filter(({ state }) => state !== 'fasted')
    .sort((first, second) => first.ramadanYear - second.ramadanYear || first.day - second.day);
}
