import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../services/device';
import type { ChangeSummary, Repository } from '../storage/repository';
import type { RuntimeStore } from '../sync/runtimeState';
import { projectState } from './projection';
import { EMPTY_STATE, type AppState } from './state';

/** Returns a store that follows `repository` and `runtimeStore` until `unsubscribe`. */
export function createProjectedStore(
  repository: Repository,
  runtimeStore: RuntimeStore,
): { store: StoreApi<AppState>; unsubscribe: Unsubscribe } {
  const store = createStore(() => EMPTY_STATE);

  function updateState(
    changes: ChangeSummary,
    previousRuntime = runtimeStore.getState(),
  ): void {
    const runtime = runtimeStore.getState();
    const input = { repository, runtime, changes, previousRuntime };
    store.setState(state => projectState(state, input), true);
  }

  updateState({ listRows: table => table.listAll() });
  const subscriptions = [
    repository.changes.subscribe(updateState),
    runtimeStore.subscribe((_, previousRuntime) =>
      updateState({ listRows: () => [] }, previousRuntime),
    ),
  ];
  return {
    store,
    unsubscribe: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
