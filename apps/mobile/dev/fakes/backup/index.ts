import type { BackupServices } from '../../../src/services/backup';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';

export function createBackupFakes(
  _environment: FakeEnvironment,
  _base: BaseServices,
): BackupServices {
  return {};
}
