import { requireWellbeingModule } from '../../../modules/wellbeing';
import type { BaseServices } from '../../services/services';
import type { WellbeingServices } from '../../services/wellbeing';

export function createWellbeingAdapters({ device }: BaseServices): WellbeingServices {
  if (device.platform !== 'android') return { wellbeing: null };
  const nativeModule = requireWellbeingModule();
  return {
    wellbeing: {
      applyPolicy: (policy) => nativeModule.applyPolicy(JSON.stringify(policy)),
      getStatus: () => nativeModule.getStatus(),
      openPermissionSettings: (permission) => nativeModule.openPermissionSettings(permission),
      disableService: () => nativeModule.disableService(),
      listApps: () => nativeModule.listApps(),
      measureUsage: (startMs, endMs) => nativeModule.measureUsage(startMs, endMs),
      hashSecret: (secret, salt, iterationCount) =>
        nativeModule.hashSecret(secret, salt, iterationCount),
      getUptime: () => nativeModule.getUptime(),
    },
  };
}
