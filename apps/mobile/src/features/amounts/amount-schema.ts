import Big from 'big.js';
import { z } from 'zod';
import { readAmount } from '../../domain/money';
import type { Localization } from '../../i18n';

/** Turns typed text into a decimal string. An empty field is zero. */
export function createAmountSchema({ t, language }: Localization): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const { amount, error } = readAmount(text, language);
    if (amount) return amount.toFixed();
    if (error === 'empty') return '0';
    context.addIssue({ code: 'custom', message: t(`tools.amount.errors.${error}`) });
    return z.NEVER;
  });
}

/** Turns typed text into a whole number from 0 to `max`. An empty field is zero. */
export function createCountSchema(
  localization: Localization,
  max: number,
): z.ZodType<number, string> {
  const error = localization.t('tools.amount.errors.count', {
    max: localization.formatNumber(max),
  });
  return createAmountSchema(localization)
    .transform(Number)
    .pipe(z.number().max(max, error).refine(Number.isInteger, error));
}

/** Returns the text of a field that holds `value`; empty for zero. */
export function formatAmountInput(value: string | number, { formatNumber }: Localization): string {
  return new Big(value).eq(0) ? '' : formatNumber(value);
}
