import { readData } from '@islamic-all-one/api-client';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../../services';
import { useSession } from '../../account';
import { useShowError } from '../../api';
import { updateCachedPost } from '../query-cache';
import type { Post } from '../types';

const LIKE_MUTATION_KEY = ['feed', 'like'];

interface LikeChange {
  userId: string;
  postId: string;
  isLiked: boolean;
}

export function useSetLike(): (change: LikeChange) => void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: LIKE_MUTATION_KEY,
    // Requests of one scope run in order, so the last press decides.
    scope: { id: 'feed-like' },
    mutationFn: ({ postId, isLiked }: LikeChange) =>
      readData(
        api.PUT('/posts/{id}/like', { params: { path: { id: postId } }, body: { isLiked } }),
      ),
    onSuccess: (likeState, { postId }) => updateCachedPost(queryClient, postId, likeState),
    onError: useShowError(),
  }).mutate;
}

/**
 * Returns the post's like with the user's latest press that has not failed. The press is applied on
 * reading, so a failure needs no rollback and a page that was loading meanwhile cannot undo it.
 */
export function useOptimisticLike(post: Post): Pick<Post, 'isLiked' | 'likeCount'> {
  const userId = useSession()?.id;
  const changes = useMutationState({
    filters: { mutationKey: LIKE_MUTATION_KEY, predicate: ({ state }) => state.status !== 'error' },
    select: ({ state }) => state.variables as LikeChange | undefined,
  });
  const latestChange = changes
    .filter((change) => change?.postId === post.id && change.userId === userId)
    .at(-1);
  const isLiked = latestChange?.isLiked ?? post.isLiked;
  return { isLiked, likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked) };
}
