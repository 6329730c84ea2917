import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Network } from '../../../src/services/network';
import type { DeviceState } from '../../standIns/deviceState';
import {
  createStandInDevice,
  type StandInDevice,
} from '../../standIns/standInDevice';

const STATE_KEY = 'sparkfold.device';
const DATABASE_KEY = 'sparkfold.database';
const SAVE_DELAY_MS = 1000;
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

function readDatabaseBytes(): Uint8Array | undefined {
  const text = localStorage.getItem(DATABASE_KEY);
  return text === null
    ? undefined
    : Uint8Array.from(text, character => character.charCodeAt(0));
}

function saveState(state: DeviceState): void {
  const { token, isConnected, clockOffset, failingOperations } = state;
  localStorage.setItem(
    STATE_KEY,
    JSON.stringify({ token, isConnected, clockOffset, failingOperations }),
  );
}

/**
 * A stand-in device that survives a reload. It saves to localStorage because a
 * synchronous write completes during unload, and an IndexedDB one may not.
 */
export function createPersistentDevice(
  network: Network,
  initialUrl: string | null,
): StandInDevice {
  let saveTimer: number | undefined;

  const device = createStandInDevice({
    network,
    initialState: {
      ...JSON.parse(localStorage.getItem(STATE_KEY) ?? '{}'),
      initialUrl,
    },
    databaseBytes: readDatabaseBytes(),
    sqlJsConfig: { locateFile: () => sqlJsWasmUrl },
    onDatabaseCommit() {
      saveTimer ??= window.setTimeout(saveDatabase, SAVE_DELAY_MS);
      if (!device.getState().isForeground) {
        saveDatabase();
      }
    },
  });

  function saveDatabase(): void {
    const bytes = saveTimer === undefined ? null : device.exportDatabase();
    window.clearTimeout(saveTimer);
    saveTimer = undefined;
    if (bytes) {
      localStorage.setItem(DATABASE_KEY, encodeBytes(bytes));
    }
  }

  function setForeground(isForeground: boolean): void {
    if (isForeground !== device.getState().isForeground) {
      device.setState({ isForeground });
    }
    saveDatabase();
  }

  device.subscribe(saveState);
  window.addEventListener('pagehide', () => setForeground(false));
  document.addEventListener('visibilitychange', () =>
    setForeground(!document.hidden),
  );
  return device;
}
