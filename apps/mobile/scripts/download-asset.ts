import { createHash } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { cutClip } from './cut-clip';
import type { ReleaseAsset } from './release-assets';

const TIMEOUT_MS = 120_000;
/** Wikimedia refuses requests with a generic user agent. */
const USER_AGENT = 'IslamicAllOne-asset-download/1.0';

/** An interrupted write leaves no file that a build would accept. */
async function writeFileAtomically(filePath: string, content: Buffer): Promise<void> {
  await writeFile(`${filePath}.partial`, content);
  await rename(`${filePath}.partial`, filePath);
}

/** Writes `asset` and its clip into `outputDirectory`, or nothing if its checksum differs. */
export async function downloadAsset(asset: ReleaseAsset, outputDirectory: string): Promise<void> {
  const response = await fetch(asset.url, {
    headers: { 'User-Agent': USER_AGENT },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`GET ${asset.url} returned status ${response.status}`);

  const content = Buffer.from(await response.arrayBuffer());
  const sha256 = createHash('sha256').update(content).digest('hex');
  if (sha256 !== asset.sha256) {
    throw new Error(`SHA-256 of ${asset.url} must be ${asset.sha256}, got ${sha256}`);
  }

  await mkdir(outputDirectory, { recursive: true });
  await writeFileAtomically(path.join(outputDirectory, asset.fileName), content);
  if (asset.clip) {
    const clip = await cutClip(content, asset.clip.durationSeconds);
    await writeFileAtomically(path.join(outputDirectory, asset.clip.fileName), clip);
  }
}
