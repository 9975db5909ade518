import type { StoreReader } from '../../store';
import { getFormatVersion } from '../../store/migrations';
import { BACKED_UP_TABLES, BACKED_UP_VALUES, BACKUP_KIND, type BackupFile } from './backup-format';

/** Returns the JSON of every table and value whose definition has `isBackedUp`. */
export function createBackupJson(store: StoreReader, createdAt: Date): string {
  const file: BackupFile = {
    kind: BACKUP_KIND,
    formatVersion: getFormatVersion(),
    createdAt: createdAt.toISOString(),
    tables: Object.fromEntries(
      BACKED_UP_TABLES.map((table) => [table.name, Object.fromEntries(store.getRows(table))]),
    ),
    values: Object.fromEntries(
      BACKED_UP_VALUES.map((value) => [value.name, store.getValue(value)]),
    ),
  };
  return JSON.stringify(file);
}
