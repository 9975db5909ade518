import type { StoreReader } from '../../store';
import { getFormatVersion } from '../../store/migrations';
import { ALL_TABLES, ALL_VALUES, BACKUP_KIND, type BackupFile } from './backup-format';

/** Returns the JSON of every table and value whose definition has `isBackedUp`. */
export function createBackupJson(store: StoreReader, createdAt: Date): string {
  const tables = ALL_TABLES.filter(({ isBackedUp }) => isBackedUp);
  const values = ALL_VALUES.filter(({ isBackedUp }) => isBackedUp);
  const file: BackupFile = {
    kind: BACKUP_KIND,
    formatVersion: getFormatVersion(),
    createdAt: createdAt.toISOString(),
    tables: Object.fromEntries(
      tables.map((table) => [table.name, Object.fromEntries(store.getRows(table))]),
    ),
    values: Object.fromEntries(values.map((value) => [value.name, store.getValue(value)])),
  };
  return JSON.stringify(file);
}
