import type { StoreApi } from 'zustand/vanilla';
import type { Notice } from '../domain/notices';
import type { Unsubscribe } from '../services/device';
import type { Services } from '../services/services';
import { migrateDatabase } from '../storage/migrations';
import { Repository } from '../storage/repository';
import { createRuntimeStore } from '../sync/runtimeState';
import { SyncEngine } from '../sync/syncEngine';
import { bindActions, type Actions } from './actions';
import { createNoticeQueue } from './noticeQueue';
import { createProjectedStore } from './projectedStore';
import { RoundTimers } from './roundTimers';
import type { AppState } from './state';
import { UndoWindow } from './undoWindow';

export type { Actions };

export type StoreServices = Pick<
  Services,
  | 'openDatabase'
  | 'network'
  | 'clock'
  | 'tokenStorage'
  | 'connectivity'
  | 'appLifecycle'
>;

export interface AppStore {
  store: StoreApi<AppState>;
  actions: Actions;
  subscribeToNotices(listener: (notice: Notice) => void): Unsubscribe;
  /** Stops timers and connections. Resolves once the last changes are written. */
  dispose(): Promise<void>;
}

/** Rejects, with the database untouched, if it can't be opened or is from a newer version. */
export async function createAppStore(
  services: StoreServices,
): Promise<AppStore> {
  const database = await services.openDatabase();
  const { isNewDatabase } = await migrateDatabase(database);
  const repository = await Repository.load(database);
  const runtime = createRuntimeStore();
  const notices = createNoticeQueue();
  const localContext = {
    repository,
    clock: services.clock,
    emitNotice: notices.emit,
  };
  const undoWindow = new UndoWindow(localContext);
  undoWindow.commitAll();
  const engine = new SyncEngine({ ...localContext, runtime }, services);
  await engine.resumeSession({ isNewDatabase });
  const roundTimers = new RoundTimers({ ...localContext, runtime, engine });

  const projected = createProjectedStore(repository, runtime);

  const subscriptions = [
    projected.unsubscribe,
    repository.writeResults.subscribe(isStored => {
      if (!isStored && !runtime.getState().hasStorageFailure) {
        notices.emit({ type: 'storageFailed' });
      }
      runtime.setState({ hasStorageFailure: !isStored });
    }),
    services.appLifecycle.subscribe(isForeground => {
      if (!isForeground) {
        repository.flush();
      }
      runtime.setState({ isForeground });
    }),
    services.connectivity.subscribe(isConnected =>
      runtime.setState({ isConnected }),
    ),
  ];
  engine.syncNow();

  return {
    store: projected.store,
    actions: bindActions({ ...localContext, undoWindow, engine, runtime }),
    subscribeToNotices: notices.subscribe,
    async dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      undoWindow.dispose();
      roundTimers.dispose();
      engine.dispose();
      await repository.flush();
    },
  };
}
