export * from './alert-settings';
export * from './notification-expiry';
export * from './notification-route';
export * from './notification-schedule';
export * from './planned-notification';
export * from './stale-notifications';
