import { findPassageIndex, type Passage } from '../../../domain/quran';

/** The heading and the footer are items too, so that they are mounted only near the screen. */
export type ReaderItem = 'heading' | Passage | 'footer';

export function listReaderItems(passages: readonly Passage[]): ReaderItem[] {
  return ['heading', ...passages, 'footer'];
}

/** Returns the index in `listReaderItems(passages)` of the passage that holds `ayah`. */
export function findItemIndex(passages: readonly Passage[], ayah: number): number {
  return findPassageIndex(passages, ayah) + 1;
}

export function getItemKey(item: ReaderItem): string {
  return typeof item === 'string' ? item : String(item.firstAyah);
}

/** The list averages the heights of each type, so a part of a page must not count as a page. */
export function getItemType(item: ReaderItem): string {
  return typeof item === 'string' ? item : `passage ${item.startsPage} ${item.endsPage}`;
}
