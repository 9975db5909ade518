import { useDeferredValue, useEffect, useMemo } from 'react';
import { createSearchIndex } from '../../domain/library';
import { type Localization, useLocalization } from '../../i18n';

/** A batch of the longest items, imported hadith, takes less than a frame. */
const INDEX_BATCH_SIZE = 20;
/** A shorter list is indexed by its first query, so that opening it does no such work. */
const MIN_BACKGROUND_ITEM_COUNT = 200;

/** Returns the items that match `query`. A long list is indexed in the background; `getText` must be stable. */
export function useSearch<Item>(
  items: readonly Item[],
  getText: (item: Item, localization: Localization) => string,
  query: string,
): readonly Item[] {
  const localization = useLocalization();
  const deferredQuery = useDeferredValue(query);
  const index = useMemo(
    () => createSearchIndex(items, (item) => getText(item, localization)),
    [items, getText, localization],
  );

  useEffect(() => {
    if (items.length < MIN_BACKGROUND_ITEM_COUNT) return;
    const timer = setInterval(() => {
      if (index.indexItems(INDEX_BATCH_SIZE)) clearInterval(timer);
    }, 0);
    return () => clearInterval(timer);
  }, [index, items]);

  return useMemo(() => index.search(deferredQuery), [index, deferredQuery]);
}
