import type { QueryClient } from '@tanstack/react-query';

/** Starts the key of every query that depends on the files of published content. */
export const CONTENT_QUERY_KEY = 'published-content';
/** Only a sync changes the files, and comparing megabytes of text would block the screen. */
export const CONTENT_QUERY_OPTIONS = { staleTime: Infinity, structuralSharing: false };

export async function reloadContent(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: [CONTENT_QUERY_KEY] };
  // Invalidation alone would keep a first read that began before the files changed.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
