import { ApiError } from '@islamic-all-one/api-client';
import { focusManager, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { SECOND_MS } from '../../domain/time';
import { type ErrorReporter, useServices } from '../../services';

const STALE_TIME_MS = 30 * SECOND_MS;

function createQueryClient(errorReporter: ErrorReporter): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (!(error instanceof ApiError)) errorReporter.reportError(error);
      },
    }),
    // A request fails once and its screen offers a retry. It never waits for the network.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Provides react-query, which reloads stale data when the app returns to the foreground. */
export function ApiProvider({ children }: { children: ReactNode }): ReactNode {
  const { device, errorReporter } = useServices();
  const [queryClient] = useState(() => createQueryClient(errorReporter));
  useEffect(
    () => device.addAppStateListener((state) => focusManager.setFocused(state === 'foreground')),
    [device],
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
