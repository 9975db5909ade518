import { DAY_MS, MINUTE_MS } from '../../../src/domain/time';
import type { BaseServices } from '../../../src/services/services';
import type { WellbeingPermission, WellbeingServices } from '../../../src/services/wellbeing';
import type { FakeEnvironment } from '../environment';
import { listDemoApps } from './demo-apps';

const DAILY_FACTORS = [1, 1.3, 0.8, 1.45, 1.1, 0.9, 1.2];

/**
 * Options: `wellbeingPermissions` (the granted ones), `wellbeingLastOffMs`, `hasAdultDomainList`,
 * `extraAppCount`, `wellbeingFails` and `uptime`. Opening a permission's settings grants it.
 */
export function createWellbeingFakes(
  { getOption, setOption, recordEvent }: FakeEnvironment,
  { device, clock }: BaseServices,
): WellbeingServices {
  if (device.platform !== 'android') return { wellbeing: null };
  const apps = listDemoApps(getOption('extraAppCount', 0));
  const listGrantedPermissions = (): WellbeingPermission[] => getOption('wellbeingPermissions', []);
  const throwIfFailing = (): void => {
    if (getOption('wellbeingFails', false)) throw new Error('simulated native failure');
  };

  return {
    wellbeing: {
      async applyPolicy(policy) {
        throwIfFailing();
        recordEvent('wellbeingPolicy', policy);
      },
      async getStatus() {
        throwIfFailing();
        const granted = listGrantedPermissions();
        return {
          permissions: {
            accessibility: granted.includes('accessibility'),
            usage: granted.includes('usage'),
            doNotDisturb: granted.includes('doNotDisturb'),
          },
          lastOffMs: getOption('wellbeingLastOffMs', null),
          hasAdultDomainList: getOption('hasAdultDomainList', true),
        };
      },
      openPermissionSettings: async (permission) =>
        setOption('wellbeingPermissions', [...listGrantedPermissions(), permission]),
      async disableService() {
        setOption(
          'wellbeingPermissions',
          listGrantedPermissions().filter((permission) => permission !== 'accessibility'),
        );
        setOption('wellbeingLastOffMs', clock.getNow().getTime());
      },
      listApps: async () => apps,
      async measureUsage(startMs) {
        const factor = DAILY_FACTORS[Math.floor(startMs / DAY_MS) % DAILY_FACTORS.length] ?? 1;
        return Object.fromEntries(
          apps.map((app) => [app.packageName, app.typicalMinutes * factor * MINUTE_MS]),
        );
      },
      // The real hash is in Kotlin, under test there.
      hashSecret: async (secret, salt) => btoa(`${salt}:${secret}`),
      getUptime: () => getOption('uptime', { bootCount: 1, elapsedMs: clock.getNow().getTime() }),
    },
  };
}
