import { readData } from '@islamic-all-one/api-client';
import { LegendList } from '@legendapp/list/react-native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { ListSkeleton, Screen, SPACING, StateView } from '../../../ui';
import { SignInNeeded, useSession } from '../../account';
import { ApiErrorState, PageFooter, usePagedList } from '../../api';
import { FEED_KEYS, flattenPages, PAGING_OPTIONS } from '../query-cache';
import type { Author } from '../types';
import { BlockedUserCard } from './blocked-user-card';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useLocalization();
  const { api } = useServices();
  const user = useSession();
  const query = useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: FEED_KEYS.blocks,
    queryFn: ({ pageParam, signal }) =>
      readData(api.GET('/blocks', { params: { query: { cursor: pageParam } }, signal })),
    select: flattenPages<Author>,
    enabled: user !== null,
  });
  const pagedListProps = usePagedList(query);
  const title = t('feed.block.listTitle');

  function renderEmptyState(): ReactNode {
    if (!user) return <SignInNeeded />;
    if (query.isPending) return <ListSkeleton rowCount={3} />;
    if (query.isError)
      return <ApiErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return (
      <StateView
        icon={HandHeartIcon}
        title={t('feed.block.emptyTitle')}
        message={t('feed.block.emptyMessage')}
      />
    );
  }

  if (!query.data?.length) return <Screen title={title}>{renderEmptyState()}</Screen>;
  return (
    <Screen title={title} isScrollable={false}>
      <LegendList
        {...pagedListProps}
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BlockedUserCard user={item} />}
        recycleItems={false}
        ListFooterComponent={<PageFooter query={query} />}
        contentContainerStyle={{ paddingLeft: SPACING.lg, paddingRight: SPACING.lg }}
      />
    </Screen>
  );
}
