import { TEST_NOTIFICATION_ID } from '../domain/notifications';
import { SECOND_MS } from '../domain/time';
import type { Localization } from '../i18n';
import type { Services } from '../services';
import { createNotificationRequest } from './notification-request';

/** Time to lock the phone, so that the test takes the same path as a real azan. */
const TEST_DELAY_MS = 10 * SECOND_MS;

export function sendTestAlert(
  { notificationScheduler, clock, device }: Services,
  localization: Localization,
): Promise<void> {
  const time = new Date(clock.getNow().getTime() + TEST_DELAY_MS);
  return notificationScheduler.schedule(
    createNotificationRequest(
      { id: TEST_NOTIFICATION_ID, time, channel: 'azan', subject: { kind: 'test' } },
      localization,
      device.getTimeZone(),
    ),
  );
}
