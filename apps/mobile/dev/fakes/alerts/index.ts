import type { AlertServices, DeliveryStates } from '../../../src/services/alerts';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';
import { createFakeNotificationScheduler } from './notification-scheduler';

const ALLOWED_STATES: Record<'android' | 'ios', DeliveryStates> = {
  android: { exactAlarms: 'allowed', sound: 'allowed', alarmVolume: 'allowed', battery: 'allowed' },
  ios: { sound: 'allowed' },
};

/** Option: `deliveryStates`, the settings that are not allowed. Event: `openDeliverySetting`. */
export function createAlertFakes(environment: FakeEnvironment, base: BaseServices): AlertServices {
  return {
    notificationScheduler: createFakeNotificationScheduler(environment),
    deliverySettings: {
      getStates: async () => ({
        ...ALLOWED_STATES[base.device.platform],
        ...environment.getOption<DeliveryStates>('deliveryStates', {}),
      }),
      openSetting: async (setting) => environment.recordEvent('openDeliverySetting', setting),
    },
  };
}
