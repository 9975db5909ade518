import { ApiError } from '@islamic-all-one/api-client';
import { useMutation } from '@tanstack/react-query';
import { SECOND_MS } from '../../domain/time';
import { useServices } from '../../services';
import { revokeQueuedSessions } from '../../tasks/session-revocation';

const RETRY_DELAY_MS = 10 * SECOND_MS;

/**
 * Returns a function that tells the server of each queued sign-out, and retries until the server
 * answers. react-query pauses the retries while the app is in the background.
 */
export function useSessionRevocation(): () => void {
  const services = useServices();
  const { mutate } = useMutation({
    mutationFn: () => revokeQueuedSessions(services),
    retry: (_, error) => error instanceof ApiError,
    retryDelay: RETRY_DELAY_MS,
    onError: (error) => services.errorReporter.reportError(error),
  });
  return mutate;
}
