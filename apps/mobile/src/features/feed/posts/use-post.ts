import { readData } from '@islamic-all-one/api-client';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../../services';
import { FEED_KEYS, findCachedPost, updateListedPost } from '../query-cache';
import type { Post } from '../types';

/** Starts from the feed's copy of the post, and brings that copy up to date. */
export function usePost(postId: string): UseQueryResult<Post> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useQuery<Post>({
    queryKey: FEED_KEYS.post(postId),
    async queryFn({ signal }) {
      const post = await readData(
        api.GET('/posts/{id}', { params: { path: { id: postId } }, signal }),
      );
      updateListedPost(queryClient, postId, post);
      return post;
    },
    initialData: () => findCachedPost(queryClient, postId),
    staleTime: 0,
  });
}
