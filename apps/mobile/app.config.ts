// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { assertAssetsExist, ASSET_DIRECTORY, findAzanSounds } from './scripts/release-assets';

const APPLICATION_ID = 'app.islamicallone';
const BRAND_COLOR = '#0B6B55';

const isRelease = process.env.APP_VARIANT === 'release';
if (isRelease) assertAssetsExist(ASSET_DIRECTORY);
const azanSounds = findAzanSounds(ASSET_DIRECTORY);

const config: ExpoConfig = {
  name: 'Islamic All One',
  slug: 'islamic-all-one',
  scheme: 'islamicallone',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { hasAzanSound: azanSounds.length > 0 },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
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
    // Notification channels, java.time and PBKDF2 with SHA-256 need Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    'expo-router',
    'expo-font',
    'expo-sqlite',
    'expo-localization',
    'expo-background-task',
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        sounds: ['./assets/alarm_tone.wav', ...azanSounds],
        mode: isRelease ? 'production' : 'development',
      },
    ],
    '@react-native-community/datetimepicker',
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    'expo-image',
    'expo-video',
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos and videos for your posts and your profile.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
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
