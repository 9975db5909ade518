import { useCallback } from 'react';
import { useServices } from '../../services';
import { hasSchedulingFailedValue, useStore } from '../../store';
import { rescheduleAlerts } from '../../tasks/reschedule-alerts';

/** Returns a function that reschedules. It never rejects: `AlertsBanner` shows a failure. */
export function useReschedule(): () => Promise<void> {
  const services = useServices();
  const store = useStore();
  return useCallback(async () => {
    try {
      await rescheduleAlerts({ services, store });
      store.reset(hasSchedulingFailedValue);
    } catch (error) {
      services.errorReporter.reportError(error);
      store.setValue(hasSchedulingFailedValue, true);
    }
  }, [services, store]);
}
