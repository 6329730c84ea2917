import { createId } from '../../../src/domain/ids';
import { matchError, matchFieldError, unwrapResult } from '../../api/results';
import {
  addEntry,
  getSnapshot,
  setUpSharedFile,
  startRound,
} from '../support/fixtures';
import type { Participant } from '../support/participants';
import type { TestServer } from '../support/servers';
import { subscribe } from '../support/sockets';

export function defineVoteTests(server: TestServer) {
  async function setUpVote() {
    const sharedFile = await setUpSharedFile(server);
    const { owner, fileId } = sharedFile;
    const { id: firstId } = await addEntry(owner, fileId);
    const { id: secondId } = await addEntry(owner, fileId);
    const { id: thirdId } = await addEntry(owner, fileId);
    const roundId = await startRound(owner, fileId, 'vote');
    return {
      ...sharedFile,
      firstId,
      secondId,
      thirdId,
      putVotes: (voter: Participant, entryIds: string[]) =>
        voter.api.putVotes(fileId, roundId, entryIds),
      endVote: () => unwrapResult(owner.api.endRound(fileId, roundId)),
    };
  }

  test('a ballot may repeat an entry, and replaces the previous one', async () => {
    const { editor, firstId, secondId, putVotes } = await setUpVote();
    await unwrapResult(putVotes(editor, [firstId]));

    const round = await unwrapResult(putVotes(editor, [secondId, secondId]));

    expect(round).toMatchObject({
      ballot: [secondId, secondId],
      voterIds: [editor.id],
      results: null,
    });
  });

  test('an empty ballot withdraws the votes', async () => {
    const { editor, firstId, putVotes } = await setUpVote();
    await unwrapResult(putVotes(editor, [firstId]));

    expect(await unwrapResult(putVotes(editor, []))).toMatchObject({
      ballot: [],
      voterIds: [],
    });
  });

  test('a ballot of 4 is refused', async () => {
    const { editor, firstId, putVotes } = await setUpVote();

    expect(await putVotes(editor, Array(4).fill(firstId))).toEqual(
      matchFieldError('entryIds'),
    );
  });

  test('a ballot with an unknown entry is refused', async () => {
    const { editor, putVotes } = await setUpVote();

    expect(await putVotes(editor, [createId()])).toEqual(
      matchFieldError('entryIds'),
    );
  });

  test('a deleted entry drops out of stored and incoming ballots', async () => {
    const { owner, editor, fileId, firstId, secondId, putVotes } =
      await setUpVote();
    await unwrapResult(putVotes(editor, [firstId, secondId]));

    await unwrapResult(owner.api.deleteEntry(fileId, firstId));

    expect((await getSnapshot(editor, fileId)).round?.ballot).toEqual([
      secondId,
    ]);
    expect(
      (await unwrapResult(putVotes(owner, [firstId, secondId]))).ballot,
    ).toEqual([secondId]);
  });

  test("the owner learns who has voted, but no payload holds another member's ballot", async () => {
    const { owner, editor, fileId, firstId, secondId, putVotes } =
      await setUpVote();
    const socket = await subscribe(owner, fileId);

    await unwrapResult(putVotes(editor, [firstId]));

    const progress = await socket.waitForEvent('round.progress');
    const rounds = [
      (await getSnapshot(owner, fileId)).round,
      await unwrapResult(putVotes(owner, [secondId])),
    ];
    expect(progress.voterIds).toEqual([editor.id]);
    expect(JSON.stringify([rounds, socket.events])).not.toContain(firstId);
  });

  test('totals appear when the vote ends, and equal totals share a rank', async () => {
    const {
      owner,
      editor,
      viewer,
      fileId,
      firstId,
      secondId,
      thirdId,
      putVotes,
      endVote,
    } = await setUpVote();
    await unwrapResult(putVotes(owner, [firstId, firstId, thirdId]));
    await unwrapResult(putVotes(editor, [secondId, secondId]));

    await endVote();

    const { round } = await getSnapshot(viewer, fileId);
    expect(round?.ballot).toEqual([]);
    expect(round?.results).toEqual([
      ...[firstId, secondId]
        .sort()
        .map(entryId => ({ entryId, votes: 2, rank: 1 })),
      { entryId: thirdId, votes: 1, rank: 3 },
    ]);
  });

  test("a demoted guest's ballot is not counted", async () => {
    const { owner, editor, fileId, firstId, putVotes, endVote } =
      await setUpVote();
    await unwrapResult(putVotes(editor, [firstId]));

    await unwrapResult(owner.api.updateGuestRole(fileId, editor.id, 'viewer'));

    expect(await endVote()).toMatchObject({ voterIds: [], results: [] });
  });

  test('a ballot after the end is refused', async () => {
    const { editor, firstId, putVotes, endVote } = await setUpVote();
    await endVote();

    expect(await putVotes(editor, [firstId])).toEqual(
      matchError(409, 'round_conflict'),
    );
  });
}
