import Constants from 'expo-constants';
import type { AlertServices } from '../../services/alerts';
import type { BaseServices } from '../../services/services';
import { createAndroidDeliverySettings, createIosDeliverySettings } from './delivery-settings';
import { createNotificationScheduler } from './notification-scheduler';

export function createAlertAdapters({ device }: BaseServices): AlertServices {
  const hasAzanSound = Constants.expoConfig?.extra?.hasAzanSound === true;
  return {
    notificationScheduler: createNotificationScheduler(device.platform, hasAzanSound),
    deliverySettings:
      device.platform === 'android'
        ? createAndroidDeliverySettings(device, hasAzanSound)
        : createIosDeliverySettings(device),
  };
}
