import Big from 'big.js';
import { MONEY_FRACTION_DIGITS } from '../../domain/money';
import { useLocalization } from '../../i18n';

/** Other currencies show their ISO 4217 code. */
const CURRENCY_SYMBOLS: Record<string, string> = {
  BDT: '৳',
  TRY: '₺',
  USD: '$',
  EUR: '€',
  GBP: '£',
  INR: '₹',
};

/** Returns a function that formats a decimal string, without the fraction of a whole amount. */
export function useFormatPrice(): (amount: string, currency: string) => string {
  const { t, formatNumber } = useLocalization();
  return (amount, currency) => {
    const isWhole = new Big(amount).mod(1).eq(0);
    return t('shop.price', {
      symbol: CURRENCY_SYMBOLS[currency] ?? currency,
      amount: formatNumber(amount, isWhole ? 0 : MONEY_FRACTION_DIGITS),
    });
  };
}
