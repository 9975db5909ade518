import { z } from 'zod';
import type { TableDefinition, ValueDefinition } from '../../store';
import * as schemas from '../../store/schemas';

export const BACKUP_KIND = 'islamic-all-one-backup';

const definitions: (TableDefinition<unknown> | ValueDefinition<unknown>)[] = Object.values(schemas);
export const ALL_TABLES = definitions.filter((definition) => definition.kind === 'table');
export const ALL_VALUES = definitions.filter((definition) => definition.kind === 'value');
export const BACKED_UP_TABLES = ALL_TABLES.filter(({ isBackedUp }) => isBackedUp);
export const BACKED_UP_VALUES = ALL_VALUES.filter(({ isBackedUp }) => isBackedUp);

/** What a backup of any version has. */
export const backupHeaderSchema = z.object({
  kind: z.literal(BACKUP_KIND),
  /** The store's format version. */
  formatVersion: z.int().min(1),
});

export const backupFileSchema = backupHeaderSchema.extend({
  createdAt: z.iso.datetime(),
  /** Rows by table name and row id. */
  tables: z.record(z.string(), z.record(z.string(), z.unknown())),
  values: z.record(z.string(), z.unknown()),
});
export type BackupFile = z.infer<typeof backupFileSchema>;
