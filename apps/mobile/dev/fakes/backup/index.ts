import type { BackupServices } from '../../../src/services/backup';
import type { FakeEnvironment } from '../environment';

/** Option: `pickedFileText`, the file that the picker returns; null cancels. Sharing a file sets it. */
export function createBackupFakes({
  getOption,
  setOption,
  recordEvent,
}: FakeEnvironment): BackupServices {
  return {
    backupFiles: {
      async shareFile(fileName, json) {
        recordEvent('shareFile', { fileName, json });
        setOption('pickedFileText', json);
      },
      async pickFile() {
        const text = getOption<string | null>('pickedFileText', null);
        return text === null ? null : { sizeBytes: text.length, readText: async () => text };
      },
    },
  };
}
