import { readData, type Schemas } from '@islamic-all-one/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api/client';

export type Order = Schemas['ShopAdminOrder'];
export type OrderStatus = Order['status'];

export const STATUS_LABELS: Record<OrderStatus, string> = {
  placed: 'Placed',
  confirmed: 'Confirmed',
  shipped: 'Shipped',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export function useOrder(id: string): UseQueryResult<Order> {
  return useQuery({
    queryKey: ['order', id],
    queryFn: () => readData(api.GET('/admin/orders/{id}', { params: { path: { id } } })),
    gcTime: 0,
  });
}

export function countItems(order: Order): number {
  return order.items.reduce((sum, { quantity }) => sum + quantity, 0);
}
