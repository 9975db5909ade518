import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { useStore } from '../../store';
import { clearIncompleteSession, clearSession, syncProfile } from '../../tasks/session';
import { useSession } from './use-session';
import { useSessionRevocation } from './use-session-revocation';

/** Keeps the stored session, the profile and the query cache in step with the server. */
export function SessionEffects(): ReactNode {
  const { t, language } = useLocalization();
  const services = useServices();
  const store = useStore();
  const queryClient = useQueryClient();
  const userId = useSession()?.id;
  const previousUserIdRef = useRef(userId);

  const revokeSessions = useSessionRevocation();
  useQuery({
    queryKey: ['profile', userId, language],
    queryFn: () => syncProfile({ services, store }, language),
    enabled: userId !== undefined,
    staleTime: 0,
  });

  useEffect(() => {
    clearIncompleteSession({ services, store })
      .catch(services.errorReporter.reportError)
      .finally(revokeSessions);
  }, [services, store, revokeSessions]);

  useEffect(
    () =>
      services.sessionTokenStore.addRejectionListener(() => {
        services.toaster.showError(t('api.apiErrors.unauthorized'));
        clearSession({ services, store }).catch(services.errorReporter.reportError);
      }),
    [services, store, t],
  );

  useEffect(() => {
    const previousUserId = previousUserIdRef.current;
    previousUserIdRef.current = userId;
    if (previousUserId === userId) return;
    if (previousUserId) revokeSessions();
    // What a guest loaded may stay on screen while it reloads. What an account loaded may not.
    void (previousUserId ? queryClient.resetQueries() : queryClient.invalidateQueries());
  }, [queryClient, userId, revokeSessions]);

  return null;
}
