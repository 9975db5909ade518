import Big from 'big.js';
import { z } from 'zod';
import { decimalSchema, roundMoney } from '../money';

export const MAX_HOUSEHOLD_SIZE = 99;

export const fitraInputSchema = z.object({
  householdSize: z.int().min(1).max(MAX_HOUSEHOLD_SIZE),
  /** The local rate for one person. */
  rate: decimalSchema,
});
export type FitraInput = z.infer<typeof fitraInputSchema>;

/** Returns null while `rate` is zero. */
export function calculateFitra({ householdSize, rate }: FitraInput): Big | null {
  return new Big(rate).eq(0) ? null : roundMoney(new Big(rate).times(householdSize));
}
