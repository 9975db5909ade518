import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { BackupFiles, BackupServices } from '../../services/backup';

const backupFiles: BackupFiles = {
  async shareFile(fileName, json) {
    // The receiving app may read the file after the sheet closes, so it stays in the cache.
    const file = new File(Paths.cache, fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pickFile() {
    // Messaging and cloud apps often lose the JSON type, so the picker filters nothing.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};

export function createBackupAdapters(): BackupServices {
  return { backupFiles };
}
