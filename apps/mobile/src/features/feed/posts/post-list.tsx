import { readData } from '@islamic-all-one/api-client';
import { useInfiniteQuery } from '@tanstack/react-query';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { StateView } from '../../../ui';
import { ApiErrorState, PageFooter, usePagedList } from '../../api';
import { ContentList } from '../content/content-list';
import { openPost } from '../navigation';
import { FEED_KEYS, flattenPages, PAGING_OPTIONS } from '../query-cache';
import type { FeedFilter, Post } from '../types';
import { ComposerPrompt } from './composer-prompt';
import { PostCard } from './post-card';
import { PostsSkeleton } from './posts-skeleton';

const ESTIMATED_POST_HEIGHT = 320;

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
  });
  const pagedListProps = usePagedList(query);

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
      items={query.data ?? []}
      renderContent={(content) => (
        <PostCard post={content} onComment={() => openPost(content.id)} />
      )}
      estimatedItemSize={ESTIMATED_POST_HEIGHT}
      ListHeaderComponent={<ComposerPrompt onPress={onCompose} />}
      ListEmptyComponent={<>{renderEmptyState()}</>}
      ListFooterComponent={<PageFooter query={query} />}
    />
  );
}
