import type { PushServices } from '../../../src/services/push';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';

const TOKEN_KEY = 'pushToken';

/**
 * Issues tokens that only the development server's logging channel accepts.
 * Option: `isPushDeletionFailing`. Event: `deletePushToken`.
 */
export function createPushFakes(
  { storage, getOption, recordEvent }: FakeEnvironment,
  { device }: BaseServices,
): PushServices {
  return {
    pushClient: {
      async getToken() {
        const token = storage.getItem(TOKEN_KEY) ?? device.createId();
        storage.setItem(TOKEN_KEY, token);
        return { provider: device.platform === 'android' ? 'fcm' : 'apns', token };
      },
      async deleteToken() {
        if (getOption('isPushDeletionFailing', false))
          throw new Error('simulated deletion failure');
        storage.removeItem(TOKEN_KEY);
        recordEvent('deletePushToken');
      },
      addTokenChangeListener: () => () => undefined,
      addNotificationListener: () => () => undefined,
    },
  };
}
