import { createStore, type Store, type Tables } from 'tinybase/store';
import type { StoredRecord } from '../services/core';

/** Each tinybase row has this one cell, which holds the row as JSON text. */
export const JSON_CELL = 'json';
/** Holds one row for each `ValueDefinition`, by name. */
export const VALUES_TABLE = 'values';
export const METADATA_TABLE = 'metadata';

export function createRawStore(records: StoredRecord[]): Store {
  const tables: Tables = {};
  for (const { tableName, rowId, json } of records) {
    (tables[tableName] ??= {})[rowId] = { [JSON_CELL]: json };
  }
  return createStore().setTables(tables);
}

export function getRowJson(rawStore: Store, tableName: string, rowId: string): string | undefined {
  return rawStore.getCell(tableName, rowId, JSON_CELL) as string | undefined;
}
