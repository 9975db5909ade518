import Big from 'big.js';
import { z } from 'zod';

export const MONEY_FRACTION_DIGITS = 2;

/** A stored amount: zero or more, in ASCII digits, such as "1250.5". */
export const decimalSchema = z.string().regex(/^\d+(\.\d+)?$/);

export function roundMoney(amount: Big): Big {
  return amount.round(MONEY_FRACTION_DIGITS, Big.roundHalfUp);
}
