import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { AyahReference } from '../../../domain/quran';
import { bookmarksTable, useStore } from '../../../store';

/** Lists the bookmarks, newest first. Reading validates each row, so it waits for `isEnabled`. */
export function useBookmarkList(isEnabled: boolean): AyahReference[] {
  const store = useStore();
  const subscribe = useCallback(
    (notify: () => void) => store.addListener(bookmarksTable, notify),
    [store],
  );
  const rows = useSyncExternalStore(subscribe, () =>
    isEnabled ? store.getRows(bookmarksTable) : null,
  );
  return useMemo(
    () =>
      [...(rows?.values() ?? [])].sort(
        (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
    [rows],
  );
}
