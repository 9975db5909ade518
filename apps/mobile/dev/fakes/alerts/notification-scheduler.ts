import type { PermissionState } from '../../../src/services';
import type { NotificationRequest, NotificationScheduler } from '../../../src/services/alerts';
import type { FakeEnvironment } from '../environment';

/**
 * Options: `notificationPermission`, `notificationPermissionAnswer`, `hasAzanSound`,
 * `isSchedulingFailing`, and `launchNotificationData` for a tap that launched the app.
 * Event: `scheduleNotification`.
 */
export function createFakeNotificationScheduler({
  getOption,
  setOption,
  recordEvent,
}: FakeEnvironment): NotificationScheduler {
  const requests = new Map<string, NotificationRequest>();
  return {
    hasAzanSound: getOption('hasAzanSound', true),
    getPermission: async () => getOption<PermissionState>('notificationPermission', 'granted'),
    async requestPermission() {
      const answer = getOption<PermissionState>('notificationPermissionAnswer', 'granted');
      setOption('notificationPermission', answer);
      return answer;
    },
    configureChannels: async () => undefined,
    listPending: async () => [...requests.values()],
    async schedule(request) {
      if (getOption('isSchedulingFailing', false)) throw new Error('simulated scheduling failure');
      requests.set(request.id, request);
      recordEvent('scheduleNotification', request);
    },
    cancel: async (id) => void requests.delete(id),
    addTapListener(listener) {
      const data = getOption<unknown>('launchNotificationData', null);
      if (data !== null) {
        setOption('launchNotificationData', null);
        listener(data);
      }
      return () => undefined;
    },
  };
}
