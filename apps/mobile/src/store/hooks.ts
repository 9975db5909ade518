import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { AppStore } from './app-store';
import type { TableDefinition, ValueDefinition } from './definitions';

export const StoreContext = createContext<AppStore | null>(null);

export function useStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore requires a StoreContext provider');
  return store;
}

function useSnapshot<Snapshot>(
  definition: TableDefinition<unknown> | ValueDefinition<unknown>,
  getSnapshot: (store: AppStore) => Snapshot,
): Snapshot {
  const store = useStore();
  const subscribe = useCallback(
    (notify: () => void) => store.addListener(definition, notify),
    [store, definition],
  );
  return useSyncExternalStore(subscribe, () => getSnapshot(store));
}

export function useValue<Value>(definition: ValueDefinition<Value>): Value {
  return useSnapshot(definition, (store) => store.getValue(definition));
}

export function useRow<Row>(table: TableDefinition<Row>, rowId: string): Row | undefined {
  return useSnapshot(table, (store) => store.getRow(table, rowId));
}

export function useRows<Row>(table: TableDefinition<Row>): ReadonlyMap<string, Row> {
  return useSnapshot(table, (store) => store.getRows(table));
}

export function useHasWriteFailed(): boolean {
  const { writer } = useStore();
  return useSyncExternalStore(writer.addStatusListener, writer.hasFailed);
}
