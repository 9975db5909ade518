import { useQuery, useQueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '../../domain/time';
import { useServices } from '../../services';
import { syncContent } from '../../tasks/sync-content';
import { reloadContent } from './content-queries';

const MIN_SYNC_INTERVAL_MS = 15 * MINUTE_MS;

/** Syncs at start and on return to the foreground. Offline it does nothing, and tries again then. */
export function useContentSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ['content-sync'],
    queryFn: () =>
      syncContent(services, { onPageStored: () => void reloadContent(queryClient) }).then(
        () => null,
      ),
    staleTime: MIN_SYNC_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}
