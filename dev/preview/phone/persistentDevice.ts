import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Network } from '../../../src/services/network';
import type { DeviceState } from '../../standIns/deviceState';
import {
  createStandInDevice,
  type StandInDevice,
} from '../../standIns/standInDevice';

const CHUNK_BYTE_COUNT = 0x8000;

/** One character a byte, which takes a quarter less of the quota than base64. */
function encodeBytes(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    text += String.fromCharCode(
      ...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT),
    );
  }
  return text;
}

function readBytes(key: string): Uint8Array | undefined {
  const text = localStorage.getItem(key);
  if (text === null) {
    return undefined;
  }
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
}

function serializeState(state: DeviceState): string {
  const { token, isConnected, clockOffset, failingOperations } = state;
  return JSON.stringify({ token, isConnected, clockOffset, failingOperations });
}

interface PersistentDeviceOptions {
  /** The prefix of the device's localStorage keys. */
  storageKey: string;
  network: Network;
  initialUrl: string | null;
}

interface PersistentDevice extends StandInDevice {
  /** Terminates the app and removes what was saved. Reload the page next. */
  erase(): void;
}

/**
 * A stand-in device that survives a reload. It saves when the page is hidden, and
 * to localStorage: a synchronous write completes during unload, and an IndexedDB
 * one may not.
 */
export function createPersistentDevice({
  storageKey,
  network,
  initialUrl,
}: PersistentDeviceOptions): PersistentDevice {
  const stateKey = `${storageKey}.state`;
  const databaseKey = `${storageKey}.database`;
  let hasUnsavedCommits = false;

  const device = createStandInDevice({
    network,
    initialState: {
      ...JSON.parse(localStorage.getItem(stateKey) ?? '{}'),
      initialUrl,
    },
    databaseBytes: readBytes(databaseKey),
    sqlJsConfig: { locateFile: () => sqlJsWasmUrl },
    onDatabaseCommit() {
      hasUnsavedCommits = true;
      if (!device.getState().isForeground) {
        saveDatabase();
      }
    },
  });

  function saveDatabase(): void {
    const bytes = hasUnsavedCommits && device.exportDatabase();
    if (bytes) {
      localStorage.setItem(databaseKey, encodeBytes(bytes));
      hasUnsavedCommits = false;
    }
  }

  function setForeground(isForeground: boolean): void {
    device.setState({ isForeground });
    saveDatabase();
  }

  const stopSavingState = device.subscribe((state, previousState) => {
    const savedState = serializeState(state);
    if (savedState !== serializeState(previousState)) {
      localStorage.setItem(stateKey, savedState);
    }
  });
  window.addEventListener('pagehide', () => setForeground(false));
  document.addEventListener('visibilitychange', () =>
    setForeground(!document.hidden),
  );

  return {
    ...device,
    erase() {
      stopSavingState();
      device.terminateApp();
      hasUnsavedCommits = false;
      localStorage.removeItem(stateKey);
      localStorage.removeItem(databaseKey);
    },
  };
}
