import { z } from 'zod';
import type { TableDefinition, ValueDefinition } from '../../store';
import { getFormatVersion, type Migration } from '../../store/migrations';
import {
  ALL_TABLES,
  ALL_VALUES,
  BACKED_UP_TABLES,
  BACKED_UP_VALUES,
  type BackupFile,
  backupFileSchema,
  backupHeaderSchema,
} from './backup-format';
import { migrateBackup } from './migrate-backup';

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

function isObject(node: unknown): node is Record<string, unknown> {
  return typeof node === 'object' && node !== null;
}

/** Whether `source` has a field, at any depth, that its schema left out of `parsed`. */
function hasUnknownField(source: unknown, parsed: unknown): boolean {
  if (!isObject(source) || !isObject(parsed)) return false;
  for (const key in source) {
    if (!(key in parsed) || hasUnknownField(source[key], parsed[key])) return true;
  }
  return false;
}

/** A later version can add a table, a value or a field without changing the format version. */
function hasUnknownData({ tables, values }: BackupFile, backup: Backup): boolean {
  return (
    Object.keys(tables).some((name) => !ALL_TABLES.some((table) => table.name === name)) ||
    Object.keys(values).some((name) => !ALL_VALUES.some((value) => value.name === name)) ||
    backup.rows.some(({ table, rowId, row }) =>
      hasUnknownField(tables[table.name]?.[rowId], row),
    ) ||
    backup.values.some(({ definition, value }) => hasUnknownField(values[definition.name], value))
  );
}

/** Throws if a row does not match its schema. */
function parseRows({ tables }: BackupFile): Backup['rows'] {
  return BACKED_UP_TABLES.flatMap((table) => {
    const schema = z.compile(table.schema);
    return Object.entries(tables[table.name] ?? {}).map(([rowId, row]) => ({
      table,
      rowId,
      row: schema.parse(row),
    }));
  });
}

/** Throws if a value does not match its schema. */
function parseValues({ values }: BackupFile): Backup['values'] {
  return BACKED_UP_VALUES.filter(({ name }) => name in values).map((definition) => ({
    definition,
    value: definition.schema.parse(values[definition.name]),
  }));
}

/** Migrates and validates `json` without touching the store. Never throws. */
export function parseBackup(json: string, migrations?: readonly Migration[]): BackupResult {
  try {
    // `trim` also removes a byte order mark.
    const data: unknown = JSON.parse(json.trim());
    const { data: header } = backupHeaderSchema.safeParse(data);
    if (!header) return { error: 'notBackup' };
    if (header.formatVersion > getFormatVersion(migrations)) return { error: 'newer' };

    const file = migrateBackup(backupFileSchema.parse(data), migrations);
    const backup = {
      createdAt: new Date(file.createdAt),
      rows: parseRows(file),
      values: parseValues(file),
    };
    return hasUnknownData(file, backup) ? { error: 'newer' } : { backup };
  } catch {
    // Invalid JSON, an invalid row, or a row on which a migration fails. The cause can quote the
    // user's data, so it is not reported.
    return { error: 'damaged' };
  }
}
