export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Words kept before the first match, so that a result row shows it without scrolling. */
const CONTEXT_WORDS_BEFORE = 4;
const MAX_EXCERPT_WORDS = 24;

/** Joins `words` into an excerpt around the first of `matchedIndexes`. It never splits a word. */
export function createExcerpt(
  words: readonly string[],
  matchedIndexes: ReadonlySet<number>,
  maxWordCount = MAX_EXCERPT_WORDS,
): TextSegment[] {
  const firstMatchIndex = matchedIndexes.size > 0 ? Math.min(...matchedIndexes) : 0;
  const isShortened = words.length > maxWordCount;
  const startIndex = isShortened ? Math.max(firstMatchIndex - CONTEXT_WORDS_BEFORE, 0) : 0;
  const endIndex = Math.min(startIndex + maxWordCount, words.length);

  const segments: TextSegment[] = [];
  const appendText = (text: string, isMatch: boolean): void => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += text;
    else segments.push({ text, isMatch });
  };

  if (startIndex > 0) appendText('… ', false);
  for (let index = startIndex; index < endIndex; index++) {
    const isMatch = matchedIndexes.has(index);
    if (index > startIndex) appendText(' ', isMatch && matchedIndexes.has(index - 1));
    appendText(words[index] as string, isMatch);
  }
  if (endIndex < words.length) appendText('\u00a0…', false);
  return segments;
}
