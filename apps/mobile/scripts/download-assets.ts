// Downloads the third-party files that a release bundles. Run it with `npm run assets:download`.
import { downloadAsset } from './download-asset';
import { ASSET_DIRECTORY, RELEASE_ASSETS } from './release-assets';

for (const asset of Object.values(RELEASE_ASSETS)) {
  downloadAsset(asset, ASSET_DIRECTORY).then(
    () => console.log(`Downloaded ${asset.fileName}`),
    (error: unknown) => {
      console.error(`Download of ${asset.fileName} failed:`, error);
      process.exitCode = 1;
    },
  );
}
