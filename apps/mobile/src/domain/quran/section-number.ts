/**
 * Returns the one-based number of the last section that starts at or before `index`.
 * `startIndexes` is ascending.
 */
export function findSectionNumber(startIndexes: readonly number[], index: number): number {
  let low = 0;
  let high = startIndexes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((startIndexes[middle] as number) <= index) low = middle + 1;
    else high = middle;
  }
  return low;
}
