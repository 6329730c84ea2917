import { createApiClient } from '../../src/api/client';
import { unwrapResult } from '../api/results';
import {
  addEntry,
  createFile,
  editEntry,
  getSnapshot,
} from '../contract/support/fixtures';
import { signUp } from '../contract/support/participants';
import { startDeployment } from './support/deployment';

const FILE_COUNT = 4;
const WRITERS_PER_FILE = 50;
/** The requests queue for the files' locks, which takes a while on a busy machine. */
const TIMEOUT_MS = 120_000;

test('200 concurrent writers on two workers all succeed, and each write is one revision', async () => {
  const { server } = await startDeployment({ workerCount: 2 });
  const owner = await signUp(server, 'owner');
  const fileIds = await Promise.all(
    Array.from({ length: FILE_COUNT }, () => createFile(owner)),
  );

  async function addAndEditEntry(fileId: string) {
    const api = createApiClient({
      network: server.createNetwork(),
      clock: { getTime: Date.now },
      token: owner.token,
      timeoutMs: TIMEOUT_MS,
    });
    const entry = await addEntry({ ...owner, api }, fileId);
    await unwrapResult(editEntry({ ...owner, api }, entry, { text: 'Edited' }));
  }
  await Promise.all(
    fileIds.flatMap(fileId =>
      Array.from({ length: WRITERS_PER_FILE }, () => addAndEditEntry(fileId)),
    ),
  );

  for (const fileId of fileIds) {
    const { file, entries } = await getSnapshot(owner, fileId);
    expect(entries.map(({ text }) => text)).toEqual(
      Array(WRITERS_PER_FILE).fill('Edited'),
    );
    expect(file.revision).toBe(1 + 2 * WRITERS_PER_FILE);
  }
});
