import type { MailMessage } from '../../../dev/mail';
import { createMemoryServer } from '../../../dev/memoryServer';
import { startBackend, type Backend } from '../../../scripts/support/backend';
import type { Network } from '../../../src/services/network';
import { createNodeNetwork } from './nodeNetwork';

export interface TestServer {
  createNetwork(): Network;
  getMail(): MailMessage[];
  stop(): Promise<void>;
}

export async function startMemoryServer(): Promise<TestServer> {
  return { ...createMemoryServer(), stop: async () => {} };
}

export async function startDjangoServer(): Promise<TestServer> {
  return toTestServer(
    await startBackend({ databaseName: 'sparkfold_contract' }),
  );
}

export function toTestServer(backend: Backend): TestServer {
  return {
    createNetwork: () => createNodeNetwork(backend.url),
    getMail: () => backend.mailbox.messages,
    stop: backend.stop,
  };
}
