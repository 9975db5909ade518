import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.islamicallone';
const BRAND_COLOR = '#0B6B55';

const config: ExpoConfig = {
  name: 'Islamic All One',
  slug: 'islamic-all-one',
  scheme: 'islamicallone',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    // Without it, expo-sensors samples the compass only five times a second on Android 12 and later.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: ['android.permission.ACTIVITY_RECOGNITION'],
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-sqlite',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon-foreground.png',
        imageWidth: 240,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#0B1311' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location sets prayer times, the Qibla and Ramadan timings. The mosque search sends it rounded to about 1 km.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
  ],
};

export default config;
