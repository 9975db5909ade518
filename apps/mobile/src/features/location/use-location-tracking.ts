import { useCallback, useEffect } from 'react';
import { MINUTE_MS } from '../../domain/time';
import { useForegroundListener, useServices } from '../../services';
import { useStore } from '../../store';
import { refreshGpsLocation } from '../../tasks/refresh-gps-location';

const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

/** Keeps a GPS location current while the app is open. Without a fix, the last location stays. */
export function useLocationTracking(): void {
  const services = useServices();
  const store = useStore();
  const refresh = useCallback(() => {
    refreshGpsLocation({ services, store }).catch((error: unknown) =>
      services.errorReporter.reportError(error),
    );
  }, [services, store]);

  useForegroundListener(refresh);
  useEffect(() => {
    refresh();
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh]);
}
