import * as Notifications from 'expo-notifications';
import { requireAlarmPermissionModule } from '../../../modules/alarm-permission';
import type { Device } from '../../services';
import type { DeliverySetting, DeliverySettings, DeliveryState } from '../../services/alerts';
import { createChannelDefinitions } from './channels';

function convertToState(isBlocked: boolean): DeliveryState {
  return isBlocked ? 'blocked' : 'allowed';
}

function isChannelMuted({ importance, sound }: Notifications.NotificationChannel): boolean {
  return importance < Notifications.AndroidImportance.DEFAULT || sound === null;
}

export function createAndroidDeliverySettings(
  device: Device,
  hasAzanSound: boolean,
): DeliverySettings {
  const alarmPermission = requireAlarmPermissionModule();
  const azanChannelId = createChannelDefinitions(hasAzanSound).azan.id;
  const openers: Record<DeliverySetting, () => Promise<void>> = {
    exactAlarms: () => alarmPermission.openExactAlarmSettings(),
    sound: () => alarmPermission.openChannelSettings(azanChannelId),
    alarmVolume: () => alarmPermission.openSoundSettings(),
    battery: () => device.openAppSettings(),
  };

  function getBatteryState(): DeliveryState {
    if (alarmPermission.isBackgroundRestricted()) return 'blocked';
    return alarmPermission.isIgnoringBatteryOptimizations() ? 'allowed' : 'limited';
  }

  return {
    async getStates() {
      const azanChannel = await Notifications.getNotificationChannelAsync(azanChannelId);
      return {
        exactAlarms: convertToState(!alarmPermission.canScheduleExactAlarms()),
        sound: convertToState(azanChannel !== null && isChannelMuted(azanChannel)),
        alarmVolume: convertToState(alarmPermission.isAlarmVolumeMuted()),
        battery: getBatteryState(),
      };
    },
    openSetting: (setting) => openers[setting](),
  };
}

export function createIosDeliverySettings(device: Device): DeliverySettings {
  return {
    async getStates() {
      const { ios } = await Notifications.getPermissionsAsync();
      return { sound: convertToState(ios?.allowsSound === false) };
    },
    openSetting: () => device.openAppSettings(),
  };
}
