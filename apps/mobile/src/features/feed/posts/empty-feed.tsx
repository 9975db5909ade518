import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useLocalization } from '../../../i18n';
import { SPACING, StateView } from '../../../ui';
import { ApiErrorState } from '../../api';
import type { FeedFilter, Post } from '../types';
import type { PagedQuery } from '../use-paged-query';

interface EmptyFeedProps extends PagedQuery<Post> {
  filter: FeedFilter;
  onCompose(): void;
}

/** Says why `query` has no posts: it has failed, or there are none. */
export function EmptyFeed({ query, listProps, filter, onCompose }: EmptyFeedProps): ReactNode {
  const { t } = useLocalization();
  return (
    <ScrollView
      refreshControl={
        <RefreshControl refreshing={listProps.refreshing} onRefresh={listProps.onRefresh} />
      }
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SPACING.lg }}
    >
      {query.isError ? (
        <ApiErrorState
          error={query.error}
          offlineMessage={t('feed.offlineMessage')}
          onRetry={() => void query.refetch()}
        />
      ) : (
        <StateView
          icon={filter === 'videos' ? VideoCameraIcon : UsersThreeIcon}
          title={t(filter === 'videos' ? 'feed.empty.videosTitle' : 'feed.empty.title')}
          message={t('feed.empty.message')}
          action={{ label: t('feed.composer.title'), onPress: onCompose }}
        />
      )}
    </ScrollView>
  );
}
