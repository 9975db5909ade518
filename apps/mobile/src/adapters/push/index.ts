import Constants from 'expo-constants';
import type { PushServices } from '../../services/push';
import type { BaseServices } from '../../services/services';
import { createPushClient } from './push-client';

export function createPushAdapters({ device }: BaseServices): PushServices {
  const isAvailable =
    device.platform === 'ios' || Constants.expoConfig?.extra?.hasGoogleServices === true;
  return { pushClient: isAvailable ? createPushClient(device.platform) : null };
}
