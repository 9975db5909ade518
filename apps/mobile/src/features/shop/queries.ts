import { hasErrorCode, readData, type Schemas } from '@islamic-all-one/api-client';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type Category, isOrderOpen, MAX_CART_ITEM_COUNT, type Product } from '../../domain/shop';
import { SECOND_MS } from '../../domain/time';
import { useServices } from '../../services';
import { useSession } from '../account';

export type Order = Schemas['ShopOrder'];
export type ShopSettings = Schemas['ShopSettings'];

export interface ProductFilter {
  category?: Category;
  search?: string;
}

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

const ORDER_POLL_INTERVAL_MS = 30 * SECOND_MS;

const PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

function joinPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Returns the item with `id` from the loaded lists whose key starts with `queryKey`. */
function findListedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => (data ? joinPages(data) : []))
    .find((item) => item.id === id);
}

/** Resolves to null for an id that does not exist, or that a link has mangled. */
async function findResource<Resource>(request: Promise<Resource>): Promise<Resource | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, 'not_found', 'invalid_request')) return null;
    throw error;
  }
}

/** Marks stock, prices, settings and orders as stale, and reloads those on screen. */
export function invalidateShop(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['shop'] });
}

/** Reloads the products that flag the cart's items, and the settings that give its fee. */
export async function reloadCartData(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: ['shop', 'cart'] }),
    queryClient.invalidateQueries({ queryKey: ['shop', 'settings'] }),
  ]);
}

/** Shows a new or changed order on its screen and in My Orders, even if their reloads fail. */
export function cacheOrder(queryClient: QueryClient, order: Order): void {
  queryClient.setQueryData(['shop', 'order', order.id], order);
  queryClient.setQueryData<InfiniteData<Page<Order>>>(['shop', 'orders'], (list) => {
    if (!list) return undefined;
    const isListed = joinPages(list).some(({ id }) => id === order.id);
    const pages = list.pages.map((page, pageIndex) => {
      const items = page.items.map((listed) => (listed.id === order.id ? order : listed));
      return { ...page, items: pageIndex === 0 && !isListed ? [order, ...items] : items };
    });
    return { ...list, pages };
  });
}

export function useShopSettings(): UseQueryResult<ShopSettings> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['shop', 'settings'],
    queryFn: ({ signal }) => readData(api.GET('/shop/settings', { signal })),
  });
}

export function useProducts(filter: ProductFilter): UseInfiniteQueryResult<Product[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: ['shop', 'products', filter],
    queryFn: ({ pageParam: cursor, signal }): Promise<Page<Product>> =>
      readData(api.GET('/products', { params: { query: { ...filter, cursor } }, signal })),
    select: joinPages<Product>,
  });
}

/** Starts from the product as a list loaded it, so that its screen opens at once. */
export function useProduct(id: string): UseQueryResult<Product | null> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useQuery<Product | null>({
    queryKey: ['shop', 'product', id],
    queryFn: ({ signal }) =>
      findResource(readData(api.GET('/products/{id}', { params: { path: { id } }, signal }))),
    staleTime: 0,
    initialData: () => findListedItem<Product>(queryClient, ['shop', 'products'], id),
  });
}

/** Returns each product as it is now, or null if it is withdrawn. An id that has not loaded is absent. */
export function useCurrentProducts(ids: string[]): Map<string, Product | null> | undefined {
  const { api } = useServices();
  return useQuery({
    queryKey: ['shop', 'cart', ids],
    async queryFn({ signal }) {
      const { items } = await readData(
        api.GET('/products', {
          params: { query: { ids, limit: MAX_CART_ITEM_COUNT } },
          querySerializer: { array: { style: 'form', explode: false } },
          signal,
        }),
      );
      return new Map(ids.map((id) => [id, items.find((product) => product.id === id) ?? null]));
    },
    enabled: ids.length > 0,
    staleTime: 0,
    placeholderData: keepPreviousData,
  }).data;
}

export function useOrders(): UseInfiniteQueryResult<Order[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: ['shop', 'orders'],
    queryFn: ({ pageParam: cursor, signal }): Promise<Page<Order>> =>
      readData(api.GET('/orders/mine', { params: { query: { cursor } }, signal })),
    select: joinPages<Order>,
    staleTime: 0,
    // A poll requests every loaded page again, so it stops once a second page has loaded.
    refetchInterval: ({ state: { data } }) =>
      data?.pages.length === 1 && joinPages(data).some(isOrderOpen) && ORDER_POLL_INTERVAL_MS,
  });
}

/** Starts from the order as My Orders loaded it, so that its screen opens at once. */
export function useOrder(id: string): UseQueryResult<Order | null> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useQuery<Order | null>({
    queryKey: ['shop', 'order', id],
    queryFn: ({ signal }) =>
      findResource(readData(api.GET('/orders/{id}', { params: { path: { id } }, signal }))),
    enabled: useSession() !== null,
    staleTime: 0,
    initialData: () => findListedItem<Order>(queryClient, ['shop', 'orders'], id),
    refetchInterval: ({ state: { data } }) =>
      data && isOrderOpen(data) ? ORDER_POLL_INTERVAL_MS : false,
  });
}
