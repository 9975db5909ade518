import type { ExpoConfig } from 'expo/config';
import type { BuildSettings } from './environment';
import { FONT_PLUGIN_OPTIONS } from './fonts';
import { PERMISSION_TEXTS } from './permission-texts';
import { WIDGET_RESOURCE_NAMES, WIDGET_TEXTS } from './widget-texts';

export const BRAND_COLOR = '#0B6B55';

const WIDGET_NAME = 'PrayerTimes';

/** Several plugins add camera, microphone or background-location permissions unless told not to. */
export function listPlugins({ azanSounds }: BuildSettings): NonNullable<ExpoConfig['plugins']> {
  const texts = PERMISSION_TEXTS.en;
  return [
    [
      'expo-build-properties',
      {
        // Embrace, notification channels, java.time and PBKDF2 with SHA-256 need Android 8.
        android: { minSdkVersion: 26 },
        // Without the scene life cycle, a build from Xcode 27 crashes at launch on iOS 27.
        ios: { enableSceneSupport: true },
      },
    ],
    'expo-router',
    ['expo-font', FONT_PLUGIN_OPTIONS],
    'expo-sqlite',
    'expo-image',
    'expo-video',
    'expo-iap',
    'expo-background-task',
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-sensors', { motionPermission: texts.NSMotionUsageDescription }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: texts.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: texts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        sounds: ['./assets/alarm_tone.wav', ...azanSounds],
      },
    ],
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
      'expo-widgets',
      {
        widgets: [
          {
            name: WIDGET_NAME,
            displayName: WIDGET_TEXTS.en.label,
            description: WIDGET_TEXTS.en.description,
            ios: {
              supportedFamilies: [
                'systemSmall',
                'systemMedium',
                'accessoryRectangular',
                'accessoryInline',
              ],
            },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            name: WIDGET_NAME,
            label: `@string/${WIDGET_RESOURCE_NAMES.label}`,
            description: `@string/${WIDGET_RESOURCE_NAMES.description}`,
            minWidth: '250dp',
            minHeight: '110dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            // Android's minimum. It restarts the chain of alarms if one is lost.
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
  ];
}
