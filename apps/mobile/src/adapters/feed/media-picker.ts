import { File } from 'expo-file-system';
import { type ImagePickerOptions, launchImageLibraryAsync } from 'expo-image-picker';
import type { MediaKind, MediaPicker } from '../../services/feed';

const PICKER_OPTIONS: Record<MediaKind, ImagePickerOptions> = {
  image: { mediaTypes: 'images', allowsMultipleSelection: true, orderedSelection: true },
  video: { mediaTypes: 'videos' },
  avatar: { mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] },
};

export const mediaPicker: MediaPicker = {
  async pickMedia(kind, maxCount) {
    const { assets } = await launchImageLibraryAsync({
      ...PICKER_OPTIONS[kind],
      selectionLimit: maxCount,
    });
    return (assets ?? []).map(({ uri, duration }) => ({
      uri,
      byteSize: new File(uri).size,
      durationMs: duration ?? null,
    }));
  },
};
