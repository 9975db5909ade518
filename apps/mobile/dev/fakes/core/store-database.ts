import type { StoreDatabase } from '../../../src/services';
import type { FakeEnvironment } from '../environment';

const TABLE_NAMES_KEY = 'store.tableNames';

/** Row JSON by row id. */
type StoredTable = Record<string, string>;

/** Each table has its own key, so that a write leaves the others alone. Options: `storeReadFails`, `storeWriteFails`. */
export function createFakeStoreDatabase({ storage, getOption }: FakeEnvironment): StoreDatabase {
  const readTableNames = (): string[] =>
    JSON.parse(storage.getItem(TABLE_NAMES_KEY) ?? '[]') as string[];
  const readTable = (tableName: string): StoredTable =>
    JSON.parse(storage.getItem(`store.table.${tableName}`) ?? '{}') as StoredTable;
  return {
    async readRecords() {
      if (getOption('storeReadFails', false)) throw new Error('simulated read failure');
      return readTableNames().flatMap((tableName) =>
        Object.entries(readTable(tableName)).map(([rowId, json]) => ({ tableName, rowId, json })),
      );
    },
    async writeChanges(changes) {
      if (getOption('storeWriteFails', false)) throw new Error('simulated write failure');
      const changedTables: Record<string, StoredTable> = {};
      for (const { tableName, rowId, json } of changes) {
        const rows = (changedTables[tableName] ??= readTable(tableName));
        if (json === null) delete rows[rowId];
        else rows[rowId] = json;
      }
      for (const [tableName, rows] of Object.entries(changedTables)) {
        storage.setItem(`store.table.${tableName}`, JSON.stringify(rows));
      }
      const tableNames = new Set([...readTableNames(), ...Object.keys(changedTables)]);
      storage.setItem(TABLE_NAMES_KEY, JSON.stringify([...tableNames]));
    },
  };
}
