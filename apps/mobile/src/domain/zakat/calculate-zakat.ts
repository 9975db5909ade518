import Big from 'big.js';
import { roundMoney } from '../money';
import { type Metal, METALS, type WeightUnit, type ZakatInput } from './zakat-record';

const ZAKAT_RATE = '0.025';
export const NISAB_GRAMS: Record<Metal, number> = { gold: 85, silver: 595 };
export const GRAMS_PER_UNIT: Record<WeightUnit, string> = { gram: '1', bhori: '11.664' };

export const EMPTY_ZAKAT_INPUT: ZakatInput = {
  cash: '0',
  investments: '0',
  goldWeight: '0',
  silverWeight: '0',
  goldPrice: '0',
  silverPrice: '0',
  debts: '0',
  weightUnit: 'gram',
  basis: 'silver',
};

export interface ZakatResult {
  goldValue: Big;
  silverValue: Big;
  /** Negative when the debts exceed the assets. */
  netWealth: Big;
  nisab: Big;
  meetsNisab: boolean;
  due: Big;
}

/** Returns the metals that are held or are the basis, but whose price is zero. */
export function listMissingPrices(input: ZakatInput): Metal[] {
  return METALS.filter((metal) => {
    const isNeeded = metal === input.basis || new Big(input[`${metal}Weight`]).gt(0);
    return isNeeded && new Big(input[`${metal}Price`]).eq(0);
  });
}

/** Returns null while a price is missing. Each step is rounded, so that the steps shown add up. */
export function calculateZakat(input: ZakatInput): ZakatResult | null {
  if (listMissingPrices(input).length > 0) return null;

  const goldValue = roundMoney(new Big(input.goldWeight).times(input.goldPrice));
  const silverValue = roundMoney(new Big(input.silverWeight).times(input.silverPrice));
  const netWealth = roundMoney(
    goldValue.plus(silverValue).plus(input.cash).plus(input.investments).minus(input.debts),
  );
  const nisab = roundMoney(
    new Big(input[`${input.basis}Price`])
      .times(NISAB_GRAMS[input.basis])
      .div(GRAMS_PER_UNIT[input.weightUnit]),
  );
  const meetsNisab = netWealth.gte(nisab);
  const due = meetsNisab ? roundMoney(netWealth.times(ZAKAT_RATE)) : new Big(0);
  return { goldValue, silverValue, netWealth, nisab, meetsNisab, due };
}
