import type { Language } from '../language';

export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 500;

const LETTER_PATTERN = /\p{L}/u;
// Hebrew to Arabic Extended-A, and the presentation forms of both scripts.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const BENGALI_PATTERN = /[\u0980-\u09FF]/;

/** Counts the Unicode code points of the trimmed text, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/**
 * Returns the language whose typeface and direction suit `text`, from its first letter (the rule of
 * the Unicode bidirectional algorithm), or null if it has no letter.
 */
export function detectScriptLanguage(text: string): Language | null {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0];
  if (!firstLetter) return null;
  if (RIGHT_TO_LEFT_PATTERN.test(firstLetter)) return 'ar';
  return BENGALI_PATTERN.test(firstLetter) ? 'bn' : 'en';
}

/** Returns the start of `text`, cut at whitespace where possible, or null if all of it fits. */
export function createExcerpt(
  text: string,
  maxLength: number,
  maxLineCount: number,
): string | null {
  const firstLines = text.split('\n', maxLineCount).join('\n');
  const characters = Array.from(firstLines);
  if (characters.length <= maxLength) return firstLines === text ? null : firstLines.trimEnd();
  const excerpt = characters.slice(0, maxLength).join('');
  return excerpt.replace(/\s+\S*$/, '');
}
