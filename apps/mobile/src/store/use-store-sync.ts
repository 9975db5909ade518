import { useEffect, useEffectEvent } from 'react';
import { useForegroundListener } from '../services';
import type { TableDefinition, ValueDefinition } from './definitions';
import { useStore } from './hooks';

/**
 * Calls `sync` after mounting, after any of `definitions` changes and on each return to the
 * foreground, without a render. It waits for the current task to end, so that a tap is drawn first.
 */
export function useStoreSync(
  definitions: readonly (TableDefinition<unknown> | ValueDefinition<unknown>)[],
  sync: () => void,
): void {
  const store = useStore();
  const runSync = useEffectEvent(sync);
  useForegroundListener(sync);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleSync = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => runSync());
    };
    scheduleSync();
    const removeListeners = definitions.map((definition) =>
      store.addListener(definition, scheduleSync),
    );
    return () => {
      clearTimeout(timer);
      for (const removeListener of removeListeners) removeListener();
    };
  }, [store, definitions]);
}
