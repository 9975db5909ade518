const LEFT_TO_RIGHT_MARK = '\u200e';

/** Keeps the plus sign and the digit groups of a phone or tracking number in order in Arabic. */
export function markLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_MARK + text;
}
