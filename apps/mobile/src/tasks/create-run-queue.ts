type EnqueueRun<Key> = <Result>(key: Key, run: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts `run` after the previous run of the same `key` has settled. */
export function createRunQueue<Key extends object>(): EnqueueRun<Key> {
  const lastRuns = new WeakMap<Key, Promise<unknown>>();
  return (key, run) => {
    const result = (lastRuns.get(key) ?? Promise.resolve()).then(run, run);
    lastRuns.set(key, result);
    return result;
  };
}
