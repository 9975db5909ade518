import { type AyahReference, formatAyahReference } from '../../domain/quran';
import { useServices } from '../../services';
import { bookmarksTable, useRow, useStore } from '../../store';

export function useBookmark({ surah, ayah }: AyahReference): {
  isBookmarked: boolean;
  toggleBookmark(): void;
} {
  const { clock, haptics } = useServices();
  const store = useStore();
  const rowId = formatAyahReference({ surah, ayah });
  const isBookmarked = useRow(bookmarksTable, rowId) !== undefined;
  return {
    isBookmarked,
    toggleBookmark() {
      haptics.playSelection();
      const createdAt = clock.getNow().toISOString();
      if (isBookmarked) store.deleteRow(bookmarksTable, rowId);
      else store.setRow(bookmarksTable, rowId, { surah, ayah, createdAt });
    },
  };
}
