import { readData, type Schemas } from '@islamic-all-one/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';

export function useShopSettings(): UseQueryResult<Schemas['ShopSettings']> {
  // A form must start from current data, so nothing stays cached.
  return useQuery({
    queryKey: ['shop-settings'],
    queryFn: () => readData(api.GET('/admin/shop/settings')),
    gcTime: 0,
  });
}
