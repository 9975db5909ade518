import { z } from 'zod';
import { createSqliteConnection } from '../../test/sqlite-connection';
import { createSqliteStoreDatabase } from '../adapters/core/sqlite-store-database';
import { NewerFormatError, openStore, openStoreReader } from '.';
import { defineTable, defineValue } from './definitions';

const notesTable = defineTable({
  name: 'notes',
  schema: z.object({ text: z.string(), isDone: z.boolean() }),
});
const strictNotesTable = defineTable({ name: 'notes', schema: z.object({ title: z.string() }) });
const sizeValue = defineValue({ name: 'size', schema: z.number(), defaultValue: 16 });
const NOTE = { text: `'); DROP TABLE records; -- বাংলা`, isDone: false };

function renameTextToTitle(rawStore) {
  for (const rowId of rawStore.getRowIds('notes')) {
    const { text } = JSON.parse(rawStore.getCell('notes', rowId, 'json'));
    rawStore.setCell('notes', rowId, 'json', JSON.stringify({ title: text }));
  }
}

let connection;
let services;
let store;

beforeEach(async () => {
  connection = await createSqliteConnection();
  services = {
    storeDatabase: createSqliteStoreDatabase(async () => connection),
    errorReporter: { reportError: jest.fn() },
  };
  store = await openStore(services);
  store.setRow(notesTable, 'first', NOTE);
  await store.writer.flush();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function readNoteIds() {
  return [...(await openStoreReader(services)).getRows(notesTable).keys()].sort();
}

test('a row is read back unchanged after a restart', async () => {
  expect((await openStore(services)).getRow(notesTable, 'first')).toEqual(NOTE);
});

test('a change is saved without a call to flush', async () => {
  store.setValue(sizeValue, 20);
  await jest.advanceTimersByTimeAsync(0);

  expect((await openStore(services)).getValue(sizeValue)).toBe(20);
});

test('a deleted row stays deleted', async () => {
  store.deleteRow(notesTable, 'first');
  await store.writer.flush();

  expect(await readNoteIds()).toEqual([]);
});

test('a row that its schema refuses is not stored', () => {
  expect(() => store.setRow(notesTable, 'second', { text: 1 })).toThrow(z.ZodError);
});

test('a transaction that throws changes nothing', () => {
  const applyChanges = () => {
    store.deleteRow(notesTable, 'first');
    store.getRows(notesTable);
    throw new Error('refused');
  };

  expect(() => store.runTransaction(applyChanges)).toThrow('refused');
  expect([...store.getRows(notesTable).keys()]).toEqual(['first']);
});

test('a failed read rejects and erases nothing', async () => {
  connection.failure = (sql) => sql.startsWith('SELECT');
  await expect(openStore(services)).rejects.toThrow('disk I/O error');
  await jest.advanceTimersByTimeAsync(0);
  connection.failure = null;

  expect(await readNoteIds()).toEqual(['first']);
});

test('a second writer does not erase the rows of the first', async () => {
  const secondStore = await openStore(services);
  store.setRow(notesTable, 'second', NOTE);
  await store.writer.flush();

  secondStore.setRow(notesTable, 'third', NOTE);
  await secondStore.writer.flush();

  expect(await readNoteIds()).toEqual(['first', 'second', 'third']);
});

describe('a stored row that fails its schema', () => {
  test('is reported and treated as absent', () => {
    expect(store.getRows(strictNotesTable).size).toBe(0);
    expect(services.errorReporter.reportError).toHaveBeenCalledTimes(1);
  });

  test('stays on disk', async () => {
    store.getRows(strictNotesTable);
    store.setRow(strictNotesTable, 'second', { title: 'new' });
    await store.writer.flush();

    expect(await readNoteIds()).toEqual(['first']);
  });
});

test('a table of 40,000 rows is saved whole', async () => {
  store.runTransaction(() => {
    for (let index = 1; index < 40_000; index += 1) store.setRow(notesTable, `note-${index}`, NOTE);
  });
  await store.writer.flush();

  expect(await readNoteIds()).toHaveLength(40_000);
});

test('a change writes its own row only', async () => {
  connection.writeCount = 0;

  store.setRow(notesTable, 'second', NOTE);
  await store.writer.flush();

  expect(connection.writeCount).toBe(1);
});

describe('a failed write', () => {
  beforeEach(async () => {
    connection.failure = (_, parameters) => parameters?.includes('third');
    store.setRow(notesTable, 'second', NOTE);
    store.setRow(notesTable, 'third', NOTE);
    await store.writer.flush();
  });

  test('is visible to the UI', () => {
    expect(store.writer.hasFailed()).toBe(true);
  });

  test('saves no part of its batch', async () => {
    expect(await readNoteIds()).toEqual(['first']);
  });

  test('is retried until it succeeds', async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    connection.failure = null;
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await readNoteIds()).toEqual(['first', 'second', 'third']);
  });
});

describe('a migration', () => {
  test('runs before rows are validated', async () => {
    const upgradedStore = await openStore(services, [renameTextToTitle]);

    expect(upgradedStore.getRow(strictNotesTable, 'first')).toEqual({ title: NOTE.text });
  });

  test('runs once', async () => {
    const migrate = jest.fn();
    await (await openStore(services, [migrate])).writer.flush();

    await openStore(services, [migrate]);

    expect(migrate).toHaveBeenCalledTimes(1);
  });

  test('that throws leaves the data on disk as it was', async () => {
    const failingMigration = (rawStore) => {
      rawStore.delTable('notes');
      throw new Error('migration failed');
    };

    await expect(openStore(services, [failingMigration])).rejects.toThrow('migration failed');
    await jest.advanceTimersByTimeAsync(0);

    expect(await readNoteIds()).toEqual(['first']);
  });

  test('makes an older build refuse the store', async () => {
    await (await openStore(services, [renameTextToTitle])).writer.flush();

    await expect(openStore(services, [])).rejects.toThrow(NewerFormatError);
  });
});
