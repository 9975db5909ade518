import { countCharacters, findPassageIndex, type Passage } from '../../../domain/quran';

/** In multiples of the text size: the mean width of a character or mark, and a line's height. */
const CHARACTER_WIDTH = 0.25;
const LINE_HEIGHT = 2.1;
/** The buttons and padding of an ayah's row. */
const FRAME_HEIGHT = 64;
/** A translation adds about this much of the height of the Arabic. */
const TRANSLATION_RATIO = 0.6;

interface RowLayout {
  textSize: number;
  width: number;
  hasTranslation: boolean;
}

/**
 * Estimates the height of the tallest of the rows around `ayah`. The list mounts as
 * many rows as fill the screen at the estimated height, so an underestimate mounts many screens.
 */
export function estimateRowHeight(
  passages: readonly Passage[],
  ayah: number,
  { textSize, width, hasTranslation }: RowLayout,
): number {
  const index = findPassageIndex(passages, ayah);
  const nearbyPassages = passages.slice(Math.max(index - 2, 0), index + 2);
  const textWidth = Math.max(...nearbyPassages.map(countCharacters)) * CHARACTER_WIDTH * textSize;
  const textHeight = Math.ceil(textWidth / width) * LINE_HEIGHT * textSize;
  return FRAME_HEIGHT + textHeight * (hasTranslation ? 1 + TRANSLATION_RATIO : 1);
}
