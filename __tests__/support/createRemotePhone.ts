import type { MemoryServer } from '../../dev/memoryServer';
import { applySeed, runHeadless } from '../../dev/seeds/applySeed';
import type { Seed } from '../../dev/seeds/seedTypes';
import { createStandInDevice } from '../../dev/standIns/standInDevice';
import type { Actions } from '../../src/store/createAppStore';

/** Another person's phone on `server`, with no screens. */
export async function createRemotePhone(server: MemoryServer, seed: Seed) {
  const device = createStandInDevice({ network: server.createNetwork() });
  return {
    files: await applySeed(device, seed, server.getMail),

    /** Syncs, runs `callback`, and syncs again. */
    run: <Value>(callback: (actions: Actions) => Value | Promise<Value>) =>
      runHeadless(device, callback),
  };
}
