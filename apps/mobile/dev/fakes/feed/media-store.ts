import { sendUploadRequest } from '../../../src/adapters/feed/upload-request';
import type { MediaStore, StoredMedia } from '../../../src/services/feed';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';
import { capturePoster } from './browser-video';

const FILE_NAMES_KEY = 'mediaStore.fileNames';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps files locally, uncompressed and as data URIs, and uploads them to the real server. */
export function createFakeMediaStore(environment: FakeEnvironment, base: BaseServices): MediaStore {
  const { storage } = environment;
  const listFileNames = (): string[] => JSON.parse(storage.getItem(FILE_NAMES_KEY) ?? '[]');

  async function storeFile(uri: string): Promise<StoredMedia> {
    const fileName = base.device.createId();
    const blob = await readBlob(uri);
    await base.textFileStore.writeText(fileName, await encodeDataUri(blob));
    storage.setItem(FILE_NAMES_KEY, JSON.stringify([...listFileNames(), fileName]));
    return { fileName, byteSize: blob.size };
  }

  async function resolveUri(fileName: string): Promise<string> {
    const uri = await base.textFileStore.readText(fileName);
    if (uri === null) throw new Error(`media store has no file ${fileName}`);
    return uri;
  }

  return {
    resolveUri,
    importImage: storeFile,
    importVideo: async (uri) => ({
      video: await storeFile(uri),
      poster: await storeFile(await capturePoster(uri)),
    }),
    async uploadFile(fileName, { signal, onProgress }) {
      const body = await readBlob(await resolveUri(fileName));
      return sendUploadRequest(base, async (url, headers) => {
        const response = await environment.fetch(url, { method: 'POST', headers, body, signal });
        onProgress(1);
        return { status: response.status, body: await response.text() };
      });
    },
    async deleteFilesExcept(keptFileNames) {
      const deletedNames = listFileNames().filter((name) => !keptFileNames.includes(name));
      storage.setItem(FILE_NAMES_KEY, JSON.stringify(keptFileNames));
      await Promise.all(deletedNames.map((name) => base.textFileStore.deleteFile(name)));
    },
  };
}
