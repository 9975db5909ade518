import { ApiError } from '@islamic-all-one/api-client';
import { useCallback } from 'react';
import { useServices } from '../../services';
import { useDescribeError } from './use-describe-error';

/** Returns a function that shows a failed request in a toast. It suits a mutation's `onError`. */
export function useShowError(): (error: unknown) => void {
  const { toaster, errorReporter } = useServices();
  const describeError = useDescribeError();
  return useCallback(
    (error) => {
      if (!(error instanceof ApiError)) errorReporter.reportError(error);
      toaster.showError(describeError(error));
    },
    [toaster, errorReporter, describeError],
  );
}
