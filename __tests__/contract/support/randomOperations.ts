import fc from 'fast-check';
import type { ApiClient } from '../../../src/api/client';
import { createId } from '../../../src/domain/ids';
import { addSeconds, PAST_TIME } from './fixtures';
import type { Participant } from './participants';

/** The ids that operations choose from. Few, so that operations collide. */
export interface IdPool {
  fileId: string;
  entryIds: string[];
  roundIds: string[];
  projectIds: string[];
}

export interface Operation {
  callerIndex: number;
  /** Names the route and its arguments in a failure report. */
  description: string;
  run(
    api: ApiClient,
    ids: IdPool,
    participants: Participant[],
  ): Promise<unknown>;
}

const ENTRY_COUNT = 8;
const ROUND_COUNT = 3;
const PROJECT_COUNT = 2;
const PARTICIPANT_COUNT = 4;

export function createIdPool(): IdPool {
  const createIds = (length: number) => Array.from({ length }, createId);
  return {
    fileId: createId(),
    entryIds: createIds(ENTRY_COUNT),
    roundIds: createIds(ROUND_COUNT),
    projectIds: createIds(PROJECT_COUNT),
  };
}

const pickIndex = (length: number) => fc.nat(length - 1);
const entryIndex = pickIndex(ENTRY_COUNT);
const roundIndex = pickIndex(ROUND_COUNT);
const projectIndex = pickIndex(PROJECT_COUNT);
const participantIndex = pickIndex(PARTICIPANT_COUNT);
const mostlyOwnerIndex = fc.oneof(
  { arbitrary: fc.constant(0), weight: 5 },
  participantIndex,
);
const mostlyWriterIndex = fc.oneof(
  { arbitrary: fc.nat(1), weight: 3 },
  participantIndex,
);
const role = fc.constantFrom('editor', 'viewer');
const text = fc.constantFrom('Kite', ' Café 😀 ', 'Cup', 'Lamp', ' ');
const timestamp = fc.nat(5).map(seconds => addSeconds(PAST_TIME, seconds));

function defineOperation<Input>(
  name: string,
  callerIndex: fc.Arbitrary<number>,
  input: fc.Arbitrary<Input>,
  run: (
    api: ApiClient,
    ids: IdPool,
    input: Input,
    participants: Participant[],
  ) => Promise<unknown>,
): fc.Arbitrary<Operation> {
  return fc.tuple(callerIndex, input).map(([index, value]) => ({
    callerIndex: index,
    description: `participant ${index}: ${name} ${JSON.stringify(value)}`,
    run: (api, ids, participants) => run(api, ids, value, participants),
  }));
}

/** `childSection` is the section whose entries need a parent, if the technique has one. */
export function defineOperations(
  section: string | null,
  childSection?: string,
): fc.Arbitrary<Operation> {
  const entryWrite = fc.record(
    {
      index: entryIndex,
      parentIndex: entryIndex,
      updatedAt: timestamp,
      text,
      baseUpdatedAt: fc.option(timestamp),
      score: fc.nat(5),
      order: fc.integer({ min: -2, max: 4 }),
    },
    { requiredKeys: ['index', 'updatedAt'] },
  );
  type Write =
    typeof entryWrite extends fc.Arbitrary<infer Value> ? Value : never;
  const toBatchItem = (
    { entryIds }: IdPool,
    { index, parentIndex, ...fields }: Write,
  ) => ({
    ...fields,
    id: entryIds[index]!,
    ...(childSection && parentIndex !== undefined
      ? { section: childSection, parentId: entryIds[parentIndex] }
      : { section }),
  });

  const putEntry = defineOperation(
    'putEntry',
    mostlyWriterIndex,
    entryWrite,
    (api, ids, write) => {
      const { id, ...body } = toBatchItem(ids, write);
      return api.putEntry(ids.fileId, id, body);
    },
  );

  return fc.oneof(
    { arbitrary: putEntry, weight: 5 },
    defineOperation(
      'putEntryBatch',
      mostlyWriterIndex,
      fc.array(entryWrite, { maxLength: 4 }),
      (api, ids, writes) =>
        api.putEntryBatch(
          ids.fileId,
          writes.map(write => toBatchItem(ids, write)),
        ),
    ),
    defineOperation(
      'deleteEntry',
      mostlyWriterIndex,
      entryIndex,
      (api, ids, index) => api.deleteEntry(ids.fileId, ids.entryIds[index]!),
    ),
    defineOperation(
      'putFile',
      mostlyOwnerIndex,
      fc.record(
        {
          title: text,
          baseContentRevision: fc.nat(2),
          collaborative: fc.constantFrom(true, true, false),
          index: projectIndex,
        },
        { requiredKeys: ['index'] },
      ),
      (api, ids, { index, ...write }) =>
        api.putFile(ids.fileId, { ...write, projectId: ids.projectIds[index] }),
    ),
    defineOperation(
      'putOrDeleteProject',
      mostlyOwnerIndex,
      fc.tuple(
        projectIndex,
        fc.option(text),
        fc.option(text, { nil: undefined, freq: 2 }),
      ),
      (api, { projectIds }, [index, title, baseTitle]) =>
        title === null
          ? api.deleteProject(projectIds[index]!)
          : api.putProject(projectIds[index]!, { title, baseTitle }),
    ),
    defineOperation(
      'inviteGuest',
      mostlyOwnerIndex,
      fc.tuple(participantIndex, role),
      (api, ids, [index, guestRole], participants) =>
        api.inviteGuest(ids.fileId, participants[index]!.email, guestRole),
    ),
    defineOperation(
      'updateOrRemoveGuest',
      mostlyOwnerIndex,
      fc.tuple(participantIndex, fc.option(role)),
      (api, ids, [index, guestRole], participants) =>
        guestRole === null
          ? api.removeGuest(ids.fileId, participants[index]!.id)
          : api.updateGuestRole(ids.fileId, participants[index]!.id, guestRole),
    ),
    defineOperation(
      'putRound',
      mostlyOwnerIndex,
      fc.record({
        index: roundIndex,
        kind: fc.constantFrom('silent', 'vote', 'timer'),
        durationSeconds: fc.constantFrom(600, 900),
      }),
      (api, ids, { index, ...write }) =>
        api.putRound(ids.fileId, ids.roundIds[index]!, write),
    ),
    defineOperation(
      'endRound',
      mostlyOwnerIndex,
      roundIndex,
      (api, ids, index) => api.endRound(ids.fileId, ids.roundIds[index]!),
    ),
    defineOperation(
      'putVotes',
      mostlyWriterIndex,
      fc.array(pickIndex(ENTRY_COUNT / 2 + 1), { maxLength: 3 }),
      (api, ids, indexes) =>
        sendBallotToEachRound(
          api,
          ids,
          indexes.map(index => ids.entryIds[index]!),
        ),
    ),
    defineOperation(
      'getFile',
      mostlyWriterIndex,
      fc.constant(null),
      (api, ids) => api.getFile(ids.fileId),
    ),
  );
}

async function sendBallotToEachRound(
  api: ApiClient,
  { fileId, roundIds }: IdPool,
  entryIds: string[],
) {
  const results = [];
  for (const roundId of roundIds) {
    results.push(await api.putVotes(fileId, roundId, entryIds));
  }
  return results;
}
