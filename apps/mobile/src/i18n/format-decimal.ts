import Big from 'big.js';
import { type Language, localizeDigits } from '../domain/language';

const THOUSANDS = /\B(?=(\d{3})+$)/g;
/** Lakh and crore: 1,23,45,678. */
const SOUTH_ASIAN_GROUPS = /\B(?=(\d{2})*\d{3}$)/g;

const NUMBER_FORMATS: Record<Language, { group: string; decimal: string; groupPattern: RegExp }> = {
  en: { group: ',', decimal: '.', groupPattern: THOUSANDS },
  bn: { group: ',', decimal: '.', groupPattern: SOUTH_ASIAN_GROUPS },
  ar: { group: '٬', decimal: '٫', groupPattern: THOUSANDS },
  tr: { group: '.', decimal: ',', groupPattern: THOUSANDS },
};

/** Hermes' Intl.NumberFormat takes only doubles, which would round large amounts of money. */
export function formatDecimal(
  value: number | string,
  language: Language,
  fractionDigitCount?: number,
): string {
  const { group, decimal, groupPattern } = NUMBER_FORMATS[language];
  const [integerPart = '', fractionPart] = new Big(value).toFixed(fractionDigitCount).split('.');
  const groupedPart = integerPart.replace(groupPattern, group);
  return localizeDigits(
    fractionPart ? groupedPart + decimal + fractionPart : groupedPart,
    language,
  );
}
