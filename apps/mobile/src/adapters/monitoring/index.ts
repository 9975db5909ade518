import { initialize, logHandledError } from '@embrace-io/react-native';
import Constants from 'expo-constants';
import { Platform, Settings } from 'react-native';
import { redactError } from '../../domain/monitoring';
import type { ErrorReporter } from '../../services';
import type { MonitoringServices } from '../../services/monitoring';

/** `config/with-embrace.ts` configures the native side, and leaves its start to this adapter. */
export function createMonitoringAdapters(): MonitoringServices & { errorReporter: ErrorReporter } {
  let isEnabled = false;
  let start: Promise<void> | undefined;

  async function startEmbrace(): Promise<void> {
    // Without an iOS app id here, this call cannot start the iOS SDK with its defaults.
    if (!(await initialize())) return;
    const embraceHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => embraceHandler(redactError(error), isFatal));
  }

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    isEnabled = shouldEnable;
    // On iOS the SDK starts before JavaScript, and reads this user default.
    if (Platform.OS === 'ios') Settings.set({ isMonitoringDisabled: !shouldEnable });
    if (shouldEnable) await (start ??= startEmbrace());
  }

  return {
    monitoring: Constants.expoConfig?.extra?.hasMonitoring === true ? { setEnabled } : null,
    errorReporter: {
      reportError(error) {
        console.error(error);
        if (isEnabled) void logHandledError(redactError(error));
      },
    },
  };
}
