import * as Notifications from 'expo-notifications';
import { NOTIFICATION_CHANNELS } from '../../domain/notifications';
import type { Device } from '../../services';
import type { NotificationScheduler } from '../../services/alerts';
import { convertPermissionResponse } from '../core/permission-state';
import { createChannelDefinitions, createChannelInput } from './channels';

/** On iOS a date trigger becomes an interval, which would not follow a change of the clock. */
function createCalendarTrigger(time: Date): Notifications.CalendarTriggerInput {
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    timezone: 'UTC',
    year: time.getUTCFullYear(),
    month: time.getUTCMonth() + 1,
    day: time.getUTCDate(),
    hour: time.getUTCHours(),
    minute: time.getUTCMinutes(),
    second: time.getUTCSeconds(),
  };
}

function createDateTrigger(date: Date, channelId: string): Notifications.DateTriggerInput {
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId };
}

export function createNotificationScheduler(
  platform: Device['platform'],
  hasAzanSound: boolean,
): NotificationScheduler {
  const channels = createChannelDefinitions(hasAzanSound);

  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasAzanSound,
    getPermission: async () => convertPermissionResponse(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      convertPermissionResponse(await Notifications.requestPermissionsAsync()),
    async configureChannels(names) {
      if (platform === 'ios') return;
      for (const channel of NOTIFICATION_CHANNELS) {
        const input = createChannelInput(channels[channel], names[channel]);
        await Notifications.setNotificationChannelAsync(channels[channel].id, input);
      }
    },
    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        title: content.title ?? '',
        time: new Date(String(content.data?.time)),
      }));
    },
    async schedule({ id, time, title, body, channel, route, expiryTime }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          // Android takes the sound from the channel. There, false would also stop the vibration.
          sound: platform === 'android' || channels[channel].sound.ios,
          interruptionLevel: 'timeSensitive',
          // modules/alert-expiry reads `expiryMs`.
          data: {
            route,
            time: time.toISOString(),
            ...(expiryTime && { expiryMs: expiryTime.getTime() }),
          },
        },
        trigger:
          platform === 'ios'
            ? createCalendarTrigger(time)
            : createDateTrigger(time, channels[channel].id),
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    addTapListener(listener) {
      const handleResponse = ({ notification }: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        listener(notification.request.content.data);
      };
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
