import type { ApiClient } from '../../../src/api/client';
import type { ApiResult } from '../../../src/api/result';
import { createId } from '../../../src/domain/ids';
import { unwrapResult } from '../../api/results';
import {
  createEntryWrite,
  setUpSharedFile,
  startRound,
} from '../support/fixtures';
import { createClient, createEmail, signUp } from '../support/participants';
import type { TestServer } from '../support/servers';
import { openSocket, subscribe } from '../support/sockets';

type SharedFile = Awaited<ReturnType<typeof setUpSharedFile>>;
type Permission = 'read' | 'write' | 'owner';
type Route = (
  api: ApiClient,
  fileId: string,
  roundId: string,
) => Promise<ApiResult<unknown>>;

interface Caller {
  name: string;
  createApi(file: SharedFile, server: TestServer): Promise<ApiClient>;
  /** The error code for each group of routes, or `ok`. */
  expected: Record<Permission, string>;
}

const ROUTES: Record<Permission, Record<string, Route>> = {
  read: { getFile: (api, fileId) => api.getFile(fileId) },
  write: {
    putEntry: (api, fileId) =>
      api.putEntry(fileId, createId(), createEntryWrite()),
    putEntryBatch: (api, fileId) =>
      api.putEntryBatch(fileId, [createEntryWrite()]),
    deleteEntry: (api, fileId) => api.deleteEntry(fileId, createId()),
    putVotes: (api, fileId, roundId) => api.putVotes(fileId, roundId, []),
  },
  owner: {
    putFile: (api, fileId) => api.putFile(fileId, { title: 'Renamed' }),
    inviteGuest: (api, fileId) =>
      api.inviteGuest(fileId, createEmail('viewer'), 'viewer'),
    removeGuest: (api, fileId) => api.removeGuest(fileId, createId()),
    createJoinCode: (api, fileId) => api.createJoinCode(fileId),
    deleteJoinCode: (api, fileId) => api.deleteJoinCode(fileId),
    putRound: (api, fileId, roundId) =>
      api.putRound(fileId, roundId, { kind: 'vote', durationSeconds: 900 }),
    endRound: (api, fileId, roundId) => api.endRound(fileId, roundId),
    deleteFile: (api, fileId) => api.deleteFile(fileId),
  },
};

const CALLERS: Caller[] = [
  {
    name: 'the owner',
    createApi: async ({ owner }) => owner.api,
    expected: { read: 'ok', write: 'ok', owner: 'ok' },
  },
  {
    name: 'an editor',
    createApi: async ({ editor }) => editor.api,
    expected: { read: 'ok', write: 'ok', owner: 'not_owner' },
  },
  {
    name: 'a viewer',
    createApi: async ({ viewer }) => viewer.api,
    expected: { read: 'ok', write: 'read_only', owner: 'not_owner' },
  },
  {
    name: 'an editor with collaborative off',
    async createApi({ owner, editor, fileId }) {
      await unwrapResult(owner.api.putFile(fileId, { collaborative: false }));
      return editor.api;
    },
    expected: {
      read: 'collaboration_off',
      write: 'collaboration_off',
      owner: 'not_owner',
    },
  },
  {
    name: 'a removed guest',
    async createApi({ owner, editor, fileId }) {
      await unwrapResult(owner.api.removeGuest(fileId, editor.id));
      return editor.api;
    },
    expected: { read: 'no_access', write: 'no_access', owner: 'no_access' },
  },
  {
    name: 'an outsider',
    createApi: async (_file, server) => (await signUp(server, 'outsider')).api,
    expected: { read: 'no_access', write: 'no_access', owner: 'no_access' },
  },
  {
    name: 'a signed-out caller',
    createApi: async (_file, server) => createClient(server.createNetwork()),
    expected: {
      read: 'not_authenticated',
      write: 'not_authenticated',
      owner: 'not_authenticated',
    },
  },
];

function getOutcome(result: ApiResult<unknown>): string {
  if (result.ok) {
    return 'ok';
  }
  return result.failure.kind === 'api'
    ? result.failure.code
    : result.failure.kind;
}

export function defineAccessTests(server: TestServer) {
  async function setUpCaller({ createApi }: Caller) {
    const file = await setUpSharedFile(server);
    const roundId = await startRound(file.owner, file.fileId, 'vote');
    return { ...file, roundId, api: await createApi(file, server) };
  }

  test.each(CALLERS)(
    'each route gives $name the answer for that role',
    async caller => {
      const { api, fileId, roundId } = await setUpCaller(caller);
      const outcomes: Record<string, string> = {};
      const expectedOutcomes: Record<string, string> = {};

      for (const permission of ['read', 'write', 'owner'] as const) {
        for (const [name, callRoute] of Object.entries(ROUTES[permission])) {
          outcomes[name] = getOutcome(await callRoute(api, fileId, roundId));
          expectedOutcomes[name] = caller.expected[permission];
        }
      }

      expect(outcomes).toEqual(expectedOutcomes);
    },
  );

  test.each(CALLERS)('only the owner changes a role: $name', async caller => {
    const { api, fileId, viewer } = await setUpCaller(caller);

    const result = await api.updateGuestRole(fileId, viewer.id, 'viewer');

    expect(getOutcome(result)).toBe(caller.expected.owner);
  });

  test.each(CALLERS.filter(({ expected }) => expected.read === 'ok'))(
    'the socket accepts $name',
    async caller => {
      const { api, fileId } = await setUpCaller(caller);

      const { readyRevision } = await subscribe({ api }, fileId);

      expect(readyRevision).toBe(
        (await unwrapResult(api.getFile(fileId))).file.revision,
      );
    },
  );

  test.each(CALLERS.filter(({ expected }) => expected.read !== 'ok'))(
    'the socket refuses $name',
    async caller => {
      const { api, fileId } = await setUpCaller(caller);

      const socket = openSocket({ api }, fileId);
      await socket.waitForClose();

      expect(socket.events).toEqual([]);
    },
  );
}
