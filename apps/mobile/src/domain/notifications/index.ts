export { preAlertMinutesSchema, ramadanAlertsSchema } from './alert-settings';
export { getExpiryTime } from './notification-expiry';
export { NOTIFICATION_ROUTES, parseNotificationRoute } from './notification-route';
export { buildNotificationSchedule, type ScheduleInput } from './notification-schedule';
export {
  NOTIFICATION_CHANNELS,
  type NotificationChannel,
  type PlannedNotification,
} from './planned-notification';
export { listStaleNotificationIds, TEST_NOTIFICATION_ID } from './stale-notifications';
