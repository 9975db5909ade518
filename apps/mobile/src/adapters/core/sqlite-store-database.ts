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

/** Returns a function whose callers share one result of `load`. A failure is not kept. */
function shareResult<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | undefined;
  return () =>
    (result ??= load().catch((error: unknown) => {
      result = undefined;
      throw error;
    }));
}

export function createSqliteStoreDatabase(
  openConnection: () => Promise<SqliteConnection>,
): StoreDatabase {
  // On Android, all handles to a file share one native connection, which closes when any of them
  // is garbage-collected. So the app, the widget and the background task use a single handle.
  const getHandle = shareResult(openConnection);
  const getConnection = shareResult(async () => {
    const connection = await getHandle();
    await connection.execAsync(SETUP_SQL);
    return connection;
  });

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
