// A search index is one string with an entry for each row: `|name=` for each name, `~alias=` for
// each alias, then `#` and the row index. `indexOf` is native code, so it is fast without a JIT compiler.

/** The row index is upper-case base 36, which no search key can match. */
const ROW_INDEX_RADIX = 36;
const ROW_INDEX_LENGTH = 3;

/** Returns '' for a row without keys. */
export function createIndexEntry(
  nameKeys: string[],
  aliasKeys: string[],
  rowIndex: number,
): string {
  const keys = [...new Set([...nameKeys, ...aliasKeys])].map(
    (key) => `${nameKeys.includes(key) ? '|' : '~'}${key}=`,
  );
  const encodedRowIndex = rowIndex
    .toString(ROW_INDEX_RADIX)
    .toUpperCase()
    .padStart(ROW_INDEX_LENGTH, '0');
  if (encodedRowIndex.length > ROW_INDEX_LENGTH) {
    throw new RangeError(`rowIndex ${rowIndex} exceeds ${ROW_INDEX_LENGTH} base-36 digits`);
  }
  return keys.length === 0 ? '' : `${keys.join('')}#${encodedRowIndex}`;
}

/** Returns the first `maxCount` rows whose entry contains `text`. */
export function findRowIndexes(index: string, text: string, maxCount: number): number[] {
  const rowIndexes: number[] = [];
  let position = index.indexOf(text);
  while (position >= 0 && rowIndexes.length < maxCount) {
    const start = index.indexOf('#', position) + 1;
    const end = start + ROW_INDEX_LENGTH;
    rowIndexes.push(parseInt(index.slice(start, end), ROW_INDEX_RADIX));
    position = index.indexOf(text, end);
  }
  return rowIndexes;
}
