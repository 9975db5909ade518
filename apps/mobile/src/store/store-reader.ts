import type { Store } from 'tinybase/store';
import type { z } from 'zod';
import type { TableDefinition, ValueDefinition } from './definitions';
import { getRowJson, VALUES_TABLE } from './record-layout';

/** Results keep their identity until the data changes, so they are safe as hook dependencies. */
export interface StoreReader {
  getValue<Value>(definition: ValueDefinition<Value>): Value;
  getRow<Row>(table: TableDefinition<Row>, rowId: string): Row | undefined;
  /** Returns the table's rows by id, in no particular order. */
  getRows<Row>(table: TableDefinition<Row>): ReadonlyMap<string, Row>;
}

/**
 * Validates each row on its first read. An invalid row is reported and treated as absent, but
 * stays on disk for a later migration to repair.
 */
export function createStoreReader(
  rawStore: Store,
  reportError: (error: unknown) => void,
): StoreReader & { invalidateTable(tableName: string): void } {
  const parsedRows = new Map<string, { json: string; row: unknown }>();
  const parsedTables = new Map<string, ReadonlyMap<string, unknown>>();

  function parseRow<Row>(schema: z.ZodType<Row>, json: string, tableName: string): Row | undefined {
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      // The cause can quote the user's data, which must not reach the error reporter.
      reportError(new Error(`a stored row of ${tableName} does not match its schema`));
      return undefined;
    }
  }

  function readRow<Row>(schema: z.ZodType<Row>, tableName: string, rowId: string): Row | undefined {
    const json = getRowJson(rawStore, tableName, rowId);
    if (json === undefined) return undefined;

    const key = `${tableName}/${rowId}`;
    if (parsedRows.get(key)?.json !== json)
      parsedRows.set(key, { json, row: parseRow(schema, json, tableName) });
    return parsedRows.get(key)?.row as Row | undefined;
  }

  function readTable<Row>({ name, schema }: TableDefinition<Row>): ReadonlyMap<string, Row> {
    const rows = new Map<string, Row>();
    for (const rowId of rawStore.getRowIds(name)) {
      const row = readRow(schema, name, rowId);
      if (row !== undefined) rows.set(rowId, row);
    }
    return rows;
  }

  return {
    getValue({ name, schema, defaultValue }) {
      const value = readRow(schema, VALUES_TABLE, name);
      return value === undefined ? defaultValue : value;
    },
    getRow: ({ name, schema }, rowId) => readRow(schema, name, rowId),
    getRows<Row>(table: TableDefinition<Row>) {
      if (!parsedTables.has(table.name)) parsedTables.set(table.name, readTable(table));
      return parsedTables.get(table.name) as ReadonlyMap<string, Row>;
    },
    invalidateTable: (tableName) => parsedTables.delete(tableName),
  };
}
