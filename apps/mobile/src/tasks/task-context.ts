import type { Services } from '../services';
import type { AppStore, StoreReader } from '../store';

/** What a task needs. A task that can run in the background takes `TaskContext<StoreReader>`. */
export interface TaskContext<Store extends StoreReader = AppStore> {
  services: Services;
  store: Store;
}
