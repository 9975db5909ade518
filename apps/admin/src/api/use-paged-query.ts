import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLocation, useNavigate } from 'react-router';

export const PAGE_SIZE = 25;
export const REFRESH_INTERVAL_MS = 60_000;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export interface PagedQuery<Item> {
  query: UseQueryResult<Page<Item>>;
  /** Counts from 1. */
  pageNumber: number;
  showPreviousPage(): void;
  showNextPage(): void;
}

/** The cursors live in the history entry, so Back returns to the same page and a new filter starts at the first. */
export function usePagedQuery<Item>(
  queryKey: readonly unknown[],
  fetchPage: (pageQuery: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const navigate = useNavigate();
  const { search, state } = useLocation();
  const cursors: string[] = state?.cursors ?? [];
  const cursor = cursors.at(-1);
  const query = useQuery({
    queryKey: [...queryKey, cursor],
    queryFn: () => fetchPage({ cursor, limit: PAGE_SIZE }),
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  // Handling the last item of a later page empties it, which must not read as an empty list.
  const isPastLastPage =
    cursor !== undefined && !query.isPlaceholderData && query.data?.items.length === 0;
  useEffect(() => {
    if (isPastLastPage) void navigate({ search }, { replace: true });
  }, [isPastLastPage, navigate, search]);

  function showPage(nextCursors: (string | undefined)[]): void {
    if (!query.isPlaceholderData) void navigate({ search }, { state: { cursors: nextCursors } });
  }

  return {
    query,
    pageNumber: cursors.length + 1,
    showPreviousPage: () => showPage(cursors.slice(0, -1)),
    showNextPage: () => showPage([...cursors, query.data?.nextCursor]),
  };
}
