import { readData } from '@islamic-all-one/api-client';
import { LegendList } from '@legendapp/list/react-native';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { ListSkeleton, Screen, SPACING, StateView } from '../../../ui';
import { SignInNeeded, useSession } from '../../account';
import { ApiErrorState, PageFooter } from '../../api';
import { FEED_KEYS } from '../query-cache';
import { usePagedQuery } from '../use-paged-query';
import { BlockedUserCard } from './blocked-user-card';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useLocalization();
  const { api } = useServices();
  const user = useSession();
  const { query, listProps } = usePagedQuery({
    queryKey: FEED_KEYS.blocks,
    fetchPage: (cursor, signal) =>
      readData(api.GET('/blocks', { params: { query: { cursor } }, signal })),
    enabled: user !== null,
  });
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
        {...listProps}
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
