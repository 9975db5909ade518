import { normalizeSearchText } from '../../search-text';

/** Words that modern spelling separates from the next, and the Uthmani text joins to it. */
const SEPARATED_WORDS = [
  /(^| )(و?يا|ها) /g,
  /(^| )(ياابن) (?=ام( |$))/g,
  /(^| )(وان) (?=لو( |$))/g,
];

/** Normalizes Arabic in modern spelling, and splits it where the Uthmani text has its spaces. */
export function splitModernWords(text: string): string[] {
  return SEPARATED_WORDS.reduce(
    (joinedText, pattern) => joinedText.replace(pattern, '$1$2'),
    normalizeSearchText(text),
  )
    .split(' ')
    .filter((word) => word !== '');
}

/** False for the pause, hizb and sajdah signs, which stand between spaces too. */
export function isArabicWord(token: string): boolean {
  return /[\u0621-\u064a]/.test(token);
}
