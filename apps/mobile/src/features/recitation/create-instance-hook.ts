import { useServices } from '../../services';
import { type AppStore, useStore } from '../../store';
import type { TaskContext } from '../../tasks/task-context';

/** Returns a hook whose instance is created on first use, and then outlives every screen. */
export function createInstanceHook<Instance>(
  createInstance: (context: TaskContext) => Instance,
): () => Instance {
  const instances = new WeakMap<AppStore, Instance>();

  function getInstance(context: TaskContext): Instance {
    const instance = instances.get(context.store) ?? createInstance(context);
    instances.set(context.store, instance);
    return instance;
  }

  return function useInstance() {
    return getInstance({ services: useServices(), store: useStore() });
  };
}
