import {
  getExpiryTime,
  NOTIFICATION_ROUTES,
  type PlannedNotification,
} from '../domain/notifications';
import { getPrayerName } from '../domain/prayer';
import { MINUTE_MS } from '../domain/time';
import type { Localization } from '../i18n';
import type { NotificationRequest } from '../services/alerts';

function formatContent(
  { subject, time: alertTime }: PlannedNotification,
  { t, formatTime, formatDuration }: Localization,
  tz: string,
): { title: string; body: string } {
  const formatEvent = (eventTime: Date): { time: string; duration: string } => ({
    time: formatTime(eventTime, tz),
    duration: formatDuration((eventTime.getTime() - alertTime.getTime()) / MINUTE_MS),
  });

  switch (subject.kind) {
    case 'prayer':
    case 'preAlert': {
      const prayer = t(`prayer.names.${getPrayerName(subject.prayer, subject.date)}`);
      const values = { prayer, ...formatEvent(subject.eventTime) };
      return {
        title: t(`alerts.notifications.${subject.kind}.title`, values),
        body: t(`alerts.notifications.${subject.kind}.body`, values),
      };
    }
    case 'sehriWake':
    case 'sehriEnd':
    case 'iftar': {
      const values = formatEvent(subject.eventTime);
      const body = t(`alerts.notifications.${subject.kind}.body`, values);
      return {
        title: t(`alerts.notifications.${subject.kind}.title`, values),
        body: subject.isMoonDependent ? `${body} ${t('alerts.notifications.moonDependent')}` : body,
      };
    }
    case 'durood':
    case 'custom':
      return {
        title: subject.label || t('alerts.notifications.durood.title'),
        body: t(`alerts.notifications.${subject.kind}.body`),
      };
    default:
      return {
        title: t(`alerts.notifications.${subject.kind}.title`),
        body: t(`alerts.notifications.${subject.kind}.body`),
      };
  }
}

/** Adds the text, the route and the expiry to `notification`. Times in the text are written in `tz`. */
export function createNotificationRequest(
  notification: PlannedNotification,
  localization: Localization,
  tz: string,
): NotificationRequest {
  const { id, time, channel, subject } = notification;
  return {
    id,
    time,
    channel,
    route: NOTIFICATION_ROUTES[subject.kind],
    expiryTime: getExpiryTime(notification),
    ...formatContent(notification, localization, tz),
  };
}
