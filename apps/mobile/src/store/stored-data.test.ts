import { createSqliteConnection } from '../../test/sqlite-connection';
import { failingErrorReporter } from '../../test/scenario';
import { createSqliteStoreDatabase } from '../adapters/core/sqlite-store-database';
import { openStore } from '.';
// Never edit this fixture: it is what a phone stored under format version 1.
import version1 from './fixtures/version-1.json';
import * as schemas from './schemas';

const { metadata, values, ...tables } = version1;
const findDefinition = (kind, name) =>
  Object.values(schemas).find((definition) => definition.kind === kind && definition.name === name);

let store;

beforeAll(async () => {
  const storeDatabase = createSqliteStoreDatabase(createSqliteConnection);
  await storeDatabase.writeChanges(
    Object.entries(version1).flatMap(([tableName, rows]) =>
      Object.entries(rows).map(([rowId, row]) => ({ tableName, rowId, json: JSON.stringify(row) })),
    ),
  );
  store = await openStore({ storeDatabase, errorReporter: failingErrorReporter });
});

describe(`a store of format version ${metadata.formatVersion}`, () => {
  test.each(Object.entries(values))('keeps the value %s', (name, expectedValue) => {
    expect(store.getValue(findDefinition('value', name))).toEqual(expectedValue);
  });

  test.each(Object.entries(tables))('keeps every row of %s', (name, expectedRows) => {
    expect(Object.fromEntries(store.getRows(findDefinition('table', name)))).toEqual(expectedRows);
  });
});

test('no two definitions share a name on disk', () => {
  const names = Object.values(schemas).map(({ kind, name }) => `${kind} ${name}`);

  expect(names).toEqual([...new Set(names)]);
});
