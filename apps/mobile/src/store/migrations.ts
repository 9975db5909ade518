import type { Store } from 'tinybase/store';
import { getRowJson, JSON_CELL, METADATA_TABLE } from './record-layout';

/** Rewrites unvalidated rows from one format version to the next. */
export type Migration = (rawStore: Store) => void;

/** `MIGRATIONS[n]` upgrades format version n + 1 to n + 2. Append only. */
export const MIGRATIONS: readonly Migration[] = [];

const FIRST_FORMAT_VERSION = 1;
export const FORMAT_VERSION_ROW = 'formatVersion';

export class NewerFormatError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `store format version is ${storedVersion}; this build supports up to ${supportedVersion}`,
    );
    this.name = 'NewerFormatError';
  }
}

export function getFormatVersion(migrations: readonly Migration[] = MIGRATIONS): number {
  return FIRST_FORMAT_VERSION + migrations.length;
}

/** Upgrades `rawStore` in one transaction. A store without a version is new, and needs none. */
export function migrateStore(rawStore: Store, migrations: readonly Migration[] = MIGRATIONS): void {
  const currentVersion = getFormatVersion(migrations);
  const storedVersion = Number(
    getRowJson(rawStore, METADATA_TABLE, FORMAT_VERSION_ROW) ?? currentVersion,
  );
  if (storedVersion > currentVersion) throw new NewerFormatError(storedVersion, currentVersion);

  rawStore.transaction(() => {
    for (const migrate of migrations.slice(storedVersion - FIRST_FORMAT_VERSION)) migrate(rawStore);
    rawStore.setCell(METADATA_TABLE, FORMAT_VERSION_ROW, JSON_CELL, String(currentVersion));
  });
}
