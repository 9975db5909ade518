import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { listAssetPaths, RELEASE_ASSETS } from '../scripts/release-assets';
import { LANGUAGES } from '../src/domain/language';
import { getFontStyle, SCRIPTURE_FONT_FAMILY } from '../src/ui/theme/typography';

const APP_DIRECTORY = path.dirname(__dirname);
const PREBUILD_TIMEOUT_MS = 300_000;
const RELEASE_ENVIRONMENT = {
  ...process.env,
  APP_VARIANT: 'release',
  EXPO_PUBLIC_API_URL: 'https://api.example.test',
  EMBRACE_ANDROID_APP_ID: 'aaaaa',
  EMBRACE_IOS_APP_ID: 'iiiii',
  EMBRACE_API_TOKEN: '0'.repeat(32),
};

let projectDirectory;

const runCommand = (...args) =>
  execFileSync('npx', args, {
    cwd: projectDirectory,
    env: RELEASE_ENVIRONMENT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
const readOutput = (filePath) => readFileSync(path.resolve(projectDirectory, filePath), 'utf8');
const readPlist = (fileName) => plist.parse(readOutput(`ios/IslamicAllOne/${fileName}`));

// A copy inside the repository resolves its packages, and leaves a developer's android/ and ios/ alone.
beforeAll(() => {
  const dataDirectory = path.join(APP_DIRECTORY, '../../.data');
  mkdirSync(dataDirectory, { recursive: true });
  projectDirectory = mkdtempSync(path.join(dataDirectory, 'prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'config', 'modules', 'scripts']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(APP_DIRECTORY, '../../node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );

  const assetDirectory = path.join(projectDirectory, 'assets/downloaded');
  mkdirSync(assetDirectory, { recursive: true });
  for (const filePath of Object.values(RELEASE_ASSETS).flatMap((asset) =>
    listAssetPaths(asset, assetDirectory),
  ))
    writeFileSync(filePath, 'placeholder');
  runCommand('expo', 'prebuild', '--no-install');
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function listLibraryManifests() {
  const queryAutolinking = (command) =>
    JSON.parse(runCommand('expo-modules-autolinking', command, '--platform', 'android', '--json'));
  const sourceDirectories = [
    ...queryAutolinking('resolve').modules.flatMap((module) =>
      module.projects.map((project) => project.sourceDir),
    ),
    ...Object.values(queryAutolinking('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  return sourceDirectories
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

describe('the Android project', () => {
  test('requests exactly the expected permissions, with those of its modules', () => {
    const tags = ['android/app/src/main/AndroidManifest.xml', ...listLibraryManifests()].flatMap(
      (manifestPath) =>
        readOutput(manifestPath)
          .replace(/<!--.*?-->/gs, '')
          .match(/<uses-permission\s[^>]*>/g) ?? [],
    );
    const getName = (tag) => /android:name="(?:android\.permission\.)?(.+?)"/.exec(tag)[1];
    const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);

    expect(
      [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort(),
    ).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_NOTIFICATION_POLICY',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'PACKAGE_USAGE_STATS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test.each(['azan.ogg', 'alarm_tone.wav'])('has the sound %s', (fileName) => {
    expect(existsSync(path.join(projectDirectory, 'android/app/src/main/res/raw', fileName))).toBe(
      true,
    );
  });

  test('backs up the store only', () => {
    expect(readOutput('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
    expect(
      readOutput('android/app/src/main/res/xml/data_extraction_rules.xml').match(/path=".*?"/g),
    ).toEqual(['path="SQLite/"', 'path="SQLite/"']);
  });

  test('keeps Firebase from registering the phone at launch', () => {
    expect(readOutput('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:name="firebase_messaging_auto_init_enabled" android:value="false"',
    );
  });

  test('has the widget provider that the widget alarm addresses', () => {
    expect(readOutput('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:name=".widget.PrayerTimes"',
    );
  });

  test('names the widget through a string resource', () => {
    expect(readOutput('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:label="@string/widget_label"',
    );
  });

  test.each([
    ['values', 'Prayer times'],
    ['values-b+tr', 'Namaz vakitleri'],
  ])('has the name of the widget in %s', (directory, expectedLabel) => {
    expect(readOutput(`android/app/src/main/res/${directory}/strings.xml`)).toMatch(
      new RegExp(`name="widget_label">"?${expectedLabel}`),
    );
  });

  test('leaves the start of Embrace to JavaScript', () => {
    expect(
      readOutput('android/app/src/main/java/app/islamicallone/MainApplication.kt'),
    ).not.toContain('Embrace.start');
  });

  test('tells Embrace to record no URL', () => {
    expect(
      JSON.parse(readOutput('android/app/src/main/embrace-config.json')).sdk_config.networking,
    ).toEqual({ disabled_url_patterns: ['.*'] });
  });
});

describe('the iOS project', () => {
  test('has exactly the expected entitlements', () => {
    expect({ ...readPlist('IslamicAllOne.entitlements') }).toEqual({
      'aps-environment': 'production',
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': ['group.app.islamicallone'],
    });
  });

  test('explains exactly the expected permissions', () => {
    const keys = Object.keys(readPlist('Info.plist')).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(keys.sort()).toEqual([
      // The development client's, which its build phase removes from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(['en', 'bn', 'ar', 'tr'])('has the permission texts in %s', (language) => {
    expect(
      readOutput(`ios/IslamicAllOne/Supporting/${language}.lproj/InfoPlist.strings`),
    ).toContain('NSLocationWhenInUseUsageDescription');
  });

  test.each(['azan_clip.wav', 'alarm_tone.wav'])('bundles the sound %s', (fileName) => {
    expect(readOutput('ios/IslamicAllOne.xcodeproj/project.pbxproj')).toContain(
      `${fileName} in Resources`,
    );
  });

  test('translates the name of the widget', () => {
    const { strings } = JSON.parse(readOutput('ios/ExpoWidgetsTarget/Localizable.xcstrings'));

    expect(strings['Prayer times'].localizations.tr.stringUnit.value).toBe('Namaz vakitleri');
  });

  test('bundles the translations in the widget target', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);

    const { files } = project.pbxResourcesBuildPhaseObj(project.findTargetKey('ExpoWidgetsTarget'));

    expect(files.map(({ comment }) => comment)).toEqual(['Localizable.xcstrings in Resources']);
  });

  test('declares no tracking in its privacy manifest', () => {
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
  });

  test('adopts the scene life cycle', () => {
    expect(readPlist('Info.plist').UIApplicationSceneManifest).toBeDefined();
    expect(readOutput('ios/IslamicAllOne/AppDelegate.swift')).toContain(
      'ExpoReactNativeFactoryProvider',
    );
  });

  test('keeps downloads out of the backup', () => {
    expect(readOutput('ios/IslamicAllOne/AppDelegate.swift')).toContain(
      'isExcludedFromBackup = true',
    );
  });

  test('runs the symbol upload script of Embrace from the hoisted package', () => {
    const projectText = readOutput('ios/IslamicAllOne.xcodeproj/project.pbxproj');
    const scriptPaths = [...projectText.matchAll(/\$\{SRCROOT\}\/([^"\\]*\/run\.sh)/g)].map(
      ([, relativePath]) => path.join(projectDirectory, 'ios', relativePath),
    );

    expect(scriptPaths).toEqual([require.resolve('@embrace-io/react-native/ios/scripts/run.sh')]);
  });

  test('starts Embrace without capture services', () => {
    expect(readOutput('ios/IslamicAllOne/EmbraceInitializer.swift')).toContain(
      'captureServices: []',
    );
  });
});

describe('each font family that the app uses', () => {
  const textFamilies = LANGUAGES.flatMap((language) =>
    ['regular', 'medium', 'semibold'].map(
      (weight) => getFontStyle(language, 'body', weight).fontFamily,
    ),
  );
  const families = [...new Set([...textFamilies, SCRIPTURE_FONT_FAMILY])].sort();

  test('is registered on Android', () => {
    const calls = readOutput(
      'android/app/src/main/java/app/islamicallone/MainApplication.kt',
    ).matchAll(/addCustomFont\(this, "(.+?)"/g);

    expect([...calls].map(([, family]) => family).sort()).toEqual(families);
  });

  test('has a file on iOS', () => {
    const fileFamilies = readPlist('Info.plist').UIAppFonts.map((fileName) =>
      fileName.replace(/_\d+(\w+)\.ttf$/, '-$1'),
    );

    expect(fileFamilies.sort()).toEqual(families);
  });
});
