import type { BackupServices } from '../../services/backup';
import type { BaseServices } from '../../services/services';

export function createBackupAdapters(_base: BaseServices): BackupServices {
  return {};
}
