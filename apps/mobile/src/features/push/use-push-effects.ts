import { hasErrorCode, OFFLINE_CODE, TIMEOUT_CODE } from '@islamic-all-one/api-client';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { parseNotificationRoute } from '../../domain/notifications';
import { useForegroundListener, useServices } from '../../services';
import { useStore } from '../../store';
import { syncPushToken } from '../../tasks/sync-push-token';
import { useSession } from '../account';
import { invalidatePostThread } from '../feed';
import { invalidateShop } from '../shop';

/** The order or post can be cached or on screen already, without the change that was announced. */
function invalidateSubject(queryClient: QueryClient, data: unknown): void {
  const [, collection, id] = parseNotificationRoute(data)?.split('/') ?? [];
  if (collection === 'orders') void invalidateShop(queryClient);
  if (collection === 'posts' && id) invalidatePostThread(queryClient, id);
}

/** Keeps the push token in step with the session, and reloads what a push announces. Call it once. */
export function usePushEffects(): void {
  const services = useServices();
  const store = useStore();
  const queryClient = useQueryClient();
  const userId = useSession()?.id;

  const syncToken = useCallback(() => {
    syncPushToken({ services, store }).catch((error: unknown) => {
      if (!hasErrorCode(error, OFFLINE_CODE, TIMEOUT_CODE))
        services.errorReporter.reportError(error);
    });
  }, [services, store]);

  useEffect(syncToken, [syncToken, userId]);
  // This retries a failed run, and also follows the system's permission prompt.
  useForegroundListener(syncToken);
  useEffect(() => services.pushClient?.addTokenChangeListener(syncToken), [services, syncToken]);
  useEffect(
    () =>
      services.pushClient?.addNotificationListener((data) => invalidateSubject(queryClient, data)),
    [services, queryClient],
  );
}
