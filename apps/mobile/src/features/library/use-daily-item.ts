import type { PublishedItem } from '@islamic-all-one/content';
import { useQuery } from '@tanstack/react-query';
import { type FileLoader, selectDailyItem } from '../../domain/library';
import { useServices } from '../../services';
import { useToday } from '../../store';
import { readManifest, readPublishedContent } from '../../tasks/content-files';
import { CONTENT_QUERY_KEY, CONTENT_QUERY_OPTIONS } from './content-queries';

/**
 * Returns today's bundled item, as corrected by the operator: undefined while it loads,
 * and null if there is none. The day's file is loaded after the first render.
 */
export function useDailyItem<Kind extends 'hadith' | 'dua'>(
  kind: Kind,
  fileLoaders: readonly FileLoader<PublishedItem<Kind>>[],
): PublishedItem<Kind> | null | undefined {
  const { textFileStore } = useServices();
  const today = useToday();
  const { data, isError } = useQuery({
    ...CONTENT_QUERY_OPTIONS,
    queryKey: [CONTENT_QUERY_KEY, kind, { today }],
    async queryFn(): Promise<PublishedItem<Kind> | null> {
      const manifest = await readManifest(textFileStore);
      const bundledItem = selectDailyItem(fileLoaders, today, manifest.kinds[kind].withdrawnIds);
      if (!bundledItem) return null;
      const { items } = await readPublishedContent(textFileStore, manifest, kind, [bundledItem.id]);
      return items[0] ?? bundledItem;
    },
  });
  return isError ? selectDailyItem(fileLoaders, today, []) : data;
}
