import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { type PermissionState, useForegroundListener, useServices } from '../../services';
import type { DeliverySetting, DeliveryStates } from '../../services/alerts';
import { useRunAction } from '../../ui';
import { useReschedule } from './use-reschedule';

export interface AlertStatus extends DeliveryStates {
  permission: PermissionState;
}

interface AlertStatusControls {
  /** Null until the first read ends. */
  status: AlertStatus | null;
  /** Shows the system prompt, or the phone's settings once the prompt is no longer available. */
  requestPermission(): void;
  openSetting(setting: DeliverySetting): void;
}

/** Reads the system's settings again whenever the screen or the app returns to the front. */
export function useAlertStatus(): AlertStatusControls {
  const { notificationScheduler, deliverySettings, device } = useServices();
  const runAction = useRunAction();
  const reschedule = useReschedule();
  const [status, setStatus] = useState<AlertStatus | null>(null);

  const refresh = useCallback(
    () =>
      runAction(async () => {
        const permission = await notificationScheduler.getPermission();
        setStatus({ permission, ...(await deliverySettings.getStates()) });
      }),
    [runAction, notificationScheduler, deliverySettings],
  );
  useFocusEffect(refresh);
  useForegroundListener(refresh);

  return {
    status,
    requestPermission: () =>
      runAction(async () => {
        if (status?.permission === 'blocked') return device.openAppSettings();
        await notificationScheduler.requestPermission();
        await reschedule();
        refresh();
      }),
    openSetting: (setting) => runAction(() => deliverySettings.openSetting(setting)),
  };
}
