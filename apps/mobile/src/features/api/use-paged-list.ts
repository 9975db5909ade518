import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useLocalization } from '../../i18n';
import { useShowError } from './use-show-error';

interface PagedListProps {
  rtl: boolean;
  refreshing: boolean;
  onRefresh(): void;
  onEndReached(): void;
}

/** Returns the LegendList props that refresh `query` on a pull and load its next page. */
export function usePagedList(query: UseInfiniteQueryResult<unknown>): PagedListProps {
  const { direction } = useLocalization();
  const showError = useShowError();
  // Background refetches show no spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshList = async (): Promise<void> => {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) showError(error);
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
