import { Directory, File, Paths } from 'expo-file-system';
import type { TextFileStore } from '../../services';

/** Holds everything that can be downloaded again, so that the OS backup can leave it out. */
export const DOWNLOADS_DIRECTORY = new Directory(Paths.document, 'downloads');

export const textFileStore: TextFileStore = {
  async readText(fileName) {
    const file = new File(DOWNLOADS_DIRECTORY, fileName);
    return file.exists ? file.text() : null;
  },
  async writeText(fileName, text) {
    DOWNLOADS_DIRECTORY.create({ idempotent: true });
    const partialFile = new File(DOWNLOADS_DIRECTORY, `${fileName}.partial`);
    partialFile.write(text);
    await partialFile.move(new File(DOWNLOADS_DIRECTORY, fileName), { overwrite: true });
  },
  async deleteFile(fileName) {
    const file = new File(DOWNLOADS_DIRECTORY, fileName);
    if (file.exists) file.delete();
  },
};
