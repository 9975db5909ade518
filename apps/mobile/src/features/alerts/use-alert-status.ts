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
  hasReadFailed: boolean;
  refresh(): void;
  /** Shows the system prompt, or the phone's settings once the prompt is no longer available. */
  requestPermission(): void;
  openSetting(setting: DeliverySetting): void;
}

/** Reads the system's settings again whenever the screen or the app returns to the front. */
export function useAlertStatus(): AlertStatusControls {
  const { notificationScheduler, deliverySettings, device, errorReporter } = useServices();
  const runAction = useRunAction();
  const reschedule = useReschedule();
  const [status, setStatus] = useState<AlertStatus | null>(null);
  const [hasReadFailed, setHasReadFailed] = useState(false);

  const refresh = useCallback(() => {
    Promise.all([notificationScheduler.getPermission(), deliverySettings.getStates()]).then(
      ([permission, states]) => {
        setStatus({ permission, ...states });
        setHasReadFailed(false);
      },
      (error: unknown) => {
        errorReporter.reportError(error);
        setHasReadFailed(true);
      },
    );
  }, [notificationScheduler, deliverySettings, errorReporter]);
  useFocusEffect(refresh);
  useForegroundListener(refresh);

  return {
    status,
    hasReadFailed,
    refresh,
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
