import { normalizeDigits } from '../language';

/** Latin accents, Arabic vowel marks, hamzas and Quranic signs, tatweel, joiners and apostrophes. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u0640\u200c-\u200f'’‘`ʻʼʿʾ]/g;
const SEPARATORS = /[\s\-–—_.,;:!?()/"“”،؛؟।]+/g;

/** Letters that Unicode does not decompose, or that people type for one another. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  ə: 'e',
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  'ী': 'ি',
  'ূ': 'ু',
  ণ: 'ন',
};
const EQUIVALENT_LETTERS = new RegExp(Object.keys(LETTER_EQUIVALENTS).join('|'), 'g');

/** Folds case, accents, vowel marks, digits and punctuation, for both a query and what it searches. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(EQUIVALENT_LETTERS, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}
