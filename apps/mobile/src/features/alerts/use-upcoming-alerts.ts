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
 * For each new `status` it reschedules first, because a changed setting can delete alarms.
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
      await reschedule();
      setPending(await listPendingAlerts(notificationScheduler));
    });
  }, [status, hasSchedulingFailed, notificationScheduler, reschedule, runAction]);

  if (!pending) return null;
  return pending
    .filter(({ id, time }) => id !== TEST_NOTIFICATION_ID && time > now)
    .sort((first, second) => first.time.getTime() - second.time.getTime());
}
