import { pollUntil } from '../../../scripts/support/pollUntil';
import type { FileWrite, RoundWrite } from '../../../src/api/types';
import { createId } from '../../../src/domain/ids';
import { matchError, matchFieldError, unwrapResult } from '../../api/results';
import {
  addEntries,
  addEntry,
  addSeconds,
  createEntryWrite,
  editEntry,
  getSnapshot,
  getTexts,
  putNewEntry,
  setUpOwnFile,
  setUpSharedFile,
  startRound,
} from '../support/fixtures';
import type { TestServer } from '../support/servers';
import { subscribe } from '../support/sockets';

const TIMER = { kind: 'timer', durationSeconds: 600 } as const;
const PRIVATE_TEXT = 'Written in silence';

export function defineRoundTests(server: TestServer) {
  async function setUpRound(kind: RoundWrite['kind'], write?: FileWrite) {
    const sharedFile = await setUpSharedFile(server, write);
    return {
      ...sharedFile,
      roundId: await startRound(sharedFile.owner, sharedFile.fileId, kind),
    };
  }

  test('a new round is in the snapshot of every member', async () => {
    const { owner, viewer, fileId } = await setUpSharedFile(server);
    const id = createId();

    const round = await unwrapResult(
      owner.api.putRound(fileId, id, { ...TIMER, ideaGoal: 20 }),
    );

    expect((await getSnapshot(viewer, fileId)).round).toEqual({
      ...TIMER,
      id,
      ideaGoal: 20,
      startedAt: round.startedAt,
      endsAt: addSeconds(round.startedAt, TIMER.durationSeconds),
      hasEnded: false,
      entryCounts: [],
      voterIds: [],
      ballot: [],
      results: null,
    });
  });

  test.each<[string, FileWrite, RoundWrite['kind']]>([
    ['a file that is not collaborative', { collaborative: false }, 'timer'],
    ['a corpse', { collaborative: true, technique: 'corpse' }, 'silent'],
    ['Six Hats', { collaborative: true, technique: 'sixHats' }, 'vote'],
  ])(
    '%s refuses a round of a kind that it lacks',
    async (_name, write, kind) => {
      const { owner, fileId } = await setUpOwnFile(server, write);

      expect(
        await owner.api.putRound(fileId, createId(), { ...TIMER, kind }),
      ).toEqual(matchFieldError('kind'));
    },
  );

  test.each([
    [660, 660],
    [600, 600],
    [60, 600],
  ])(
    'repeating a 600 s round with %i s makes it %i s',
    async (durationSeconds, expectedSeconds) => {
      const { owner, fileId, roundId } = await setUpRound('timer');

      const round = await unwrapResult(
        owner.api.putRound(fileId, roundId, { ...TIMER, durationSeconds }),
      );

      expect(round.endsAt).toBe(addSeconds(round.startedAt, expectedSeconds));
    },
  );

  test('only one round runs at a time', async () => {
    const { owner, fileId } = await setUpRound('timer');

    expect(await owner.api.putRound(fileId, createId(), TIMER)).toEqual(
      matchError(409, 'round_conflict'),
    );
  });

  test('ending a round can be repeated', async () => {
    const { owner, fileId, roundId } = await setUpRound('timer');
    const round = await unwrapResult(owner.api.endRound(fileId, roundId));

    expect(await unwrapResult(owner.api.endRound(fileId, roundId))).toEqual({
      ...round,
      hasEnded: true,
    });
  });

  test('an ended round cannot be restarted', async () => {
    const { owner, fileId, roundId } = await setUpRound('timer');
    await unwrapResult(owner.api.endRound(fileId, roundId));

    expect(await owner.api.putRound(fileId, roundId, TIMER)).toEqual(
      matchError(409, 'round_conflict'),
    );
  });

  test('a round ends by itself when endsAt passes, and makes room for the next', async () => {
    const { owner, fileId } = await setUpOwnFile(server, {
      collaborative: true,
    });
    await startRound(owner, fileId, 'timer', 1);

    await pollUntil(
      'the round to end',
      async () => (await getSnapshot(owner, fileId)).round?.hasEnded,
    );
    const roundId = await startRound(owner, fileId, 'silent');

    expect((await getSnapshot(owner, fileId)).round?.id).toBe(roundId);
  });

  test('switching collaborative off ends the round', async () => {
    const { owner, fileId } = await setUpRound('silent');

    await unwrapResult(owner.api.putFile(fileId, { collaborative: false }));

    expect((await getSnapshot(owner, fileId)).round?.hasEnded).toBe(true);
  });

  test('in a silent round, each member sees earlier entries and only their own new ones', async () => {
    const { owner, editor, viewer, fileId } = await setUpSharedFile(server);
    await addEntry(owner, fileId, { text: 'Earlier' });
    await startRound(owner, fileId, 'silent');

    await addEntry(owner, fileId, { text: 'By the owner' });
    await addEntry(editor, fileId, { text: 'By the editor' });

    expect(await getTexts(owner, fileId)).toEqual(['Earlier', 'By the owner']);
    expect(await getTexts(editor, fileId)).toEqual([
      'Earlier',
      'By the editor',
    ]);
    expect(await getTexts(viewer, fileId)).toEqual(['Earlier']);
  });

  test('in a silent round, only its author sees the tombstone of a new entry', async () => {
    const { owner, editor, fileId } = await setUpRound('silent');
    const { id } = await addEntry(editor, fileId);

    await unwrapResult(editor.api.deleteEntry(fileId, id));

    expect((await getSnapshot(editor, fileId)).deletedEntryIds).toEqual([id]);
    expect((await getSnapshot(owner, fileId)).deletedEntryIds).toEqual([]);
  });

  test('in a silent round, other members get counts in place of entries', async () => {
    const { owner, editor, fileId } = await setUpRound('silent');
    const socket = await subscribe(owner, fileId);

    await addEntries(editor, fileId, 2);

    expect(await socket.waitForEvent('round.progress')).toEqual({
      type: 'round.progress',
      revision: socket.readyRevision + 1,
      entryCounts: [{ userId: editor.id, count: 2 }],
      voterIds: [],
    });
  });

  test("no payload that the owner receives in a silent round holds another member's text", async () => {
    const { owner, editor, fileId, roundId } = await setUpRound('silent');
    const socket = await subscribe(owner, fileId);
    const entry = await addEntry(editor, fileId, { text: PRIVATE_TEXT });
    await unwrapResult(editEntry(editor, entry, { score: 2 }));

    const responses = [
      await owner.api.listFiles(),
      await owner.api.getFile(fileId),
      await editEntry(owner, entry, { baseUpdatedAt: null }),
      await owner.api.putEntryBatch(fileId, [
        createEntryWrite({ id: entry.id }),
      ]),
      await owner.api.putRound(fileId, roundId, {
        kind: 'silent',
        durationSeconds: 900,
      }),
    ];

    await socket.waitForEvent('file.changed');
    expect(JSON.stringify([responses, socket.events])).not.toContain(
      PRIVATE_TEXT,
    );
  });

  test('a hidden entry can be neither deleted nor answered by another member', async () => {
    const { owner, editor, fileId } = await setUpRound('silent', {
      technique: 'qa',
    });
    const question = await addEntry(editor, fileId, { section: 'question' });

    await unwrapResult(owner.api.deleteEntry(fileId, question.id));
    const result = await putNewEntry(owner, fileId, {
      section: 'answer',
      parentId: question.id,
    });

    expect(result).toEqual(matchFieldError('parentId'));
    expect((await getSnapshot(editor, fileId)).entries).toEqual([question]);
  });

  test('ending a silent round reveals every entry', async () => {
    const { owner, editor, viewer, fileId, roundId } =
      await setUpRound('silent');
    await addEntry(editor, fileId, { text: PRIVATE_TEXT });
    const socket = await subscribe(viewer, fileId);

    await unwrapResult(owner.api.endRound(fileId, roundId));

    await socket.waitForEvent('file.changed');
    expect(await getTexts(viewer, fileId)).toEqual([PRIVATE_TEXT]);
  });
}
