import {
  selectDraft,
  selectRound,
  selectRoundEndTime,
} from '../../src/store/selectors';
import { unwrap, type Phone } from '../sync/support/phone';
import {
  createFile,
  launchPhone,
  setUpLiveFile,
} from '../sync/support/scenarios';
import { advanceTime, flushPromises } from '../sync/support/time';

function getRemainingMs(phone: Phone, fileId: string) {
  const endTime = selectRoundEndTime(phone.state, fileId)!;
  return endTime - phone.device.services.clock.getTime();
}

describe('a timer on one phone', () => {
  async function setUp() {
    const phone = await launchPhone();
    const fileId = createFile(phone);
    await phone.setConnected(false);
    const options = { kind: 'timer', durationSeconds: 60 } as const;
    unwrap(await phone.actions.startRound(fileId, options));
    return { phone, fileId };
  }

  test('keeps running through a restart', async () => {
    const { phone, fileId } = await setUp();
    await advanceTime(20_000);

    await phone.restart();

    expect(getRemainingMs(phone, fileId)).toBe(40_000);
  });

  test('ends with one notice', async () => {
    const { phone, fileId } = await setUp();

    await advanceTime(90_000);

    expect(selectRound(phone.state, fileId)?.hasEnded).toBe(true);
    expect(phone.notices).toMatchObject([{ type: 'roundEnded', fileId }]);
  });

  test('runs on past its first end once extended', async () => {
    const { phone, fileId } = await setUp();

    await phone.actions.extendRound(fileId, 60);
    await advanceTime(90_000);

    expect(selectRound(phone.state, fileId)?.hasEnded).toBe(false);
    expect(getRemainingMs(phone, fileId)).toBe(30_000);
  });

  test('is hidden once ended and dismissed', async () => {
    const { phone, fileId } = await setUp();

    await phone.actions.endRound(fileId);
    phone.actions.dismissRound(fileId);

    expect(selectRound(phone.state, fileId)).toBeUndefined();
  });
});

test('two phones whose clocks are 71 s apart agree on a shared timer', async () => {
  const { owner, editor, fileId } = await setUpLiveFile();
  editor.device.setState({ clockOffset: 71_000 });

  await owner.actions.startRound(fileId, {
    kind: 'timer',
    durationSeconds: 60,
  });
  await advanceTime(10_000);

  expect(getRemainingMs(owner, fileId)).toBe(50_000);
  expect(getRemainingMs(editor, fileId)).toBe(50_000);
  expect(editor.notices).toEqual([]);
});

describe('a silent round', () => {
  async function setUp() {
    const { owner, editor, fileId } = await setUpLiveFile([]);
    const options = { kind: 'silent', durationSeconds: 60 } as const;
    unwrap(await owner.actions.startRound(fileId, options));
    owner.actions.addEntry(fileId, { text: 'Private' });
    await flushPromises();
    return { owner, editor, fileId };
  }

  test('shows counts, and no payload has another’s text', async () => {
    const { owner, editor, fileId } = await setUp();

    editor.actions.addEntry(fileId, { text: 'Mine' });
    await editor.actions.syncNow();

    const { getRequestLog, getEventLog } = editor.network;
    expect(JSON.stringify([getRequestLog(), getEventLog()])).not.toContain(
      'Private',
    );
    expect(editor.getTexts(fileId)).toEqual(['Mine']);
    expect(selectRound(editor.state, fileId)?.entryCounts).toEqual({
      [owner.getUserId()]: 1,
      [editor.getUserId()]: 1,
    });
  });

  test('reveals its entries when its time runs out, and keeps a draft', async () => {
    const { editor, fileId } = await setUp();
    editor.actions.setDraft(fileId, 'composer', 'Half');

    await advanceTime(60_000);

    expect(editor.getTexts(fileId)).toEqual(['Private']);
    expect(selectDraft(editor.state, fileId, 'composer')).toBe('Half');
    expect(editor.notices).toMatchObject([{ type: 'roundEnded' }]);
  });

  test('reveals its entries when the owner ends it', async () => {
    const { owner, editor, fileId } = await setUp();

    unwrap(await owner.actions.endRound(fileId));
    await flushPromises();

    expect(editor.getTexts(fileId)).toEqual(['Private']);
    expect(editor.notices).toMatchObject([{ type: 'roundEnded' }]);
  });

  test('reveals its entries to a phone that was offline at the end, and takes its queue', async () => {
    const { owner, editor, fileId } = await setUp();
    await editor.setConnected(false);
    editor.actions.addEntry(fileId, { text: 'Queued' });
    await advanceTime(90_000);

    await editor.setConnected(true);

    expect(editor.getTexts(fileId).sort()).toEqual(['Private', 'Queued']);
    expect(owner.getTexts(fileId)).toEqual(editor.getTexts(fileId));
  });

  test('withholds an entry that was queued offline and sent before the end', async () => {
    const { owner, editor, fileId } = await setUp();
    await editor.setConnected(false);
    editor.actions.addEntry(fileId, { text: 'Queued' });

    await editor.setConnected(true);

    expect(owner.getTexts(fileId)).toEqual(['Private']);
    expect(editor.getTexts(fileId)).toEqual(['Queued']);
  });
});

describe('a vote', () => {
  async function setUp() {
    const scenario = await setUpLiveFile();
    const options = { kind: 'vote', durationSeconds: 60 } as const;
    unwrap(await scenario.owner.actions.startRound(scenario.fileId, options));
    await flushPromises();
    return scenario;
  }

  test('shows a ballot before the server confirms it', async () => {
    const { editor, fileId, entryId } = await setUp();

    editor.actions.castVotes(fileId, [entryId]);

    expect(selectRound(editor.state, fileId)?.ballot).toEqual([entryId]);
  });

  test('reverts a ballot that could not be sent', async () => {
    const { editor, fileId, entryId } = await setUp();
    editor.network.addFault({ kind: 'loseRequest' });

    const result = await editor.actions.castVotes(fileId, [entryId]);

    expect(result).toMatchObject({ reason: 'serverUnavailable' });
    expect(selectRound(editor.state, fileId)?.ballot).toEqual([]);
  });

  test('needs a connection', async () => {
    const { editor, fileId, entryId } = await setUp();
    await editor.setConnected(false);

    expect(await editor.actions.castVotes(fileId, [entryId])).toMatchObject({
      reason: 'offline',
    });
  });

  test('shows who has voted, and totals only at the end', async () => {
    const { owner, editor, fileId, entryId } = await setUp();
    await editor.actions.castVotes(fileId, [entryId, entryId]);
    await flushPromises();
    expect(selectRound(owner.state, fileId)).toMatchObject({
      voterIds: [editor.getUserId()],
      ballot: [],
      results: [],
    });

    await advanceTime(60_000);

    expect(selectRound(owner.state, fileId)?.results).toEqual([
      { entryId, voteCount: 2, rank: 1 },
    ]);
  });
});
