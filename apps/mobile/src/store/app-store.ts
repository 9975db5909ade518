import type { CoreServices, Unsubscribe } from '../services/core';
import type { TableDefinition, ValueDefinition } from './definitions';
import { migrateStore, type Migration } from './migrations';
import { createRawStore, JSON_CELL, VALUES_TABLE } from './record-layout';
import { createStoreReader, type StoreReader } from './store-reader';
import { createStoreWriter, type StoreWriter } from './store-writer';

type StoreServices = Pick<CoreServices, 'storeDatabase' | 'errorReporter'>;
type AnyDefinition = TableDefinition<unknown> | ValueDefinition<unknown>;

/** Setters throw on data that the schema refuses, and save in the background. */
export interface AppStore extends StoreReader {
  setValue<Value>(definition: ValueDefinition<Value>, value: Value): void;
  /** Merges `changes` into an object value. */
  updateValue<Value extends object>(
    definition: ValueDefinition<Value>,
    changes: Partial<Value>,
  ): void;
  setRow<Row>(table: TableDefinition<Row>, rowId: string, row: Row): void;
  deleteRow(table: TableDefinition<unknown>, rowId: string): void;
  /** Deletes a table's rows, or returns a value to its default. */
  reset(definition: AnyDefinition): void;
  /** Applies and saves all the changes of `applyChanges`, or none if it throws. */
  runTransaction(applyChanges: () => void): void;
  addListener(definition: AnyDefinition, listener: () => void): Unsubscribe;
  writer: StoreWriter;
}

/** Opens a read-only snapshot, for background tasks and widgets. */
export async function openStoreReader({
  storeDatabase,
  errorReporter,
}: StoreServices): Promise<StoreReader> {
  const rawStore = createRawStore(await storeDatabase.readRecords());
  migrateStore(rawStore);
  return createStoreReader(rawStore, (error) => errorReporter.reportError(error));
}

/** Rejects, having written nothing, if the database cannot be read or migrated. */
export async function openStore(
  { storeDatabase, errorReporter }: StoreServices,
  migrations?: readonly Migration[],
): Promise<AppStore> {
  const reportError = (error: unknown): void => errorReporter.reportError(error);
  const rawStore = createRawStore(await storeDatabase.readRecords());
  const writer = createStoreWriter(rawStore, storeDatabase, reportError);
  migrateStore(rawStore, migrations);
  const { invalidateTable, ...reader } = createStoreReader(rawStore, reportError);

  function setValue<Value>({ name, schema }: ValueDefinition<Value>, value: Value): void {
    rawStore.setCell(VALUES_TABLE, name, JSON_CELL, JSON.stringify(schema.parse(value)));
  }

  return {
    ...reader,
    writer,
    setValue,
    updateValue: (definition, changes) =>
      setValue(definition, { ...reader.getValue(definition), ...changes }),
    setRow({ name, schema }, rowId, row) {
      invalidateTable(name);
      rawStore.setCell(name, rowId, JSON_CELL, JSON.stringify(schema.parse(row)));
    },
    deleteRow({ name }, rowId) {
      invalidateTable(name);
      rawStore.delRow(name, rowId);
    },
    reset({ kind, name }) {
      invalidateTable(name);
      if (kind === 'table') rawStore.delTable(name);
      else rawStore.delRow(VALUES_TABLE, name);
    },
    runTransaction(applyChanges) {
      let hasThrown = true;
      rawStore.startTransaction();
      try {
        applyChanges();
        hasThrown = false;
      } finally {
        if (hasThrown) Object.keys(rawStore.getTransactionChanges()[0]).forEach(invalidateTable);
        rawStore.finishTransaction(() => hasThrown);
      }
    },
    addListener({ kind, name }, listener) {
      const listenerId =
        kind === 'table'
          ? rawStore.addTableListener(name, listener)
          : rawStore.addRowListener(VALUES_TABLE, name, listener);
      return () => rawStore.delListener(listenerId);
    },
  };
}
