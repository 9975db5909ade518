import { hasErrorCode } from '@islamic-all-one/api-client';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { showFailure } from '../ui/notify';
import { describeError } from './describe-error';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: { showsErrorInline?: boolean; showsConflictInline?: boolean };
  }
}

export const OPERATOR_QUERY_KEY = ['operator'];

export function isSessionError(error: unknown): boolean {
  return hasErrorCode(error, 'unauthorized', 'forbidden', 'account_suspended');
}

export const queryClient: QueryClient = new QueryClient({
  // A request that fails shows its error at once, in place of waiting for the network.
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError(error) {
      if (isSessionError(error)) queryClient.setQueryData(OPERATOR_QUERY_KEY, null);
    },
  }),
  mutationCache: new MutationCache({
    async onError(error, _variables, _context, mutation) {
      const { showsErrorInline, showsConflictInline } = mutation.meta ?? {};
      const isConflict = hasErrorCode(error, 'version_conflict');
      if (!showsErrorInline && !(isConflict && showsConflictInline))
        showFailure(describeError(error));
      // The mutation stays pending until the other version is loaded, because its form then offers it.
      if (isConflict) await queryClient.invalidateQueries();
    },
    // Any change can affect a list, a count and the audit log, and a conflict means that the cache is stale.
    onSettled: () => void queryClient.invalidateQueries(),
  }),
});
