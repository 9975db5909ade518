import { countCharacters, findPassageIndex, type Passage } from '../../../domain/quran';

/** In multiples of the text size: the mean width of a character or mark, and a line's height. */
const CHARACTER_WIDTH = 0.25;
const LINE_HEIGHT = 2.1;
/** The buttons and padding of an ayah's row. */
const FRAME_HEIGHT = 64;
/** A translation adds about this much of the height of the Arabic. */
const TRANSLATION_RATIO = 0.6;
const SAMPLE_ROW_COUNT = 2;

interface RowLayout {
  textSize: number;
  width: number;
  hasTranslation: boolean;
}

/**
 * Estimates the height of the rows from `firstAyah` on. Rows differ twentyfold, and the list
 * mounts as many as fill the screen at the estimated height.
 */
export function estimateRowHeight(
  passages: readonly Passage[],
  firstAyah: number,
  { textSize, width, hasTranslation }: RowLayout,
): number {
  const firstIndex = findPassageIndex(passages, firstAyah);
  const sample = passages.slice(firstIndex, firstIndex + SAMPLE_ROW_COUNT);
  const characterCount = sample.reduce((sum, passage) => sum + countCharacters(passage), 0);
  const textWidth = (characterCount / sample.length) * CHARACTER_WIDTH * textSize;
  const textHeight = Math.ceil(textWidth / width) * LINE_HEIGHT * textSize;
  return FRAME_HEIGHT + textHeight * (hasTranslation ? 1 + TRANSLATION_RATIO : 1);
}
