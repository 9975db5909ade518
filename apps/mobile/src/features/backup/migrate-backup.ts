import {
  FORMAT_VERSION_ROW,
  getFormatVersion,
  migrateStore,
  type Migration,
} from '../../store/migrations';
import {
  createRawStore,
  getRowJson,
  METADATA_TABLE,
  VALUES_TABLE,
} from '../../store/record-layout';
import type { BackupFile } from './backup-format';

/** Runs the store's migrations on an older `file`, in a temporary store. */
export function migrateBackup(file: BackupFile, migrations?: readonly Migration[]): BackupFile {
  const formatVersion = getFormatVersion(migrations);
  if (file.formatVersion === formatVersion) return file;

  const sourceTables = {
    ...file.tables,
    [VALUES_TABLE]: file.values,
    [METADATA_TABLE]: { [FORMAT_VERSION_ROW]: file.formatVersion },
  };
  const rawStore = createRawStore(
    Object.entries(sourceTables).flatMap(([tableName, rows]) =>
      Object.entries(rows).map(([rowId, row]) => ({ tableName, rowId, json: JSON.stringify(row) })),
    ),
  );
  migrateStore(rawStore, migrations);

  const readTable = (tableName: string): Record<string, unknown> =>
    Object.fromEntries(
      rawStore
        .getRowIds(tableName)
        .map((rowId) => [rowId, JSON.parse(getRowJson(rawStore, tableName, rowId) ?? 'null')]),
    );
  const tableNames = rawStore
    .getTableIds()
    .filter((name) => name !== VALUES_TABLE && name !== METADATA_TABLE);
  return {
    ...file,
    formatVersion,
    tables: Object.fromEntries(tableNames.map((name) => [name, readTable(name)])),
    values: readTable(VALUES_TABLE),
  };
}
