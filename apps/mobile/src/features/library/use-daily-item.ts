import type { PublishedItem } from '@islamic-all-one/content';
import { useQuery } from '@tanstack/react-query';
import { selectDailyItem } from '../../domain/library';
import { useServices } from '../../services';
import { useToday } from '../../store';
import { readManifest, readPublishedItem } from '../../tasks/content-files';
import { CONTENT_QUERY_KEY, CONTENT_QUERY_OPTIONS } from './use-published-content';

/**
 * Returns today's item of the bundled pool, as corrected by the operator: undefined while it loads,
 * and null if there is none. `loadPool` runs after the first render.
 */
export function useDailyItem<Kind extends 'hadith' | 'dua'>(
  kind: Kind,
  loadPool: () => readonly PublishedItem<Kind>[],
): PublishedItem<Kind> | null | undefined {
  const { textFileStore } = useServices();
  const today = useToday();
  const { data, isError } = useQuery({
    ...CONTENT_QUERY_OPTIONS,
    queryKey: [CONTENT_QUERY_KEY, kind, { today }],
    async queryFn(): Promise<PublishedItem<Kind> | null> {
      const { withdrawnIds } = (await readManifest(textFileStore)).kinds[kind];
      const bundledItem = selectDailyItem(loadPool(), today, withdrawnIds);
      if (!bundledItem) return null;
      const { items } = await readPublishedItem(textFileStore, kind, bundledItem.id);
      return items[0] ?? bundledItem;
    },
  });
  return isError ? selectDailyItem(loadPool(), today, []) : data;
}
