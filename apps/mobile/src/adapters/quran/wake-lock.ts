import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { CoreServices } from '../../services';
import type { WakeLock } from '../../services/quran';

export function createWakeLock({ device, errorReporter }: CoreServices): WakeLock {
  const reportError = (error: unknown): void => errorReporter.reportError(error);
  return {
    acquire() {
      const tag = device.createId();
      activateKeepAwakeAsync(tag).catch(reportError);
      return () => void deactivateKeepAwake(tag).catch(reportError);
    },
  };
}
