import type { Store } from 'tinybase/store';
import type { RecordChange, StoreDatabase } from '../services/core';
import { getRowJson } from './record-layout';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface StoreWriter {
  /** Starts a write if any row is unsaved. Resolves to whether everything is on disk. */
  flush(): Promise<boolean>;
  hasFailed(): boolean;
  addStatusListener(listener: () => void): () => void;
}

/**
 * Saves the rows of `rawStore` that change, and only those, so that a write costs the same in a
 * store of any size. A failed write keeps its rows pending and is retried with backoff.
 */
export function createStoreWriter(
  rawStore: Store,
  database: StoreDatabase,
  reportError: (error: unknown) => void,
): StoreWriter {
  const pendingChanges = new Map<string, RecordChange>();
  const statusListeners = new Set<() => void>();
  let lastWrite = Promise.resolve(true);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function setFailureCount(count: number): void {
    failureCount = count;
    for (const listener of statusListeners) listener();
  }

  async function writePendingChanges(): Promise<boolean> {
    if (pendingChanges.size === 0) return true;
    clearTimeout(retryTimer);
    const batch = new Map(pendingChanges);
    try {
      await database.writeChanges([...batch.values()]);
    } catch (error) {
      if (failureCount === 0) reportError(error);
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(() => void flush(), delayMs);
      setFailureCount(failureCount + 1);
      return false;
    }
    for (const [key, change] of batch) {
      // A row that changed again during the write stays pending.
      if (pendingChanges.get(key) === change) pendingChanges.delete(key);
    }
    setFailureCount(0);
    return true;
  }

  function flush(): Promise<boolean> {
    lastWrite = lastWrite.then(writePendingChanges);
    return lastWrite;
  }

  rawStore.addRowListener(null, null, (_, tableName, rowId) => {
    const json = getRowJson(rawStore, tableName, rowId) ?? null;
    pendingChanges.set(`${tableName}/${rowId}`, { tableName, rowId, json });
  });
  rawStore.addTablesListener(() => void flush());

  return {
    flush,
    hasFailed: () => failureCount > 0,
    addStatusListener(listener) {
      statusListeners.add(listener);
      return () => statusListeners.delete(listener);
    },
  };
}
