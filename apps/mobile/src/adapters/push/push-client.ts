import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import type { Device } from '../../services';
import type { PushClient } from '../../services/push';

/** The environment comes from the provisioning profile, which an App Store build lacks. */
async function getApnsProvider(): Promise<'apns' | 'apns_sandbox'> {
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return environment === 'development' ? 'apns_sandbox' : 'apns';
}

export function createPushClient(platform: Device['platform']): PushClient {
  let latestToken: string | null = null;

  return {
    async getToken() {
      const token: string = (await Notifications.getDevicePushTokenAsync()).data;
      latestToken = token;
      return { provider: platform === 'android' ? 'fcm' : await getApnsProvider(), token };
    },
    deleteToken: () => Notifications.unregisterForNotificationsAsync(),
    addTokenChangeListener(listener) {
      const subscription = Notifications.addPushTokenListener(({ data: token }) => {
        // Every getDevicePushTokenAsync call emits the event too, even for an unchanged token.
        if (token === latestToken) return;
        latestToken = token;
        listener();
      });
      return () => subscription.remove();
    },
    addNotificationListener(listener) {
      const handleNotification = ({ request }: Notifications.Notification): void =>
        listener(request.content.data);
      const subscriptions = [
        Notifications.addNotificationReceivedListener(handleNotification),
        Notifications.addNotificationResponseReceivedListener(({ notification }) =>
          handleNotification(notification),
        ),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
