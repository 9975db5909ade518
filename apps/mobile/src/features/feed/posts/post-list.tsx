import type { LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, useEffect, useRef } from 'react';
import { useSession } from '../../account';
import { PageFooter } from '../../api';
import { ContentList } from '../content/content-list';
import { openPost } from '../navigation';
import type { Post } from '../types';
import type { PagedQuery } from '../use-paged-query';
import { ComposerPrompt } from './composer-prompt';
import { PostCard } from './post-card';
import { PostsSkeleton } from './posts-skeleton';

const ESTIMATED_POST_HEIGHT = 320;

interface PostListProps extends PagedQuery<Post> {
  onCompose(): void;
}

/** Shows a skeleton until `query` has posts. */
export function PostList({ query, listProps, onCompose }: PostListProps): ReactNode {
  // Shows the user the post that they have just published.
  const listRef = useRef<LegendListRef>(null);
  const userId = useSession()?.id;
  const newestPost = query.data?.[0];
  const ownNewestPostId = newestPost?.author.id === userId ? newestPost?.id : undefined;
  useEffect(() => {
    if (ownNewestPostId) void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [ownNewestPostId]);

  return (
    <ContentList
      {...listProps}
      ref={listRef}
      items={query.data ?? []}
      renderContent={(post) => <PostCard post={post} onComment={() => openPost(post.id)} />}
      estimatedItemSize={ESTIMATED_POST_HEIGHT}
      ListHeaderComponent={<ComposerPrompt onPress={onCompose} />}
      ListEmptyComponent={<PostsSkeleton postCount={2} />}
      ListFooterComponent={<PageFooter query={query} />}
    />
  );
}
