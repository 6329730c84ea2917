import initSqlJs, { type SqlJsConfig } from 'sql.js';
import type { Database } from '../../src/services/database';
import type { Network } from '../../src/services/network';
import type { Services } from '../../src/services/services';
import {
  createDeviceStore,
  subscribeToKey,
  throwIfFailing,
  type DeviceState,
  type DeviceStore,
  type FailableOperation,
} from './deviceState';
import { createDocumentStandIns } from './documentStandIns';
import { createNetworkStandIn, unreachableNetwork } from './networkStandIn';
import { createSqlJsDatabase, type SqlJsDatabase } from './sqlJsDatabase';

interface StandInDeviceOptions {
  /** The server that the device reaches while connected. By default, none. */
  network?: Network;
  initialState?: Partial<DeviceState>;
  /** An existing SQLite file, from `exportDatabase()`. */
  databaseBytes?: Uint8Array;
  sqlJsConfig?: SqlJsConfig;
  onDatabaseCommit?(): void;
}

/** One simulated phone. `getState` and `setState` observe and control it. */
export interface StandInDevice extends DeviceStore {
  services: Services;
  setFailing(operation: FailableOperation, isFailing: boolean): void;
  openLink(url: string): void;
  /**
   * Kills the app process: its listeners, sockets and database connections go
   * silent. The database and the token remain for the next launch.
   */
  terminateApp(): void;
  /** Undefined until the database has been opened. */
  exportDatabase(): Uint8Array | undefined;
  /** Frees the database, which sql.js keeps outside garbage collection. */
  closeDatabase(): void;
}

export function createStandInDevice(
  options: StandInDeviceOptions = {},
): StandInDevice {
  const store = createDeviceStore(options.initialState);
  const linkListeners = new Set<(url: string) => void>();
  let databaseFile: SqlJsDatabase | undefined;

  async function openDatabase(): Promise<Database> {
    const { processId } = store.getState();
    throwIfFailing(store, 'databaseOpen');
    const sqlJs = await initSqlJs(options.sqlJsConfig);
    databaseFile ??= createSqlJsDatabase(sqlJs, options.databaseBytes);
    const database = databaseFile;

    async function runOperation<Result>(
      operation: FailableOperation,
      run: () => Promise<Result>,
    ): Promise<Result> {
      if (store.getState().processId !== processId) {
        return new Promise(() => {});
      }
      throwIfFailing(store, operation);
      return run();
    }

    return {
      query: (sql, parameters) =>
        runOperation('databaseRead', () => database.query(sql, parameters)),
      executeBatch: statements =>
        runOperation('databaseWrite', async () => {
          await database.executeBatch(statements);
          options.onDatabaseCommit?.();
        }),
    };
  }

  async function writeToken(token: string | null): Promise<void> {
    throwIfFailing(store, 'tokenStorage');
    store.setState({ token });
  }

  function playHaptic(haptic: DeviceState['playedHaptics'][number]): void {
    store.setState(state => ({
      playedHaptics: [...state.playedHaptics, haptic],
    }));
  }

  const services: Services = {
    ...createDocumentStandIns(store),
    openDatabase,
    network: createNetworkStandIn(store, options.network ?? unreachableNetwork),
    clock: { getTime: () => Date.now() + store.getState().clockOffset },
    tokenStorage: {
      async readToken() {
        throwIfFailing(store, 'tokenStorage');
        return store.getState().token;
      },
      writeToken,
      clearToken: () => writeToken(null),
    },
    connectivity: {
      subscribe(listener) {
        listener(store.getState().isConnected);
        return subscribeToKey(store, 'isConnected', listener);
      },
    },
    appLifecycle: {
      subscribe: listener => subscribeToKey(store, 'isForeground', listener),
    },
    softKeyboard: {
      subscribe(listener) {
        listener(store.getState().isKeyboardVisible);
        return subscribeToKey(store, 'isKeyboardVisible', listener);
      },
    },
    deepLinks: {
      getInitialUrl: async () => store.getState().initialUrl,
      subscribe(listener) {
        linkListeners.add(listener);
        return () => linkListeners.delete(listener);
      },
    },
    clipboard: {
      writeText: clipboardText => store.setState({ clipboardText }),
      readText: async () => store.getState().clipboardText,
    },
    haptics: {
      playImpact: () => playHaptic('impact'),
      playNotification: () => playHaptic('notification'),
    },
    systemAppearance: {
      setAppearance: appearance => store.setState({ appearance }),
    },
    splashScreen: { hide: () => store.setState({ isSplashVisible: false }) },
  };

  return {
    ...store,
    services,
    setFailing(operation, isFailing) {
      const others = store
        .getState()
        .failingOperations.filter(other => other !== operation);
      store.setState({
        failingOperations: isFailing ? [...others, operation] : others,
      });
    },
    openLink: url => linkListeners.forEach(listener => listener(url)),
    terminateApp() {
      linkListeners.clear();
      store.setState(state => ({
        processId: state.processId + 1,
        isSplashVisible: true,
      }));
    },
    exportDatabase: () => databaseFile?.exportBytes(),
    closeDatabase: () => databaseFile?.close(),
  };
}
