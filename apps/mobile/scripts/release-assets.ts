import { existsSync } from 'node:fs';
import path from 'node:path';

/** Git ignores it: the repository holds no third-party content. */
export const ASSET_DIRECTORY = path.join(__dirname, '../assets/downloaded');

export interface ReleaseAsset {
  url: string;
  sha256: string;
  fileName: string;
  /** A WAV file to cut from the start of an Ogg Vorbis asset. */
  clip?: { fileName: string; durationSeconds: number };
}

export const RELEASE_ASSETS = {
  // By Adam-synagda, CC0.
  azan: {
    url: 'https://upload.wikimedia.org/wikipedia/commons/b/b0/Beautiful_adhan.ogg',
    sha256: '35fe06b08fe80505c550c33fed8a783fa9901ddc81ac884958b4be048f5b2a79',
    fileName: 'azan.ogg',
    // iOS plays PCM shorter than 30 s. The first phrase ends in silence at 17 s.
    clip: { fileName: 'azan_clip.wav', durationSeconds: 17 },
  },
  // Sinfonietta/hostfiles, MIT, in hosts format.
  adultDomains: {
    url: 'https://raw.githubusercontent.com/Sinfonietta/hostfiles/ebc26a55c012af6ffc6978374de4f633043304c7/pornography-hosts',
    sha256: 'd017cacf564e80382c5bc659b7998f4bc07c32bfa0d0a1d084f99292529203a4',
    fileName: 'adult-domains.txt',
  },
} satisfies Record<string, ReleaseAsset>;

export function listAssetPaths({ fileName, clip }: ReleaseAsset, directory: string): string[] {
  return [fileName, ...(clip ? [clip.fileName] : [])].map((name) => path.join(directory, name));
}

export function assertAssetsExist(directory: string): void {
  const missingPaths = Object.values(RELEASE_ASSETS)
    .flatMap((asset) => listAssetPaths(asset, directory))
    .filter((filePath) => !existsSync(filePath));
  if (missingPaths.length > 0) {
    throw new Error(
      `APP_VARIANT=release requires ${missingPaths.join(', ')}. Run "npm run assets:download".`,
    );
  }
}

/** Returns the paths of the azan's sound files, or none unless all of them exist. */
export function findAzanSounds(directory: string): string[] {
  const soundPaths = listAssetPaths(RELEASE_ASSETS.azan, directory);
  return soundPaths.every((soundPath) => existsSync(soundPath)) ? soundPaths : [];
}
