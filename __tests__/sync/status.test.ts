import type { Fault } from '../../dev/memoryServer';
import { UNDO_WINDOW_MS } from '../../src/domain/limits';
import { unwrap } from './support/phone';
import {
  buildTexts,
  createFile,
  launchPhone,
  setUpTwoPhones,
} from './support/scenarios';
import { advanceTime, flushPromises } from './support/time';

test('a file is saving while its request is in flight, then saved', async () => {
  const { first, fileId } = await setUpTwoPhones();
  const release = first.network.holdResponses();
  first.actions.addEntry(fileId, { text: 'New' });
  await flushPromises();
  expect(first.getStatus(fileId)).toMatchObject({ state: 'saving' });

  release();
  await flushPromises();

  expect(first.getStatus(fileId)).toEqual({
    state: 'saved',
    cause: null,
    pendingCount: 0,
  });
});

test('an offline edit is queued, and saved on reconnect', async () => {
  const { first, second, fileId } = await setUpTwoPhones([]);
  await first.setConnected(false);
  first.actions.addEntry(fileId, { text: 'Queued' });
  await advanceTime(60_000);
  expect(first.getStatus(fileId)).toMatchObject({
    state: 'offline',
    pendingCount: 1,
  });

  await first.setConnected(true);
  await second.actions.syncNow();

  expect(first.getStatus(fileId).state).toBe('saved');
  expect(second.getTexts(fileId)).toEqual(['Queued']);
});

describe.each<Fault>([
  { kind: 'hang' },
  { kind: 'loseRequest' },
  { kind: 'serverError' },
  { kind: 'captivePortal' },
  { kind: 'refuse', code: 'rate_limited' },
])('with the fault %j', fault => {
  async function recordStates(failureCount: number) {
    const { first, second, fileId } = await setUpTwoPhones([]);
    first.network.addFault(fault, { count: failureCount });
    const states = new Set<string>();
    first.appStore.store.subscribe(() =>
      states.add(first.getStatus(fileId).state),
    );
    first.actions.addEntry(fileId, { text: 'Kept' });
    await advanceTime(90_000);
    await second.actions.syncNow();
    return { states: [...states], texts: second.getTexts(fileId) };
  }

  test('two failures show no error', async () => {
    expect(await recordStates(2)).toEqual({
      states: ['saving', 'saved'],
      texts: ['Kept'],
    });
  });

  test('three failures show an error, and the retries go on', async () => {
    expect(await recordStates(3)).toEqual({
      states: ['saving', 'error', 'saved'],
      texts: ['Kept'],
    });
  });
});

test('Retry sends at once', async () => {
  const { first, fileId } = await setUpTwoPhones();
  first.network.addFault({ kind: 'serverError' }, { count: Infinity });
  first.actions.addEntry(fileId, { text: 'New' });
  await advanceTime(10_000);
  expect(first.getStatus(fileId).cause).toBe('serverUnavailable');
  first.network.clearFaults();

  await first.actions.syncNow();

  expect(first.state.syncStatus.state).toBe('saved');
});

test('retries back off, however often the user edits', async () => {
  const { first, fileId, entryId } = await setUpTwoPhones();
  first.network.addFault({ kind: 'serverError' }, { count: Infinity });
  const getRequests = first.recordRequests();

  for (const text of buildTexts(60)) {
    first.actions.updateEntry(fileId, entryId, { text });
    await advanceTime(1000);
  }

  expect(getRequests().length).toBeLessThanOrEqual(8);
});

test('Retry-After is honoured, even by a manual retry', async () => {
  const { first, fileId } = await setUpTwoPhones();
  first.network.addFault({
    kind: 'refuse',
    code: 'rate_limited',
    retryAfterSeconds: 60,
  });
  first.actions.addEntry(fileId, { text: 'New' });

  await advanceTime(59_000);
  await first.actions.syncNow();
  expect(first.getStatus(fileId).state).toBe('saving');
  await advanceTime(2000);

  expect(first.getStatus(fileId).state).toBe('saved');
});

describe('when the server’s file is full', () => {
  async function setUp() {
    const { first, second, fileId } = await setUpTwoPhones([], 'qa');
    const { entryIds } = first.actions.addEntries(
      fileId,
      buildTexts(98).map(text => ({ text, section: 'question' })),
    );
    await flushPromises();
    await second.actions.syncNow();
    await second.setConnected(false);
    const { addEntry } = second.actions;
    const parentId = unwrap(
      addEntry(fileId, { text: 'Q', section: 'question' }),
    );
    addEntry(fileId, { text: 'A', section: 'answer', parentId });
    first.actions.addEntry(fileId, { text: 'Idea 99', section: 'question' });
    first.actions.addEntry(fileId, { text: 'Idea 100', section: 'question' });
    await flushPromises();
    await second.setConnected(true);
    return { first, second, fileId, entryIds, parentId };
  }

  test('the refused entry stays on the phone with its child, marked', async () => {
    const { second, fileId, parentId } = await setUp();

    expect(second.getTexts(fileId)).toEqual(expect.arrayContaining(['Q', 'A']));
    expect(second.state.parkedCauses).toEqual({ [parentId]: 'entryLimit' });
    expect(second.getStatus(fileId)).toEqual({
      state: 'error',
      cause: 'entryLimit',
      pendingCount: 2,
    });
  });

  test('changes to other entries continue', async () => {
    const { first, second, fileId, entryIds } = await setUp();

    second.actions.updateEntry(fileId, entryIds[0]!, { text: 'Edited' });
    await flushPromises();
    await first.actions.syncNow();

    expect(first.getTexts(fileId)[0]).toBe('Edited');
  });

  test('it uploads once there is room', async () => {
    const { first, second, fileId, entryIds } = await setUp();

    entryIds.slice(0, 2).forEach(id => second.actions.deleteEntry(fileId, id));
    await advanceTime(UNDO_WINDOW_MS);
    await first.actions.syncNow();

    expect(first.getTexts(fileId)).toEqual(expect.arrayContaining(['Q', 'A']));
    expect(second.getStatus(fileId).state).toBe('saved');
  });

  test('deleting it drops its changes and its child’s', async () => {
    const { second, fileId, parentId } = await setUp();

    second.actions.deleteEntry(fileId, parentId);
    await advanceTime(UNDO_WINDOW_MS);

    expect(second.getStatus(fileId).state).toBe('saved');
  });
});

test('a file past the account’s limit is parked, and uploads after a deletion', async () => {
  const first = await launchPhone('owner');
  const second = await launchPhone('owner');
  const [otherFileId] = buildTexts(10).map(() => createFile(first));
  await flushPromises();
  const fileId = createFile(second, ['Eleventh']);
  await flushPromises();
  await second.actions.syncNow();
  expect(second.getStatus(fileId).cause).toBe('fileLimit');

  second.actions.deleteFile(otherFileId!);
  await advanceTime(UNDO_WINDOW_MS);
  await first.actions.syncNow();

  expect(first.getTexts(fileId)).toEqual(['Eleventh']);
});

test('an unlisted 4xx parks the change until a retry', async () => {
  const { first, fileId } = await setUpTwoPhones();
  first.network.addFault({ kind: 'refuse', code: 'request_too_large' });
  first.actions.addEntry(fileId, { text: 'New' });
  await advanceTime(60_000);
  expect(first.getStatus(fileId).cause).toBe('refused');

  await first.actions.syncNow();

  expect(first.getStatus(fileId).state).toBe('saved');
});
