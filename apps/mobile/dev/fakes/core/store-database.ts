import type { StoreDatabase } from '../../../src/services';
import type { FakeEnvironment } from '../environment';

export const STORE_STORAGE_KEY = 'store';

/** Row JSON by table name and row id. */
export type StoredTables = Record<string, Record<string, string>>;

/** Options: `storeReadFails`, `storeWriteFails`. */
export function createFakeStoreDatabase({ storage, getOption }: FakeEnvironment): StoreDatabase {
  const readTables = (): StoredTables =>
    JSON.parse(storage.getItem(STORE_STORAGE_KEY) ?? '{}') as StoredTables;
  return {
    async readRecords() {
      if (getOption('storeReadFails', false)) throw new Error('simulated read failure');
      return Object.entries(readTables()).flatMap(([tableName, rows]) =>
        Object.entries(rows).map(([rowId, json]) => ({ tableName, rowId, json })),
      );
    },
    async writeChanges(changes) {
      if (getOption('storeWriteFails', false)) throw new Error('simulated write failure');
      const tables = readTables();
      for (const { tableName, rowId, json } of changes) {
        const rows = (tables[tableName] ??= {});
        if (json === null) delete rows[rowId];
        else rows[rowId] = json;
      }
      storage.setItem(STORE_STORAGE_KEY, JSON.stringify(tables));
    },
  };
}
