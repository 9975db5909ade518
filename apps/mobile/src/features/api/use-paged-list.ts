import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';

interface PagedListProps {
  rtl: boolean;
  refreshing: boolean;
  onRefresh(): void;
  onEndReached(): void;
}

/** Returns the LegendList props that refresh `query` on a pull and load its next page. */
export function usePagedList(query: UseInfiniteQueryResult<unknown>): PagedListProps {
  const { t, direction } = useLocalization();
  const { toaster } = useServices();
  // Background refetches show no spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshList = async (): Promise<void> => {
    setIsRefreshing(true);
    const { isError } = await query.refetch();
    setIsRefreshing(false);
    if (isError) toaster.showError(t('common.actionFailed'));
  };

  return {
    rtl: direction === 'rtl',
    refreshing: isRefreshing,
    onRefresh: () => void refreshList(),
    onEndReached() {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
