import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useServices } from '../../services';
import { ErrorState } from '../../ui';

export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { errorReporter } = useServices();
  useEffect(() => errorReporter.reportError(error), [errorReporter, error]);
  return <ErrorState onRetry={() => void retry()} />;
}
