import { assertAssetsExist, ASSET_DIRECTORY, findAzanSounds } from '../scripts/release-assets';

export interface EmbraceSettings {
  androidAppId: string;
  iOSAppId: string;
  apiToken: string;
}

export interface BuildSettings {
  isRelease: boolean;
  azanSounds: string[];
  googleServicesFile: string | undefined;
  embrace: EmbraceSettings | null;
}

function readEmbraceSettings(environment: NodeJS.ProcessEnv): EmbraceSettings | null {
  const {
    EMBRACE_ANDROID_APP_ID: androidAppId,
    EMBRACE_IOS_APP_ID: iOSAppId,
    EMBRACE_API_TOKEN: apiToken,
  } = environment;
  if (androidAppId && iOSAppId && apiToken) return { androidAppId, iOSAppId, apiToken };
  if (androidAppId || iOSAppId || apiToken) {
    throw new Error(
      'set all of EMBRACE_ANDROID_APP_ID, EMBRACE_IOS_APP_ID and EMBRACE_API_TOKEN, or none',
    );
  }
  return null;
}

/** Throws if a release would be built with a plain-text API address or without its assets. */
export function readBuildSettings(environment: NodeJS.ProcessEnv): BuildSettings {
  const isRelease = environment.APP_VARIANT === 'release';
  if (isRelease) {
    const apiUrl = environment.EXPO_PUBLIC_API_URL ?? '';
    if (!/^https:\/\/[^/]/.test(apiUrl))
      throw new Error(`EXPO_PUBLIC_API_URL must be an https address in a release, got "${apiUrl}"`);
    assertAssetsExist(ASSET_DIRECTORY);
  }
  return {
    isRelease,
    azanSounds: findAzanSounds(ASSET_DIRECTORY),
    googleServicesFile: environment.GOOGLE_SERVICES_JSON,
    embrace: readEmbraceSettings(environment),
  };
}
