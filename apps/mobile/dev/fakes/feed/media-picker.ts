import { SECOND_MS } from '../../../src/domain/time';
import type { MediaPicker } from '../../../src/services/feed';
import { loadVideo } from './browser-video';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Opens the browser's file chooser. */
export const fakeMediaPicker: MediaPicker = {
  async pickMedia(kind, maxCount) {
    const isVideo = kind === 'video';
    const files = await chooseFiles(isVideo ? 'video/*' : 'image/*', maxCount > 1);
    return Promise.all(
      files.map(async (file) => {
        const uri = URL.createObjectURL(file);
        const durationMs = isVideo ? (await loadVideo(uri)).duration * SECOND_MS : null;
        return { uri, byteSize: file.size, durationMs };
      }),
    );
  },
};
