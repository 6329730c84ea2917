import { createMemoryServer } from '../../memoryServer';
import type { ServerConnection } from '../phoneControls';

const STATE_KEY = 'sparkfold.memoryServer';

/** An in-memory server inside this page, which survives a reload. */
export function createMemoryConnection(): ServerConnection {
  const server = createMemoryServer();
  const savedState = localStorage.getItem(STATE_KEY);
  if (savedState) {
    server.restoreState(savedState);
  }
  server.subscribe(() => localStorage.setItem(STATE_KEY, server.saveState()));
  const network = server.createNetwork();
  return { network, faults: network, readMail: async () => server.getMail() };
}
