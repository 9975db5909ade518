import { findSectionNumber } from '../section-number';

/** Lines joined into one string, so that a search is a native `indexOf` and not a loop in JS. */
export interface LineIndex {
  text: string;
  /** The offset in `text` at which each line starts. */
  startOffsets: number[];
}

export function createLineIndex(lines: readonly string[]): LineIndex {
  const startOffsets: number[] = [];
  let offset = 0;
  for (const line of lines) {
    startOffsets.push(offset);
    offset += line.length + 1;
  }
  return { text: lines.join('\n'), startOffsets };
}

/** Returns the indexes of the lines that contain `needle`, in order. `needle` must not be empty. */
export function findLines({ text, startOffsets }: LineIndex, needle: string): number[] {
  const lineIndexes: number[] = [];
  let offset = text.indexOf(needle);
  while (offset !== -1) {
    const lineIndex = findSectionNumber(startOffsets, offset) - 1;
    lineIndexes.push(lineIndex);
    offset = text.indexOf(needle, startOffsets[lineIndex + 1] ?? text.length);
  }
  return lineIndexes;
}
