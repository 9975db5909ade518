import { useEffect, useState } from 'react';
import { TEST_NOTIFICATION_ID } from '../../domain/notifications';
import { MINUTE_MS } from '../../domain/time';
import { useNow, useServices } from '../../services';
import type { PendingNotification } from '../../services/alerts';
import { hasSchedulingFailedValue, useValue } from '../../store';
import { listPendingAlerts } from '../../tasks/reschedule-alerts';
import { useRunAction } from '../../ui';
import type { AlertStatus } from './use-alert-status';
import { useReschedule } from './use-reschedule';

/**
 * Returns the notifications that the system holds, soonest first, or null until they are read.
 * It reads them again for each new `status`.
 */
export function useUpcomingAlerts(status: AlertStatus | null): PendingNotification[] | null {
  const { notificationScheduler } = useServices();
  const runAction = useRunAction();
  const reschedule = useReschedule();
  const hasSchedulingFailed = useValue(hasSchedulingFailedValue);
  const now = useNow(MINUTE_MS);
  const [pending, setPending] = useState<PendingNotification[] | null>(null);

  useEffect(() => {
    if (!status) return;
    runAction(async () => {
      const alerts = await listPendingAlerts(notificationScheduler);
      if (alerts.length > 0) return setPending(alerts);
      // A screen that the app launches on renders before the first scheduling run.
      await reschedule();
      setPending(await listPendingAlerts(notificationScheduler));
    });
  }, [status, hasSchedulingFailed, notificationScheduler, reschedule, runAction]);

  if (!pending) return null;
  return pending
    .filter(({ id, time }) => id !== TEST_NOTIFICATION_ID && time > now)
    .sort((first, second) => first.time.getTime() - second.time.getTime());
}
