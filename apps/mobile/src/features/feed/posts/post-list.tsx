import { readData } from '@islamic-all-one/api-client';
import type { LegendListRef } from '@legendapp/list/react-native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import { type ReactNode, useEffect, useRef } from 'react';
import { MINUTE_MS } from '../../../domain/time';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { StateView } from '../../../ui';
import { useSession } from '../../account';
import { ApiErrorState, PageFooter, usePagedList } from '../../api';
import { ContentList } from '../content/content-list';
import { openPost } from '../navigation';
import { FEED_KEYS, flattenPages, PAGING_OPTIONS } from '../query-cache';
import type { FeedFilter, Post } from '../types';
import { ComposerPrompt } from './composer-prompt';
import { PostCard } from './post-card';
import { PostsSkeleton } from './posts-skeleton';

const ESTIMATED_POST_HEIGHT = 320;
/** A reload moves the posts, so a short visit to another app causes none. */
const STALE_TIME_MS = 10 * MINUTE_MS;

export function PostList({
  filter,
  onCompose,
}: {
  filter: FeedFilter;
  onCompose(): void;
}): ReactNode {
  const { t } = useLocalization();
  const { api } = useServices();
  const query = useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: FEED_KEYS.postList(filter),
    queryFn: ({ pageParam, signal }) =>
      readData(api.GET('/posts', { params: { query: { filter, cursor: pageParam } }, signal })),
    select: flattenPages<Post>,
    staleTime: STALE_TIME_MS,
  });
  const pagedListProps = usePagedList(query);

  // Shows the user the post that they have just published.
  const listRef = useRef<LegendListRef>(null);
  const userId = useSession()?.id;
  const newestPost = query.data?.[0];
  const ownNewestPostId = newestPost?.author.id === userId ? newestPost?.id : undefined;
  useEffect(() => {
    if (ownNewestPostId) void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [ownNewestPostId]);

  function renderEmptyState(): ReactNode {
    if (query.isPending) return <PostsSkeleton postCount={3} />;
    if (query.isError) {
      return (
        <ApiErrorState
          error={query.error}
          offlineMessage={t('feed.offlineMessage')}
          onRetry={() => void query.refetch()}
        />
      );
    }
    return (
      <StateView
        icon={filter === 'videos' ? VideoCameraIcon : UsersThreeIcon}
        title={t(filter === 'videos' ? 'feed.empty.videosTitle' : 'feed.empty.title')}
        message={t('feed.empty.message')}
        action={{ label: t('feed.composer.title'), onPress: onCompose }}
      />
    );
  }

  return (
    <ContentList
      {...pagedListProps}
      ref={listRef}
      items={query.data ?? []}
      renderContent={(content) => (
        <PostCard post={content} onComment={() => openPost(content.id)} />
      )}
      estimatedItemSize={ESTIMATED_POST_HEIGHT}
      ListHeaderComponent={
        query.isPending || newestPost ? <ComposerPrompt onPress={onCompose} /> : null
      }
      ListEmptyComponent={<>{renderEmptyState()}</>}
      ListFooterComponent={<PageFooter query={query} />}
    />
  );
}
