import { useCallback } from 'react';
import { useShowError } from './use-show-error';

/** Like `useRunAction`, for an action that calls the server: the toast says why it failed. */
export function useRunRequest(): (action: () => Promise<unknown>) => void {
  const showError = useShowError();
  return useCallback((action) => void action().catch(showError), [showError]);
}
