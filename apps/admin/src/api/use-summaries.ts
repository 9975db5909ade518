import { readData, type Schemas } from '@islamic-all-one/api-client';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { REFRESH_INTERVAL_MS } from './use-paged-query';

export const DEFAULT_SALES_DAY_COUNT = 30;

export function useShopOverview(
  dayCount = DEFAULT_SALES_DAY_COUNT,
): UseQueryResult<Schemas['ShopOverview']> {
  const query = { dayCount, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
  return useQuery({
    queryKey: ['shop-overview', query],
    queryFn: () => readData(api.GET('/admin/shop/overview', { params: { query } })),
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useModerationSummary(): UseQueryResult<Schemas['FeedQueueSummary']> {
  return useQuery({
    queryKey: ['moderation-summary'],
    queryFn: () => readData(api.GET('/admin/moderation/summary')),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
