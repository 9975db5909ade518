import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** expo-widgets' plugin always writes "development". Applied before the plugins, this mod runs after them. */
export const withPushEnvironment: ConfigPlugin<{ isRelease: boolean }> = (config, { isRelease }) =>
  withEntitlementsPlist(config, (entitlements) => {
    entitlements.modResults['aps-environment'] = isRelease ? 'production' : 'development';
    return entitlements;
  });
