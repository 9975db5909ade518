import type { Unsubscribe } from '../../services';

/** In the shape that `useSyncExternalStore` takes. */
export interface ObservableState<State> {
  getState(): State;
  addListener(listener: () => void): Unsubscribe;
}

export function createObservableState<State>(
  initialState: State,
): ObservableState<State> & { setState(state: State): void } {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      for (const listener of listeners) listener();
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
