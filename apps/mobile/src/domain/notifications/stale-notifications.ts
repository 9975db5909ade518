import { MAX_DELIVERY_DELAY_MS } from './notification-expiry';

export const TEST_NOTIFICATION_ID = 'test';

/**
 * Returns the ids of the `pending` notifications to cancel: those that `schedule` lacks, except
 * the test alert and those that are due and still awaiting delivery.
 */
export function listStaleNotificationIds(
  pending: { id: string; time: Date }[],
  schedule: { id: string }[],
  now: Date,
): string[] {
  const retainedIds = new Set([TEST_NOTIFICATION_ID, ...schedule.map(({ id }) => id)]);
  const isAwaitingDelivery = (time: Date): boolean =>
    time <= now && now.getTime() - time.getTime() < MAX_DELIVERY_DELAY_MS;
  return pending
    .filter(({ id, time }) => !retainedIds.has(id) && !isAwaitingDelivery(time))
    .map(({ id }) => id);
}
