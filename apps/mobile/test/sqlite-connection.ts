import initSqlJs from 'sql.js';

/** expo-sqlite's connection over a real SQLite in memory. Set `failure` to fail matching SQL. */
export async function createSqliteConnection() {
  const database = new (await initSqlJs()).Database();

  function executeSql(sql, parameters) {
    if (connection.failure?.(sql, parameters)) throw new Error('disk I/O error');
    return database.exec(sql, parameters);
  }

  const connection = {
    failure: null,
    writeCount: 0,
    execAsync: async (sql) => void executeSql(sql),
    async getAllAsync(sql) {
      const [{ columns, values } = { values: [] }] = executeSql(sql);
      return values.map((row) =>
        Object.fromEntries(columns.map((column, index) => [column, row[index]])),
      );
    },
    async runAsync(sql, parameters) {
      connection.writeCount += 1;
      executeSql(sql, parameters);
    },
    async withTransactionAsync(task) {
      executeSql('BEGIN');
      try {
        await task();
        executeSql('COMMIT');
      } catch (error) {
        executeSql('ROLLBACK');
        throw error;
      }
    },
  };
  return connection;
}
