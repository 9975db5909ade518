import type { Course, Dua, PublishedItem, PublishedKind } from '@islamic-all-one/content';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { loadBundledDuas, mergeContent, type PublishedContent } from '../../domain/library';
import { useServices } from '../../services';
import { readPublishedContent, readPublishedItem } from '../../tasks/content-files';

/** Starts the key of every query that reads published content. A sync invalidates them. */
export const CONTENT_QUERY_KEY = 'published-content';
/** Only a sync changes the files, and comparing megabytes of text would block the screen. */
export const CONTENT_QUERY_OPTIONS = { staleTime: Infinity, structuralSharing: false };

const NOTHING_PUBLISHED: PublishedContent<never> = { items: [], withdrawnIds: [] };
const NO_ITEMS: readonly never[] = [];

interface MergedContent<Item> {
  /** The bundled items alone while loading, or if the downloaded ones cannot be read. */
  items: readonly Item[];
  isLoading: boolean;
}

/** Merges the published items, or with `id` only that one, into `bundledItems`, a stable array. */
export function useMergedContent<Kind extends PublishedKind>(
  kind: Kind,
  bundledItems: readonly PublishedItem<Kind>[],
  id?: string,
): MergedContent<PublishedItem<Kind>> {
  const { textFileStore } = useServices();
  const { data = NOTHING_PUBLISHED, isPending } = useQuery({
    ...CONTENT_QUERY_OPTIONS,
    queryKey: [CONTENT_QUERY_KEY, kind, { id }],
    queryFn: () =>
      id === undefined
        ? readPublishedContent(textFileStore, kind)
        : readPublishedItem(textFileStore, kind, id),
  });
  const items = useMemo(() => mergeContent(bundledItems, data), [bundledItems, data]);
  return { items, isLoading: isPending };
}

export function useMergedItem<Kind extends PublishedKind>(
  kind: Kind,
  bundledItems: readonly PublishedItem<Kind>[],
  id: string,
): { item: PublishedItem<Kind> | undefined; isLoading: boolean } {
  const { items, isLoading } = useMergedContent(kind, bundledItems, id);
  return { item: items.find((item) => item.id === id), isLoading };
}

export function useDuas(): MergedContent<Dua> {
  return useMergedContent('dua', loadBundledDuas());
}

export function usePublishedCourses(bundledCourses: readonly Course[]): {
  courses: readonly Course[];
  isLoading: boolean;
} {
  const { items, isLoading } = useMergedContent('course', bundledCourses);
  return { courses: items, isLoading };
}

/** Returns the address of the operator's recording of the guide text `id`, or null if there is none. */
export function useStepClipUrl(id: string): string | null {
  const { apiUrl } = useServices();
  const clip = useMergedContent('clip', NO_ITEMS).items.find((item) => item.id === id);
  return clip ? apiUrl + clip.url : null;
}
