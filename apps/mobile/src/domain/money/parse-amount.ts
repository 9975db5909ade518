import Big from 'big.js';
import { type Language, normalizeDigits } from '../language';

const MAX_INTEGER_DIGITS = 15;
const MAX_FRACTION_DIGITS = 6;

export type AmountError = 'empty' | 'negative' | 'malformed' | 'tooLong';
export type AmountResult = { amount: Big; error?: never } | { amount?: never; error: AmountError };

interface Digits {
  integer: string;
  fraction: string;
}

/** Keyboards and pasted text add these around Arabic numbers. */
const BIDI_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const MINUS_SIGN = /^[-−–]\s*[\d.,]|[\d.,]\s*[-−–]$/;
const GROUP_LENGTH = 3;
const ARABIC_DECIMAL_MARK = '٫';
/** Spaces and the Arabic thousands separator group digits in every language. */
const UNAMBIGUOUS_GROUP_SEPARATORS = /[\s٬]/g;
/** 1 234 567, or lakh and crore: 12 34 567. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}( \d{3})+$|^[1-9]\d?( \d{2})+ \d{3}$/;

/** Returns the digits of `text` without their group separators, or null if they are misplaced. */
function readInteger(text: string, groupSeparator: string): string | null {
  if (/^\d*$/.test(text)) return text;
  // In "1 234,567" the comma may be a decimal mark, so one number has one kind of separator.
  if (text.includes(' ') && text.includes(groupSeparator)) return null;
  const spacedText = text.replaceAll(groupSeparator, ' ');
  return GROUPED_INTEGER.test(spacedText) ? spacedText.replaceAll(' ', '') : null;
}

function splitDigits(text: string, decimalMark: string, groupSeparator: string): Digits | null {
  const [integerText = '', fraction = '', ...rest] = text
    .replaceAll(ARABIC_DECIMAL_MARK, decimalMark)
    .split(decimalMark);
  const integer = readInteger(integerText, groupSeparator);
  const isValid = integer !== null && /^\d*$/.test(fraction) && rest.length === 0;
  return isValid && integer + fraction !== '' ? { integer, fraction } : null;
}

/** Refuses "1,00000" and "1234,567" in English, which are more likely badly grouped than decimal. */
function splitOppositeDigits(
  text: string,
  decimalMark: string,
  groupSeparator: string,
): Digits | null {
  const digits = splitDigits(text, groupSeparator, decimalMark);
  const couldBeGrouped =
    digits && Number(digits.integer) > 0 && digits.fraction.length >= GROUP_LENGTH;
  return couldBeGrouped ? null : digits;
}

/**
 * Reads a typed amount of money or weight. The separators of `language` come first; the opposite
 * pair applies only to text that is malformed with them, such as "12,5" in English.
 */
export function readAmount(typedText: string, language: Language): AmountResult {
  const text = normalizeDigits(typedText)
    .replace(BIDI_MARKS, '')
    .trim()
    .replace(UNAMBIGUOUS_GROUP_SEPARATORS, ' ')
    .replaceAll('،', ',');
  if (text === '') return { error: 'empty' };
  if (MINUS_SIGN.test(text)) return { error: 'negative' };

  const [decimalMark, groupSeparator] = language === 'tr' ? [',', '.'] : ['.', ','];
  const digits =
    splitDigits(text, decimalMark, groupSeparator) ??
    splitOppositeDigits(text, decimalMark, groupSeparator);
  if (!digits) return { error: 'malformed' };

  const { integer, fraction } = digits;
  if (integer.length > MAX_INTEGER_DIGITS || fraction.length > MAX_FRACTION_DIGITS)
    return { error: 'tooLong' };
  return { amount: new Big(`0${integer}.${fraction}0`) };
}

/** Returns null for text that `readAmount` refuses. */
export function parseAmount(text: string, language: Language): Big | null {
  return readAmount(text, language).amount ?? null;
}
