import type { StoreDatabase, StoredRecord } from '../../services';

/** The part of expo-sqlite's `SQLiteDatabase` that the store uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  getAllAsync<Row>(sql: string): Promise<Row[]>;
  runAsync(sql: string, parameters: string[]): Promise<unknown>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

const SETUP_SQL = `
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS records (
    table_name TEXT NOT NULL,
    row_id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (table_name, row_id)
  );`;
const SELECT_SQL = 'SELECT table_name AS tableName, row_id AS rowId, json FROM records';
const UPSERT_SQL = 'INSERT OR REPLACE INTO records (table_name, row_id, json) VALUES (?, ?, ?)';
const DELETE_SQL = 'DELETE FROM records WHERE table_name = ? AND row_id = ?';

export function createSqliteStoreDatabase(
  openConnection: () => Promise<SqliteConnection>,
): StoreDatabase {
  let openedConnection: SqliteConnection | undefined;

  async function getConnection(): Promise<SqliteConnection> {
    if (openedConnection) return openedConnection;
    const connection = await openConnection();
    await connection.execAsync(SETUP_SQL);
    openedConnection = connection;
    return connection;
  }

  return {
    readRecords: async () => (await getConnection()).getAllAsync<StoredRecord>(SELECT_SQL),
    async writeChanges(changes) {
      const connection = await getConnection();
      await connection.withTransactionAsync(async () => {
        for (const { tableName, rowId, json } of changes) {
          if (json === null) await connection.runAsync(DELETE_SQL, [tableName, rowId]);
          else await connection.runAsync(UPSERT_SQL, [tableName, rowId, json]);
        }
      });
    },
  };
}
