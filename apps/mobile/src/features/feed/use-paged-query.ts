import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { usePagedList } from '../api';
import { deleteLaterPages, flattenPages, type Page } from './query-cache';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  staleTime?: number;
  gcTime?: number;
  enabled?: boolean;
  fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<Page<Item>>;
}

export interface PagedQuery<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  listProps: ReturnType<typeof usePagedList>;
}

/**
 * Loads a list by cursor. react-query reloads a list by requesting each cached page in turn, so a
 * pull reloads the first page alone, and a return to the foreground skips a list of several pages.
 */
export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    ...options,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    select: flattenPages<Item>,
    refetchOnWindowFocus: ({ state }) => (state.data?.pages.length ?? 0) <= 1,
  });
  const listProps = usePagedList(query);

  function refreshFirstPage(): void {
    deleteLaterPages(queryClient, options.queryKey);
    listProps.onRefresh();
  }

  return { query, listProps: { ...listProps, onRefresh: refreshFirstPage } };
}
