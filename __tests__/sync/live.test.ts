import { UNDO_WINDOW_MS } from '../../src/domain/limits';
import {
  selectDraft,
  selectIsWaitingForAnotherWriter,
  selectOnlineUserIds,
} from '../../src/store/selectors';
import { unwrap } from './support/phone';
import { launchPhone, setUpLiveFile } from './support/scenarios';
import { advanceTime, flushPromises } from './support/time';

test('old state plus events equals a fresh snapshot, without a request', async () => {
  const { owner, editor, fileId, entryId } = await setUpLiveFile(['A', 'B']);
  const getRequests = editor.recordRequests();

  const addedId = unwrap(owner.actions.addEntry(fileId, { text: 'C' }));
  await flushPromises();
  owner.actions.updateEntry(fileId, addedId, { text: 'D', score: 2 });
  owner.actions.moveEntry(fileId, addedId, 0);
  owner.actions.deleteEntry(fileId, entryId);
  await advanceTime(UNDO_WINDOW_MS);

  const fresh = await launchPhone('editor');
  expect(editor.getTexts(fileId)).toEqual(['D', 'B']);
  expect(editor.getEntries(fileId)).toEqual(fresh.getEntries(fileId));
  expect(editor.state.files[fileId]?.revision).toBe(
    fresh.state.files[fileId]?.revision,
  );
  expect(getRequests()).toEqual([]);
});

test('a title change arrives live', async () => {
  const { owner, editor, fileId } = await setUpLiveFile();

  owner.actions.updateFile(fileId, { title: 'Tea names' });
  await flushPromises();

  expect(editor.state.files[fileId]?.title).toBe('Tea names');
});

test('after a dropped socket, a phone catches up and keeps its queued edit', async () => {
  const { owner, editor, fileId, entryId } = await setUpLiveFile(['Old']);
  editor.network.setOffline(true);
  editor.actions.addEntry(fileId, { text: 'Queued' });
  owner.actions.addEntry(fileId, { text: 'Added' });
  owner.actions.deleteEntry(fileId, entryId);
  await advanceTime(UNDO_WINDOW_MS);

  editor.network.setOffline(false);
  await advanceTime(30_000);

  expect(editor.getTexts(fileId).sort()).toEqual(['Added', 'Queued']);
  expect(owner.getTexts(fileId)).toEqual(editor.getTexts(fileId));
});

test('the next event reveals a missed one', async () => {
  const { owner, editor, fileId } = await setUpLiveFile([]);
  editor.network.setDropsEvents(true);
  owner.actions.addEntry(fileId, { text: 'Missed' });
  await flushPromises();
  editor.network.setDropsEvents(false);

  owner.actions.addEntry(fileId, { text: 'Next' });
  await flushPromises();

  expect(editor.getTexts(fileId)).toEqual(['Missed', 'Next']);
});

test('a pong reveals a missed event', async () => {
  const { owner, editor, fileId } = await setUpLiveFile([]);
  editor.network.setDropsEvents(true);
  owner.actions.addEntry(fileId, { text: 'Missed' });
  await flushPromises();
  editor.network.setDropsEvents(false);

  await advanceTime(15_000);

  expect(editor.getTexts(fileId)).toEqual(['Missed']);
});

test('a socket that stops answering is replaced', async () => {
  const { editor } = await setUpLiveFile();
  const openSocket = jest.spyOn(editor.network, 'openSocket');
  editor.network.setDropsEvents(true);

  await advanceTime(26_000);

  expect(openSocket).toHaveBeenCalledTimes(1);
});

test('reconnection backs off', async () => {
  const { editor } = await setUpLiveFile();
  const openSocket = jest.spyOn(editor.network, 'openSocket');

  editor.network.setOffline(true);
  await advanceTime(60_000);

  expect(openSocket.mock.calls.length).toBeGreaterThanOrEqual(5);
  expect(openSocket.mock.calls.length).toBeLessThanOrEqual(7);
});

test('the socket is closed in the background, and open again in the foreground', async () => {
  const { owner, editor, fileId } = await setUpLiveFile();

  editor.device.setState({ isForeground: false });
  await flushPromises();
  expect(selectOnlineUserIds(owner.state, fileId)).toEqual([]);
  editor.device.setState({ isForeground: true });
  await flushPromises();

  expect(selectOnlineUserIds(owner.state, fileId)).toEqual([
    editor.getUserId(),
  ]);
});

test('closing the editor closes the socket', async () => {
  const { owner, fileId, unwatch } = await setUpLiveFile();

  unwatch();
  await flushPromises();

  expect(selectOnlineUserIds(owner.state, fileId)).toEqual([]);
});

test('presence expires when a member’s pings stop', async () => {
  const { owner, editor, fileId } = await setUpLiveFile();
  editor.device.setState({ isForeground: false });
  const token = editor.device.getState().token!;
  const handlers = { onMessage() {}, onClose() {} };
  editor.network.openSocket(`/files/${fileId}/live`, token, handlers);
  await flushPromises();
  expect(selectOnlineUserIds(owner.state, fileId)).toHaveLength(1);

  await advanceTime(40_000);

  expect(selectOnlineUserIds(owner.state, fileId)).toEqual([]);
});

test('a guest’s draft survives a change of role', async () => {
  const { owner, editor, fileId } = await setUpLiveFile();
  editor.actions.setDraft(fileId, 'composer', 'Half');

  await owner.actions.setGuestRole(fileId, editor.getUserId(), 'viewer');
  await flushPromises();

  expect(selectDraft(editor.state, fileId, 'composer')).toBe('Half');
  expect(editor.notices).toMatchObject([
    { type: 'accessEnded', cause: 'readOnly' },
  ]);
});

test('a removed guest loses the open file at once', async () => {
  const { owner, editor, fileId } = await setUpLiveFile();

  await owner.actions.removeGuest(fileId, editor.getUserId());
  await flushPromises();

  expect(editor.state.files).toEqual({});
  expect(editor.notices).toMatchObject([{ type: 'fileGone' }]);
});

test('a writer waits until another has added a segment', async () => {
  const { owner, editor, fileId } = await setUpLiveFile([], 'corpse');
  editor.actions.addEntry(fileId, { text: 'Once' });
  expect(editor.actions.addEntry(fileId, { text: 'more' })).toMatchObject({
    message: 'Waiting for another writer',
  });
  await flushPromises();

  owner.actions.addEntry(fileId, { text: 'upon' });
  await flushPromises();

  expect(selectIsWaitingForAnotherWriter(editor.state, fileId)).toBe(false);
});
