import Big from 'big.js';
import { MONEY_FRACTION_DIGITS } from '../../domain/money';
import { useLocalization } from '../../i18n';

/** Returns a formatter of amounts with two decimals and no currency, which is the user's own. */
export function useFormatMoney(): (amount: Big | string) => string {
  const { formatNumber } = useLocalization();
  return (amount) => formatNumber(new Big(amount).toFixed(), MONEY_FRACTION_DIGITS);
}
