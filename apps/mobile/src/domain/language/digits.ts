import type { Language } from './language';

const ZERO_CODE_POINTS: Record<Language, number> = { en: 0x30, tr: 0x30, bn: 0x9e6, ar: 0x660 };
const PERSIAN_ZERO_CODE_POINT = 0x6f0;

/** Replaces the ASCII digits of `text` with the digits of `language`. */
export function localizeDigits(text: string, language: Language): string {
  const zeroCodePoint = ZERO_CODE_POINTS[language];
  if (zeroCodePoint === ZERO_CODE_POINTS.en) return text;
  return text.replace(/[0-9]/g, (digit) => String.fromCharCode(zeroCodePoint + Number(digit)));
}

/** Replaces the Bangla, Arabic and Persian digits of `text` with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[০-৯]/g, (digit) => String(digit.charCodeAt(0) - ZERO_CODE_POINTS.bn))
    .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - ZERO_CODE_POINTS.ar))
    .replace(/[۰-۹]/g, (digit) => String(digit.charCodeAt(0) - PERSIAN_ZERO_CODE_POINT));
}
