import type { StoreApi } from 'zustand/vanilla';
import type { Network } from '../../src/services/network';
import type { Actions } from '../../src/store/createAppStore';
import type { MailMessage } from '../mail';
import type { MemoryNetwork } from '../memoryServer';
import type { Seed, SeededFile } from '../seeds/seedTypes';
import type { StandInDevice } from '../standIns/standInDevice';
import type { PhoneSettings } from './phone/settings';

/** Dispatched on the panel's window each time the phone's page has loaded. */
export const PHONE_READY_EVENT = 'phoneready';

export type FaultControls = Pick<
  MemoryNetwork,
  'setDelay' | 'addFault' | 'clearFaults'
>;

export interface ServerConnection {
  network: Network;
  /** Only the in-memory server has these. */
  faults?: FaultControls;
  readMail(): Promise<MailMessage[]>;
}

/** How the panel and the end-to-end tests operate the phone's page. */
export interface PhoneControls extends ServerConnection {
  device: StandInDevice;
  settings: StoreApi<PhoneSettings>;
  /** Closes the app, applies `seed`, and launches it again. */
  seed(seed: Seed): Promise<SeededFile[]>;
  /** Closes the app, runs one store action, and launches it again. */
  runAction(name: keyof Actions, args: unknown[]): Promise<unknown>;
  restart(): void;
  erase(): void;
}

declare global {
  interface Window {
    phone: PhoneControls;
  }
}
