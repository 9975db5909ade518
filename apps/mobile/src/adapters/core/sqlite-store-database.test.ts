import { createSqliteConnection } from '../../../test/sqlite-connection';
import { createSqliteStoreDatabase } from './sqlite-store-database';

test('concurrent first reads share one connection', async () => {
  const openConnection = jest.fn(createSqliteConnection);
  const database = createSqliteStoreDatabase(openConnection);

  await Promise.all([database.readRecords(), database.readRecords()]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

test('a read opens the connection again after it failed to open', async () => {
  const openConnection = jest.fn(createSqliteConnection).mockRejectedValueOnce(new Error('busy'));
  const database = createSqliteStoreDatabase(openConnection);
  await expect(database.readRecords()).rejects.toThrow('busy');

  expect(await database.readRecords()).toEqual([]);
});

test('a read reuses the connection after its set-up failed', async () => {
  const connection = await createSqliteConnection();
  const openConnection = jest.fn(async () => connection);
  const database = createSqliteStoreDatabase(openConnection);
  connection.failure = () => true;
  await expect(database.readRecords()).rejects.toThrow('disk I/O error');
  connection.failure = null;

  expect(await database.readRecords()).toEqual([]);
  expect(openConnection).toHaveBeenCalledTimes(1);
});
