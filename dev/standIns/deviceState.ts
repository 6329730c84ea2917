import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Appearance } from '../../src/domain/types';
import type { Unsubscribe } from '../../src/services/device';
import type { ShareOutcome } from '../../src/services/documents';

export const FAILABLE_OPERATIONS = [
  'databaseOpen',
  'databaseRead',
  'databaseWrite',
  'tokenStorage',
  'pdfRenderer',
  'fileCache',
  'shareSheet',
  'documentPicker',
] as const;

export type FailableOperation = (typeof FAILABLE_OPERATIONS)[number];

export interface SharedItem {
  /** The file name, or the title of shared text. */
  name: string;
  /** Null for text that was shared without a file. */
  mimeType: string | null;
  /** For a PDF, the HTML that it was rendered from. */
  content: string;
}

export interface TextDocument {
  name: string;
  text: string;
}

export interface DeviceState {
  isConnected: boolean;
  isForeground: boolean;
  isKeyboardVisible: boolean;
  isSplashVisible: boolean;
  /** The appearance that the app asked of system views. */
  appearance: Appearance;
  /** Milliseconds that the device clock is ahead of `Date.now()`. */
  clockOffset: number;
  token: string | null;
  /** The link that launches the app. */
  initialUrl: string | null;
  clipboardText: string;
  playedHaptics: ('impact' | 'notification')[];
  shareOutcome: ShareOutcome;
  sharedItems: SharedItem[];
  /** What the document picker returns. Null means that the user cancels. */
  pickedDocument: TextDocument | null;
  failingOperations: FailableOperation[];
  /** Incremented when the app process is terminated. */
  processId: number;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(
  initialState: Partial<DeviceState> = {},
): DeviceStore {
  return createStore<DeviceState>(() => ({
    isConnected: true,
    isForeground: true,
    isKeyboardVisible: false,
    isSplashVisible: true,
    appearance: 'system',
    clockOffset: 0,
    token: null,
    initialUrl: null,
    clipboardText: '',
    playedHaptics: [],
    shareOutcome: 'shared',
    sharedItems: [],
    pickedDocument: null,
    failingOperations: [],
    processId: 1,
    ...initialState,
  }));
}

/** Calls `listener` on each change of `key`, until the app process ends. */
export function subscribeToKey<Key extends keyof DeviceState>(
  store: DeviceStore,
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): Unsubscribe {
  const { processId } = store.getState();
  return store.subscribe((state, previousState) => {
    if (state.processId === processId && state[key] !== previousState[key]) {
      listener(state[key]);
    }
  });
}

export function throwIfFailing(
  store: DeviceStore,
  operation: FailableOperation,
): void {
  if (store.getState().failingOperations.includes(operation)) {
    throw new Error(`Simulated failure of ${operation}`);
  }
}
