export { AlertDiagnosticsRow } from './alert-diagnostics-row';
export { AlertDiagnosticsScreen } from './alert-diagnostics-screen';
export { ALERT_TYPE_ICONS } from './alert-type-icons';
export { AlertsBanner } from './alerts-banner';
export { NotificationPermissionStep } from './notification-permission-step';
export { PrayerAlertOptions } from './prayer-alert-options';
export { UpcomingAlertsScreen } from './upcoming-alerts-screen';
export { useAlertEffects } from './use-alert-effects';
