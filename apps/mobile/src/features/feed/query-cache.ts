import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { type Comment, type Content, type FeedFilter, isComment, type Post } from './types';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export const FEED_KEYS = {
  all: ['feed'],
  postLists: ['feed', 'posts'],
  postList: (filter: FeedFilter): QueryKey => ['feed', 'posts', filter],
  post: (postId: string): QueryKey => ['feed', 'post', postId],
  comments: (postId: string): QueryKey => ['feed', 'comments', postId],
  blocks: ['feed', 'blocks'],
  community: ['feed', 'community'],
} as const;

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

function updatePages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: updateItems(page.items, index),
        })),
      },
  );
}

export function deleteLaterPages(queryClient: QueryClient, queryKey: QueryKey): void {
  queryClient.setQueryData<InfiniteData<unknown>>(
    queryKey,
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}

function getListKey(content: Content): QueryKey {
  return isComment(content) ? FEED_KEYS.comments(content.postId) : FEED_KEYS.postLists;
}

function prependItem(queryClient: QueryClient, queryKey: QueryKey, content: Content): void {
  updatePages<Content>(queryClient, queryKey, (items, pageIndex) => [
    ...(pageIndex === 0 ? [content] : []),
    // A retried submission can return content that a reload has listed already.
    ...items.filter((item) => item.id !== content.id),
  ]);
}

export function findCachedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Post>>>({ queryKey: FEED_KEYS.postLists })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((post) => post.id === postId);
}

export function updateListedPost(
  queryClient: QueryClient,
  postId: string,
  changes: Partial<Post>,
): void {
  updatePages<Post>(queryClient, FEED_KEYS.postLists, (posts) =>
    posts.map((post) => (post.id === postId ? { ...post, ...changes } : post)),
  );
}

export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  changes: Partial<Post>,
): void {
  updateListedPost(queryClient, postId, changes);
  queryClient.setQueryData<Post>(FEED_KEYS.post(postId), (post) => post && { ...post, ...changes });
}

export function addCachedPost(queryClient: QueryClient, post: Post): void {
  prependItem(queryClient, FEED_KEYS.postList('all'), post);
  if (post.mediaType === 'video') prependItem(queryClient, FEED_KEYS.postList('videos'), post);
  // Reloads a list that failed to load, and replaces a reload that began before the post existed.
  void queryClient.invalidateQueries({
    queryKey: FEED_KEYS.postLists,
    predicate: ({ state }) => state.status !== 'success' || state.fetchStatus === 'fetching',
  });
}

/** Reloading the post updates its comment count, in the lists too. */
function reloadPost(queryClient: QueryClient, postId: string): void {
  void queryClient.invalidateQueries({ queryKey: FEED_KEYS.post(postId) });
}

export function addCachedComment(queryClient: QueryClient, comment: Comment): void {
  prependItem(queryClient, getListKey(comment), comment);
  reloadPost(queryClient, comment.postId);
}

export function updateCachedComment(queryClient: QueryClient, comment: Comment): void {
  updatePages<Comment>(queryClient, getListKey(comment), (comments) =>
    comments.map((item) => (item.id === comment.id ? comment : item)),
  );
}

export function removeCachedContent(queryClient: QueryClient, content: Content): void {
  updatePages<Content>(queryClient, getListKey(content), (items) =>
    items.filter((item) => item.id !== content.id),
  );
  if (isComment(content)) reloadPost(queryClient, content.postId);
}

/** Marks a post and its comments as stale, and reloads them if they are on screen. */
export function invalidatePostThread(queryClient: QueryClient, postId: string): void {
  void queryClient.invalidateQueries({ queryKey: FEED_KEYS.post(postId) });
  void queryClient.invalidateQueries({ queryKey: FEED_KEYS.comments(postId) });
}
