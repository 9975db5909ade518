import type { Dua, Hadith, PublishedItem, PublishedKind } from '@islamic-all-one/content';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  loadBundledDuas,
  loadBundledHadith,
  mergeContent,
  type PublishedContent,
} from '../../domain/library';
import { useServices } from '../../services';
import { readManifest, readPublishedContent } from '../../tasks/content-files';
import { CONTENT_QUERY_KEY, CONTENT_QUERY_OPTIONS } from './content-queries';

const NOTHING_PUBLISHED: PublishedContent<never> = { items: [], withdrawnIds: [] };
const NO_ITEMS: readonly never[] = [];

export interface MergedContent<Item> {
  /** The bundled items alone while loading, or if the downloaded ones cannot be read. */
  items: readonly Item[];
  isLoading: boolean;
}

/** Merges the published items, or with `ids` only those, into `bundledItems`, a stable array. */
export function useMergedContent<Kind extends PublishedKind>(
  kind: Kind,
  bundledItems: readonly PublishedItem<Kind>[],
  ids?: readonly string[],
): MergedContent<PublishedItem<Kind>> {
  const { textFileStore } = useServices();
  const { data = NOTHING_PUBLISHED, isPending } = useQuery({
    ...CONTENT_QUERY_OPTIONS,
    queryKey: [CONTENT_QUERY_KEY, kind, { ids }],
    queryFn: async () =>
      readPublishedContent(textFileStore, await readManifest(textFileStore), kind, ids),
  });
  const items = useMemo(() => mergeContent(bundledItems, data), [bundledItems, data]);
  return { items, isLoading: isPending };
}

export function useMergedItem<Kind extends PublishedKind>(
  kind: Kind,
  bundledItems: readonly PublishedItem<Kind>[],
  id: string,
): { item: PublishedItem<Kind> | undefined; isLoading: boolean } {
  const { items, isLoading } = useMergedContent(kind, bundledItems, [id]);
  return { item: items.find((item) => item.id === id), isLoading };
}

export function useDuas(): MergedContent<Dua> {
  return useMergedContent('dua', loadBundledDuas());
}

/** Imported hadith take seconds to read on a slow phone, so the bundled ones are returned first. */
export function useHadithList(): MergedContent<Hadith> & { isComplete: boolean } {
  const bundledHadith = loadBundledHadith();
  const bundledIds = bundledHadith.map(({ id }) => id);
  const correctedHadith = useMergedContent('hadith', bundledHadith, bundledIds);
  const allHadith = useMergedContent('hadith', bundledHadith);
  const isComplete = !allHadith.isLoading;
  return { ...(isComplete ? allHadith : correctedHadith), isComplete };
}

/** Returns the address of the operator's recording of the guide text `id`, or null if there is none. */
export function useStepClipUrl(id: string): string | null {
  const { apiUrl } = useServices();
  const clip = useMergedItem('clip', NO_ITEMS, id).item;
  return clip ? apiUrl + clip.url : null;
}
