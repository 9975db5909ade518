import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

// An include rule leaves everything else out: tokens, the PIN, downloads and caches.
const INCLUDE_STORE = '<include domain="file" path="SQLite/" />';
const ANDROID_RULES = {
  backup_rules: `<full-backup-content>${INCLUDE_STORE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${INCLUDE_STORE}</cloud-backup><device-transfer>${INCLUDE_STORE}</device-transfer></data-extraction-rules>`,
};

// iOS backs up all of Documents unless a directory opts out. Secrets are "this device only".
const EXCLUDE_DOWNLOADS_SWIFT = `    var downloadsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0].appendingPathComponent("downloads")
    var downloadsValues = URLResourceValues()
    downloadsValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: downloadsURL, withIntermediateDirectories: true)
    try? downloadsURL.setResourceValues(downloadsValues)`;

const withAndroidRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (project) => {
      const directory = path.join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(directory, { recursive: true });
      for (const [name, xml] of Object.entries(ANDROID_RULES))
        writeFileSync(path.join(directory, `${name}.xml`), xml);
      return project;
    },
  ]);

const withAndroidRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return manifest;
  });

const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegate) => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegate.modResults.contents,
      newSrc: EXCLUDE_DOWNLOADS_SWIFT,
      tag: 'backup-rules',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegate;
  });

/** The phone's own backup takes the store, and neither secrets nor downloads. */
export const withBackupRules: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidRuleFiles, withAndroidRuleReferences, withIosExclusion]);
