import { UNDO_WINDOW_MS } from '../../src/domain/limits';
import { unwrap } from './support/phone';
import {
  buildTexts,
  createFile,
  launchPhone,
  setUpTwoPhones,
} from './support/scenarios';
import { advanceTime, flushPromises } from './support/time';

test('a file appears on a second phone with identical entries', async () => {
  const { first, second, fileId } = await setUpTwoPhones(['One', 'Two']);

  expect(second.getTexts(fileId)).toEqual(['One', 'Two']);
  expect(second.getEntries(fileId)).toEqual(first.getEntries(fileId));
});

test('100 queued entries take one request', async () => {
  const { first, fileId } = await setUpTwoPhones([]);
  await first.setConnected(false);
  buildTexts(100).forEach(text => first.actions.addEntry(fileId, { text }));
  const getRequests = first.recordRequests();

  await first.setConnected(true);

  expect(
    getRequests().filter(({ path }) => path.includes(fileId)),
  ).toMatchObject([{ method: 'POST', body: { entries: { length: 100 } } }]);
  expect(first.getStatus(fileId).state).toBe('saved');
});

test('a sync with nothing new takes two requests', async () => {
  const { first } = await setUpTwoPhones();
  createFile(first, ['One']);
  await flushPromises();
  const getRequests = first.recordRequests();

  await first.actions.syncNow();

  expect(getRequests().map(({ path }) => path)).toEqual([
    '/projects',
    '/files',
  ]);
});

test('an edit only pushes', async () => {
  const { first, fileId, entryId } = await setUpTwoPhones();
  const getRequests = first.recordRequests();

  first.actions.updateEntry(fileId, entryId, { score: 3 });
  first.actions.updateFile(fileId, { problem: 'Why?' });
  await flushPromises();

  expect(getRequests().map(({ method }) => method)).toEqual(['PUT', 'POST']);
});

test('offline edits to a row merge into one change with only the edited fields', async () => {
  const { first, fileId, entryId } = await setUpTwoPhones();
  await first.setConnected(false);
  first.actions.updateEntry(fileId, entryId, { score: 2, selected: true });
  first.actions.updateEntry(fileId, entryId, { score: 5, selected: false });
  const getRequests = first.recordRequests();

  await first.setConnected(true);

  expect(getRequests().find(({ method }) => method === 'POST')?.body).toEqual({
    entries: [
      {
        id: entryId,
        score: 5,
        updatedAt: expect.any(String),
        baseUpdatedAt: expect.any(String),
      },
    ],
  });
});

test('the outbox survives a restart', async () => {
  const { first, second, fileId } = await setUpTwoPhones([]);
  await first.setConnected(false);
  first.actions.addEntry(fileId, { text: 'Queued' });
  await first.restart();

  await first.setConnected(true);
  await second.actions.syncNow();

  expect(second.getTexts(fileId)).toEqual(['Queued']);
});

test('a write whose response is lost is retried as it was, with no duplicate', async () => {
  const { first, second, fileId } = await setUpTwoPhones([]);
  first.network.addFault({ kind: 'loseResponse' });
  const getRequests = first.recordRequests();
  const entryId = unwrap(first.actions.addEntry(fileId, { text: 'Once' }));
  await flushPromises();
  first.actions.updateEntry(fileId, entryId, { score: 1 });

  await advanceTime(1000);
  await second.actions.syncNow();

  expect(getRequests()[1]?.body).toEqual(getRequests()[0]?.body);
  expect(second.getEntries(fileId)).toMatchObject([{ text: 'Once', score: 1 }]);
  expect(first.notices).toEqual([]);
});

test('a file whose creation response is lost is created once', async () => {
  const phone = await launchPhone('owner');
  phone.network.addFault({ kind: 'loseResponse' });
  const fileId = createFile(phone, ['One']);

  await advanceTime(1000);

  const other = await launchPhone('owner');
  expect(Object.keys(other.state.files)).toEqual([fileId]);
  expect(other.getTexts(fileId)).toEqual(['One']);
  expect(phone.notices).toEqual([]);
});

test('text with a NUL and half a surrogate pair syncs without them', async () => {
  const { first, second, fileId } = await setUpTwoPhones([]);

  first.actions.addEntry(fileId, { text: 'a\0b\uD83D' });
  await flushPromises();
  await second.actions.syncNow();

  expect(second.getTexts(fileId)).toEqual(['ab']);
});

test('a deletion is sent only after its Undo window', async () => {
  const { first, fileId, entryId } = await setUpTwoPhones();
  const getRequests = first.recordRequests();
  first.actions.deleteEntry(fileId, entryId);

  await advanceTime(UNDO_WINDOW_MS - 1);
  expect(getRequests()).toEqual([]);
  await advanceTime(1);

  expect(getRequests()).toMatchObject([{ method: 'DELETE' }]);
});

test('a file deletion is sent after a restart inside its Undo window', async () => {
  const { first, second, fileId } = await setUpTwoPhones();
  first.actions.deleteFile(fileId);

  await first.restart();
  await second.actions.syncNow();

  expect(second.state.files).toEqual({});
});

test('an entry added and deleted offline is never sent', async () => {
  const { first, fileId } = await setUpTwoPhones([]);
  await first.setConnected(false);
  const entryId = unwrap(first.actions.addEntry(fileId, { text: 'Brief' }));

  first.actions.deleteEntry(fileId, entryId);
  await advanceTime(UNDO_WINDOW_MS);

  expect(first.getStatus(fileId).pendingCount).toBe(0);
});

test('one file’s failures do not hold up another', async () => {
  const { first, fileId } = await setUpTwoPhones();
  first.network.addFault({ kind: 'hang' }, { path: new RegExp(fileId) });
  first.actions.addEntry(fileId, { text: 'Stuck' });

  const otherFileId = createFile(first, ['Free']);
  await flushPromises();

  expect(first.getStatus(fileId).state).toBe('saving');
  expect(first.getStatus(otherFileId).state).toBe('saved');
});

test('a response that skips a revision fetches the snapshot', async () => {
  const { first, second, fileId } = await setUpTwoPhones([]);
  first.actions.addEntry(fileId, { text: 'First' });
  await flushPromises();

  second.actions.addEntry(fileId, { text: 'Second' });
  await flushPromises();

  expect(second.getTexts(fileId).sort()).toEqual(['First', 'Second']);
});

test('returning to the foreground syncs', async () => {
  const { first, second, fileId } = await setUpTwoPhones([]);
  second.device.setState({ isForeground: false });
  first.actions.addEntry(fileId, { text: 'Meanwhile' });
  await flushPromises();

  second.device.setState({ isForeground: true });
  await flushPromises();

  expect(second.getTexts(fileId)).toEqual(['Meanwhile']);
});
