import { router } from 'expo-router';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { ChipGroup, IconButton, Screen, SPACING } from '../../../ui';
import { useRequireSignIn } from '../../account';
import { openComposer } from '../navigation';
import type { FeedFilter } from '../types';
import { EmptyFeed } from './empty-feed';
import { PostList } from './post-list';
import { usePosts } from './use-posts';

const FILTERS = ['all', 'videos'] as const;

export function FeedScreen(): ReactNode {
  const { t } = useLocalization();
  const requireSignIn = useRequireSignIn();
  const [filter, setFilter] = useState<FeedFilter>('all');
  const posts = usePosts(filter);
  const isEmpty = !posts.query.isPending && !posts.query.data?.length;
  const hasFilters = !isEmpty || filter !== 'all';
  const startPost = (): void => requireSignIn(openComposer);
  return (
    <Screen
      title={t('common.tabs.feed')}
      isTabRoot
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={ShieldCheckIcon}
            label={t('feed.safety.title')}
            onPress={() => router.navigate('/community/safety')}
          />
          <IconButton icon={NotePencilIcon} label={t('feed.composer.title')} onPress={startPost} />
        </>
      }
    >
      {hasFilters && (
        <View style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs }}>
          <ChipGroup<FeedFilter>
            label={t('feed.filter.label')}
            options={FILTERS.map((value) => ({ value, label: t(`feed.filter.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      {isEmpty ? (
        <EmptyFeed {...posts} filter={filter} onCompose={startPost} />
      ) : (
        <PostList {...posts} key={filter} onCompose={startPost} />
      )}
    </Screen>
  );
}
