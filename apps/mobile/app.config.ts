// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { readBuildSettings } from './config/environment';
import { PERMISSION_TEXTS } from './config/permission-texts';
import { BRAND_COLOR, listPlugins } from './config/plugins';
import { PRIVACY_MANIFEST } from './config/privacy-manifest';
import { WIDGET_RESOURCE_NAMES, WIDGET_TEXTS } from './config/widget-texts';
import { withBackupRules } from './config/with-backup-rules';
import { withEmbrace } from './config/with-embrace';
import { withPush } from './config/with-push';
import { withPushEnvironment } from './config/with-push-environment';
import { withWidgetTexts } from './config/with-widget-texts';
import type { Language } from './src/domain/language';

const APPLICATION_ID = 'app.islamicallone';

/** Libraries declare these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

const settings = readBuildSettings(process.env);

const appConfig: ExpoConfig = {
  name: 'Islamic All One',
  slug: 'islamic-all-one',
  scheme: 'islamicallone',
  version: '1.1.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: {
    hasAzanSound: settings.azanSounds.length > 0,
    hasGoogleServices: Boolean(settings.googleServicesFile),
    hasMonitoring: settings.embrace !== null,
  },
  locales: Object.fromEntries(
    Object.entries(WIDGET_TEXTS).map(([language, { label, description }]) => [
      language,
      {
        ios: PERMISSION_TEXTS[language as Language],
        android: {
          [WIDGET_RESOURCE_NAMES.label]: label,
          [WIDGET_RESOURCE_NAMES.description]: description,
        },
      },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: settings.googleServicesFile,
    // Without it, expo-sensors samples the compass only five times a second on Android 12 and later.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: listPlugins(settings),
};

export default function createConfig(context: ConfigContext): ExpoConfig {
  const config = withPushEnvironment(
    withWidgetTexts(withPush(withBackupRules({ ...context.config, ...appConfig }))),
    settings,
  );
  return settings.embrace ? withEmbrace(config, settings.embrace) : config;
}
