import fc from 'fast-check';
import type { FileWrite, RoundWrite } from '../../src/api/types';
import { unwrapResult } from '../api/results';
import { addEntry, getSnapshot } from './support/fixtures';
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
const SEQUENCE_LENGTH = 60;
const ROLES = ['owner', 'editor', 'viewer', 'outsider'] as const;

interface Scenario {
  technique: FileWrite['technique'];
  roundKind: RoundWrite['kind'];
  section: string | null;
  childSection?: string;
}

const SCENARIOS: Scenario[] = [
  { technique: 'brainstorm', roundKind: 'vote', section: null },
  { technique: 'corpse', roundKind: 'timer', section: null },
  {
    technique: 'qa',
    roundKind: 'silent',
    section: 'question',
    childSection: 'answer',
  },
];

/** Values that each server takes from its own clock, or words in its own way. */
const MASKED_KEYS = [
  'addedAt',
  'createdAt',
  'databaseEpoch',
  'invitedAt',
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
    (text, { id, email }, index) =>
      text
        .replaceAll(id, ROLES[index]!)
        // A pending guest's name derives from their address, which differs between the servers.
        .replaceAll(`"${email.split('@')[0]}"`, `"pending ${ROLES[index]}"`),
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

/** A collaborative file with an editor, a viewer, 4 entries and a running round. */
async function setUpScenario(
  server: TestServer,
  { technique, section, roundKind }: Scenario,
  { fileId, entryIds, roundIds }: IdPool,
) {
  const participants = await Promise.all(
    ROLES.map(role => signUp(server, role)),
  );
  const [owner, editor, viewer] = participants as [
    Participant,
    Participant,
    Participant,
  ];
  await unwrapResult(
    owner.api.putFile(fileId, {
      title: 'Names',
      technique,
      collaborative: true,
    }),
  );
  await unwrapResult(owner.api.inviteGuest(fileId, editor.email, 'editor'));
  await unwrapResult(owner.api.inviteGuest(fileId, viewer.email, 'viewer'));
  for (const [index, id] of entryIds.slice(0, 4).entries()) {
    await addEntry(index % 2 === 0 ? owner : editor, fileId, { id, section });
  }
  await unwrapResult(
    owner.api.putRound(fileId, roundIds[0]!, {
      kind: roundKind,
      durationSeconds: 600,
    }),
  );
  return { participants, owner, editor };
}

/** Returns every response, then the owner's events and the file after the editor's account is deleted. */
async function runSequence(
  server: TestServer,
  scenario: Scenario,
  ids: IdPool,
  operations: Operation[],
) {
  const { participants, owner, editor } = await setUpScenario(
    server,
    scenario,
    ids,
  );
  const socket = await subscribe(owner, ids.fileId);

  const transcript: [string, unknown][] = [];
  for (const { callerIndex, description, run } of operations) {
    transcript.push([
      description,
      await run(participants[callerIndex]!.api, ids, participants),
    ]);
  }
  for (const roundId of ids.roundIds) {
    transcript.push([
      'endRound',
      await owner.api.endRound(ids.fileId, roundId),
    ]);
  }
  await unwrapResult(editor.api.deleteAccount());
  const snapshot = await getSnapshot(owner, ids.fileId);
  await socket.waitForRevision(snapshot.file.revision);
  transcript.push(['events', socket.events], ['final snapshot', snapshot]);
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

describe.each(SCENARIOS)('random requests to a $technique file', scenario => {
  const operation = defineOperations(scenario.section, scenario.childSection);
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
        scenario,
        ids,
        operations,
      );
      const djangoTranscript = await runSequence(
        djangoServer,
        scenario,
        ids,
        operations,
      );

      expect(memoryTranscript).toEqual(djangoTranscript);
    },
  );
});
