import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** By default Firebase registers every installation with Google at launch, a guest's too. */
export const withPush: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifest;
  });
