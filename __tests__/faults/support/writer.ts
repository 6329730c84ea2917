import { findSignInCode } from '../../../dev/mail';
import { createStandInDevice } from '../../../dev/standIns/standInDevice';
import { pollUntil } from '../../../scripts/support/pollUntil';
import { createEmitter } from '../../../src/domain/emitter';
import type { Notice } from '../../../src/domain/notices';
import type { Network } from '../../../src/services/network';
import { createAppStore } from '../../../src/store/createAppStore';
import {
  selectEntries,
  selectFileSyncStatus,
} from '../../../src/store/selectors';
import type { TestServer } from '../../contract/support/servers';
import { unwrap } from '../../sync/support/phone';
import { addCleanup } from './deployment';

/** After this many ideas a writer edits them in turn, so three writers stay under the entry limit. */
const MAX_IDEA_COUNT = 30;

export type Writer = Awaited<ReturnType<typeof launchWriter>>;

/** `statuses` has each response's status, or 0 for a request that got no response. */
function observeNetwork(network: Network) {
  const statuses: number[] = [];
  const sentWrites = createEmitter();

  async function fetch(request: Request): Promise<Response> {
    let status = 0;
    try {
      const pendingResponse = network.fetch(request);
      if (request.method !== 'GET') {
        sentWrites.emit();
      }
      const response = await pendingResponse;
      status = response.status;
      return response;
    } finally {
      statuses.push(status);
    }
  }

  return {
    network: { ...network, fetch },
    statuses,
    waitForWriteRequest: () =>
      new Promise<void>(resolve => sentWrites.subscribe(resolve)),
  };
}

/** A phone with the real store and sync engine, signed in as `email` with the file open. */
export async function launchWriter(
  server: TestServer,
  name: string,
  email: string,
  fileId: string,
) {
  const { network, statuses, waitForWriteRequest } = observeNetwork(
    server.createNetwork(),
  );
  const notices: Notice[] = [];
  const device = createStandInDevice({ network });
  const { store, actions, subscribeToNotices, dispose } = await createAppStore(
    device.services,
  );
  subscribeToNotices(notice => notices.push(notice));
  addCleanup(dispose);

  unwrap(await actions.requestSignInCode(email));
  unwrap(
    await actions.verifySignInCode(
      email,
      findSignInCode(server.getMail(), email) ?? '',
    ),
  );
  await pollUntil(
    `${name} to download the file`,
    () => store.getState().files[fileId]?.revision,
  );
  actions.watchFile(fileId);

  const textByEntryId = new Map<string, string>();
  let savedCount = 0;
  let isWriting = false;

  function writeNextText() {
    const text = `${name} ${savedCount}`;
    let entryId = [...textByEntryId.keys()][savedCount % MAX_IDEA_COUNT];
    if (entryId) {
      unwrap(actions.updateEntry(fileId, entryId, { text }));
    } else {
      entryId = unwrap(actions.addEntry(fileId, { text }));
    }
    textByEntryId.set(entryId, text);
  }

  // Not polled, so that the next write starts at once.
  function waitUntilSaved() {
    return new Promise<void>(resolve => {
      const unsubscribe = store.subscribe(state => {
        if (selectFileSyncStatus(state, fileId).state === 'saved') {
          unsubscribe();
          resolve();
        }
      });
    });
  }

  async function writeUntilStopped() {
    while (isWriting) {
      writeNextText();
      await waitUntilSaved();
      savedCount += 1;
    }
  }

  return {
    statuses,
    waitForWriteRequest,
    notices,
    textByEntryId,
    getSavedCount: () => savedCount,
    getState: store.getState,
    getEntries: () => selectEntries(store.getState(), fileId),
    /** Writes one text at a time. The returned function stops, once the last one is saved. */
    startWriting() {
      isWriting = true;
      const writing = writeUntilStopped();
      return () => {
        isWriting = false;
        return writing;
      };
    },
  };
}
