import { Directory, File, Paths } from 'expo-file-system';
import {
  formatRecordingFileName,
  parseRecordingAyah,
  type Recording,
  type StoredSurah,
} from '../../domain/recitation';
import type { RecordingStore } from '../../services/quran';
import { DOWNLOADS_DIRECTORY } from '../core/text-file-store';

function getReciterDirectory(reciterId: string): Directory {
  return new Directory(DOWNLOADS_DIRECTORY, 'recitation', reciterId);
}

function getSurahDirectory(reciterId: string, surah: number): Directory {
  return new Directory(getReciterDirectory(reciterId), String(surah));
}

function getFile({ reciterId, surah, ayah }: Recording): File {
  return new File(getSurahDirectory(reciterId, surah), formatRecordingFileName(surah, ayah));
}

function readStoredSurah(directory: Directory): StoredSurah {
  // `list()` would create a native object for each file, and a reciter has over 6,000.
  const { files = [], size = 0 } = directory.info();
  return {
    surah: Number(directory.name),
    ayahs: files.flatMap((fileName) => parseRecordingAyah(fileName) ?? []),
    sizeBytes: size,
  };
}

export const recordingStore: RecordingStore = {
  async listSurahs(reciterId) {
    const directory = getReciterDirectory(reciterId);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof Directory).map(readStoredSurah);
  },
  async findFileUri(recording) {
    const file = getFile(recording);
    return file.exists ? file.uri : null;
  },
  async downloadFile(recording, { uri, headers }, signal) {
    // Android streams into the destination, and leaves a partial file there after a failure.
    const partialFile = new File(Paths.cache, 'recording.partial');
    await File.downloadFileAsync(uri, partialFile, { headers, signal, idempotent: true });
    const file = getFile(recording);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await partialFile.move(file, { overwrite: true });
    return file.size;
  },
  async deleteSurah(reciterId, surah) {
    const directory = getSurahDirectory(reciterId, surah);
    if (directory.exists) directory.delete();
  },
  getFreeBytes: () => Paths.availableDiskSpace,
};
