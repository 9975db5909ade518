import { readData } from '@islamic-all-one/api-client';
import { MINUTE_MS } from '../../../domain/time';
import { useServices } from '../../../services';
import { FEED_KEYS } from '../query-cache';
import type { FeedFilter, Post } from '../types';
import { type PagedQuery, usePagedQuery } from '../use-paged-query';

/** A reload moves the posts, so a short visit to another app causes none. */
const STALE_TIME_MS = 10 * MINUTE_MS;

export function usePosts(filter: FeedFilter): PagedQuery<Post> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: FEED_KEYS.postList(filter),
    fetchPage: (cursor, signal) =>
      readData(api.GET('/posts', { params: { query: { filter, cursor } }, signal })),
    staleTime: STALE_TIME_MS,
  });
}
