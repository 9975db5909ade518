import { hasErrorCode } from '@islamic-all-one/api-client';
import { router, useLocalSearchParams } from 'expo-router';
import { ChatCircleSlashIcon } from 'phosphor-react-native/src/icons/ChatCircleSlash';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { Screen, StateView } from '../../../ui';
import { ApiErrorState } from '../../api';
import type { Post } from '../types';
import { PostsSkeleton } from './posts-skeleton';
import { usePost } from './use-post';

interface WithPostProps {
  /** The title of the loading and error states. */
  title: string;
  children(post: Post): ReactNode;
}

/** Renders a screen for the post that the route's `postId` names, or says why it cannot. */
export function WithPost({ title, children }: WithPostProps): ReactNode {
  const { t } = useLocalization();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const { data: post, error, refetch } = usePost(postId);

  if (hasErrorCode(error, 'not_found', 'invalid_request')) {
    return (
      <Screen title={title}>
        <StateView
          icon={ChatCircleSlashIcon}
          title={t('feed.post.missingTitle')}
          message={t('feed.post.missingMessage')}
          action={{ label: t('feed.post.backToFeed'), onPress: () => router.dismissTo('/feed') }}
        />
      </Screen>
    );
  }
  if (post) return children(post);
  return (
    <Screen title={title}>
      {error ? (
        <ApiErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <PostsSkeleton postCount={1} />
      )}
    </Screen>
  );
}
