import { useQuery, useQueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '../../domain/time';
import { useServices } from '../../services';
import { syncContent } from '../../tasks/sync-content';
import { CONTENT_QUERY_KEY } from './use-published-content';

const MIN_SYNC_INTERVAL_MS = 15 * MINUTE_MS;

/** Syncs at start and on return to the foreground. Offline it does nothing, and tries again then. */
export function useContentSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();

  async function reloadContent(): Promise<void> {
    const filters = { queryKey: [CONTENT_QUERY_KEY] };
    // Invalidation alone would keep a first read that began before the sync.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  useQuery({
    queryKey: ['content-sync'],
    // The signal stops this sync when a reset of the cache starts another.
    queryFn: ({ signal }) =>
      syncContent(services, () => void reloadContent(), signal).then(() => null),
    staleTime: MIN_SYNC_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}
