import fc from 'fast-check';
import type { FileWrite } from '../../src/api/types';
import { unwrapResult } from '../api/results';
import { getSnapshot } from './support/fixtures';
import { signUp, type Participant } from './support/participants';
import {
  createIdPool,
  defineOperations,
  type IdPool,
  type Operation,
} from './support/randomOperations';
import {
  startDjangoServer,
  startMemoryServer,
  type TestServer,
} from './support/servers';
import { closeAllSockets, subscribe } from './support/sockets';

const SEED = Number(process.env.CONTRACT_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.CONTRACT_SEQUENCE_COUNT ?? 2);
const SEQUENCE_LENGTH = 80;
const ROLES = ['owner', 'editor', 'viewer', 'outsider'] as const;

/** Values that each server takes from its own clock, or words in its own way. */
const MASKED_KEYS = [
  'addedAt',
  'createdAt',
  'startedAt',
  'endsAt',
  'message',
  'email',
];
/** Lists that are sorted by user id, which differs between the servers. */
const UNORDERED_KEYS = ['entryCounts', 'voterIds'];

function normalizePayload(
  payload: unknown,
  participants: Participant[],
): unknown {
  const json = participants.reduce(
    (text, { id }, index) => text.replaceAll(id, ROLES[index]!),
    JSON.stringify(payload),
  );
  return JSON.parse(json, function (key, value) {
    if (
      MASKED_KEYS.includes(key) ||
      (key === 'updatedAt' && 'technique' in this)
    ) {
      return typeof value;
    }
    if (UNORDERED_KEYS.includes(key)) {
      return value.map((item: unknown) => JSON.stringify(item)).sort();
    }
    return key === 'fields' ? Object.keys(value).sort() : value;
  });
}

/** Returns every response, then the owner's final snapshot and events. */
async function runSequence(
  server: TestServer,
  technique: FileWrite['technique'],
  ids: IdPool,
  operations: Operation[],
) {
  const participants = await Promise.all(
    ROLES.map(role => signUp(server, role)),
  );
  const [owner, editor] = participants as [Participant, Participant];
  await unwrapResult(
    owner.api.putFile(ids.fileId, {
      title: 'Names',
      technique,
      collaborative: true,
    }),
  );
  await unwrapResult(owner.api.inviteGuest(ids.fileId, editor.email, 'editor'));
  const socket = await subscribe(owner, ids.fileId);

  const transcript: [string, unknown][] = [];
  for (const { callerIndex, description, run } of operations) {
    transcript.push([
      description,
      await run(participants[callerIndex]!.api, ids, participants),
    ]);
  }
  const snapshot = await getSnapshot(owner, ids.fileId);
  await socket.waitForRevision(snapshot.file.revision);
  socket.close();
  transcript.push(['final snapshot', snapshot], ['events', socket.events]);
  return transcript.map(step => normalizePayload(step, participants));
}

let memoryServer: TestServer;
let djangoServer: TestServer;

beforeAll(async () => {
  memoryServer = await startMemoryServer();
  djangoServer = await startDjangoServer();
});
afterEach(closeAllSockets);
afterAll(() => djangoServer.stop());

describe.each([
  ['brainstorm', defineOperations(null)],
  ['corpse', defineOperations(null)],
  ['qa', defineOperations('question', 'answer')],
] as const)('random requests to a %s file', (technique, operation) => {
  const sequences = fc.sample(
    fc.array(fc.noBias(operation), {
      minLength: SEQUENCE_LENGTH,
      maxLength: SEQUENCE_LENGTH,
    }),
    {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
    },
  );

  test.each(sequences.map((operations, index) => ({ operations, index })))(
    'sequence $index gets the same responses and events from both servers',
    async ({ operations }) => {
      const ids = createIdPool();

      const memoryTranscript = await runSequence(
        memoryServer,
        technique,
        ids,
        operations,
      );
      const djangoTranscript = await runSequence(
        djangoServer,
        technique,
        ids,
        operations,
      );

      expect(memoryTranscript).toEqual(djangoTranscript);
    },
  );
});
