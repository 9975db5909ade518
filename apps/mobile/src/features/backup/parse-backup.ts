import type { Store } from 'tinybase/store';
import type { TableDefinition, ValueDefinition } from '../../store';
import {
  FORMAT_VERSION_ROW,
  getFormatVersion,
  migrateStore,
  type Migration,
} from '../../store/migrations';
import {
  createRawStore,
  getRowJson,
  JSON_CELL,
  METADATA_TABLE,
  VALUES_TABLE,
} from '../../store/record-layout';
import {
  ALL_TABLES,
  ALL_VALUES,
  type BackupFile,
  backupFileSchema,
  backupHeaderSchema,
} from './backup-format';

/** Ten years of records take under 1 MB. */
export const MAX_BACKUP_BYTES = 20_000_000;

/** A backup in the current format, with every row valid. */
export interface Backup {
  createdAt: Date;
  rows: { table: TableDefinition<unknown>; rowId: string; row: unknown }[];
  values: { definition: ValueDefinition<unknown>; value: unknown }[];
}

export type BackupError = 'notBackup' | 'damaged' | 'newer';
export type BackupResult =
  { backup: Backup; error?: never } | { backup?: never; error: BackupError };

function loadRawStore({ formatVersion, tables, values }: BackupFile): Store {
  const rawStore = createRawStore([]);
  for (const [tableName, rows] of Object.entries({ ...tables, [VALUES_TABLE]: values })) {
    for (const [rowId, row] of Object.entries(rows))
      rawStore.setCell(tableName, rowId, JSON_CELL, JSON.stringify(row));
  }
  return rawStore.setCell(METADATA_TABLE, FORMAT_VERSION_ROW, JSON_CELL, String(formatVersion));
}

/** A later version can add a table or a value without changing the format version. */
function hasUnknownData(rawStore: Store): boolean {
  const tableNames = [VALUES_TABLE, METADATA_TABLE, ...ALL_TABLES.map(({ name }) => name)];
  const valueNames = ALL_VALUES.map(({ name }) => name);
  return (
    rawStore.getTableIds().some((name) => !tableNames.includes(name)) ||
    rawStore.getRowIds(VALUES_TABLE).some((name) => !valueNames.includes(name))
  );
}

/** Throws if a row does not match its schema. Ignores the definitions without `isBackedUp`. */
function readContents(rawStore: Store): Pick<Backup, 'rows' | 'values'> {
  const readRow = (tableName: string, rowId: string): unknown =>
    JSON.parse(getRowJson(rawStore, tableName, rowId) ?? 'null');
  return {
    rows: ALL_TABLES.filter(({ isBackedUp }) => isBackedUp).flatMap((table) =>
      rawStore
        .getRowIds(table.name)
        .map((rowId) => ({ table, rowId, row: table.schema.parse(readRow(table.name, rowId)) })),
    ),
    values: ALL_VALUES.filter(
      ({ name, isBackedUp }) => isBackedUp && rawStore.hasRow(VALUES_TABLE, name),
    ).map((definition) => ({
      definition,
      value: definition.schema.parse(readRow(VALUES_TABLE, definition.name)),
    })),
  };
}

/** Migrates and validates `json` in a store of its own, so that a refusal changes nothing. */
export function parseBackup(json: string, migrations?: readonly Migration[]): BackupResult {
  try {
    const data: unknown = JSON.parse(json.trim());
    const { data: header } = backupHeaderSchema.safeParse(data);
    if (!header) return { error: 'notBackup' };
    if (header.formatVersion > getFormatVersion(migrations)) return { error: 'newer' };

    const file = backupFileSchema.parse(data);
    const rawStore = loadRawStore(file);
    migrateStore(rawStore, migrations);
    if (hasUnknownData(rawStore)) return { error: 'newer' };
    return { backup: { createdAt: new Date(file.createdAt), ...readContents(rawStore) } };
  } catch {
    // Invalid JSON, an invalid row, or a row on which a migration fails. The cause can quote the
    // user's data, so it is not reported.
    return { error: 'damaged' };
  }
}
