import { normalizeSearchText } from '../search-text';

export interface SearchIndex<Item> {
  /** Indexes up to `itemCount` more items, and returns true once none is left. */
  indexItems(itemCount: number): boolean;
  /** Returns the items that contain every word of `query`, in their order. Completes the index first. */
  search(query: string): readonly Item[];
}

export function createSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): SearchIndex<Item> {
  const texts: string[] = [];

  function indexItems(itemCount: number): boolean {
    for (const item of items.slice(texts.length, texts.length + itemCount)) {
      texts.push(normalizeSearchText(getText(item)));
    }
    return texts.length === items.length;
  }

  function search(query: string): readonly Item[] {
    const words = normalizeSearchText(query).split(' ').filter(Boolean);
    if (words.length === 0) return items;
    indexItems(items.length);
    return items.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  }

  return { indexItems, search };
}
