import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoThumbnail, Image, Video } from 'react-native-compressor';
import type { MediaStore, StoredMedia, TransferOptions } from '../../services/feed';
import type { BaseServices } from '../../services/services';
import { sendUploadRequest } from './upload-request';

/** The server keeps no more than this, in pixels. */
const MAX_IMAGE_SIDE = 2048;
const MAX_VIDEO_SIDE = 1280;
const IMAGE_QUALITY = 0.85;

// The system may empty the cache directory, where the picker and the compressor write.
const DRAFTS_DIRECTORY = new Directory(Paths.document, 'drafts');

/** The compressor returns some paths without a scheme. */
function convertToFileUri(path: string): string {
  return path.startsWith('/') ? `file://${path}` : path;
}

async function compressImage(uri: string): Promise<string> {
  // The compressor returns its input if that is smaller, so HEIC is converted to JPEG first.
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 1 });
  image.release();
  return Image.compress(jpeg.uri, {
    compressionMethod: 'manual',
    maxWidth: MAX_IMAGE_SIDE,
    maxHeight: MAX_IMAGE_SIDE,
    quality: IMAGE_QUALITY,
  });
}

function compressVideo(uri: string, { signal, onProgress }: TransferOptions): Promise<string> {
  const getCancellationId = (id: string): void =>
    signal.addEventListener('abort', () => Video.cancelCompression(id));
  return Video.compress(uri, { maxSize: MAX_VIDEO_SIDE, getCancellationId }, onProgress);
}

export function createMediaStore(services: BaseServices): MediaStore {
  async function storeFile(path: string, extension: string): Promise<StoredMedia> {
    const fileName = `${services.device.createId()}.${extension}`;
    const storedFile = new File(DRAFTS_DIRECTORY, fileName);
    DRAFTS_DIRECTORY.create({ idempotent: true });
    await new File(convertToFileUri(path)).copy(storedFile);
    return { fileName, byteSize: storedFile.size };
  }

  return {
    importImage: async (uri) => storeFile(await compressImage(uri), 'jpg'),
    async importVideo(uri, options) {
      const videoPath = await compressVideo(uri, options);
      const poster = await createVideoThumbnail(convertToFileUri(videoPath));
      return {
        video: await storeFile(videoPath, 'mp4'),
        poster: await storeFile(poster.path, 'jpg'),
      };
    },
    // iOS moves the app's container on an update, so only the name of a file is stored.
    resolveUri: async (fileName) => new File(DRAFTS_DIRECTORY, fileName).uri,
    uploadFile: (fileName, { signal, onProgress }) =>
      // Unlike fetch, this streams the file from disk and reports progress.
      sendUploadRequest(services, (url, headers) =>
        new File(DRAFTS_DIRECTORY, fileName).upload(url, {
          httpMethod: 'POST',
          sessionType: 'foreground',
          headers,
          signal,
          onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
        }),
      ),
    async deleteFilesExcept(keptFileNames) {
      if (!DRAFTS_DIRECTORY.exists) return;
      for (const file of DRAFTS_DIRECTORY.list()) {
        if (!keptFileNames.includes(file.name)) file.delete();
      }
    },
  };
}
