import { UNDO_WINDOW_MS } from '../../src/domain/limits';
import { selectDraft } from '../../src/store/selectors';
import { unwrap } from './support/phone';
import {
  launchPhone,
  setUpSharedFile,
  setUpTwoPhones,
} from './support/scenarios';
import { advanceTime, flushPromises } from './support/time';

test('an entry that fails validation is undone, and the rest of its batch is saved', async () => {
  const { first, second, fileId } = await setUpTwoPhones([]);

  first.actions.addEntries(fileId, [
    { text: 'Invalid', section: 'unknown' },
    { text: 'Valid' },
  ]);
  await flushPromises();
  await second.actions.syncNow();

  expect(first.getTexts(fileId)).toEqual(['Valid']);
  expect(second.getTexts(fileId)).toEqual(['Valid']);
  expect(first.getRecoveredTexts()).toEqual(['Invalid']);
  expect(first.notices).toMatchObject([{ type: 'textRecovered' }]);
});

test('a demoted editor’s pending changes are undone, and their text is recovered', async () => {
  const { owner, editor, fileId, entryId } = await setUpSharedFile();
  await owner.actions.setGuestRole(fileId, editor.getUserId(), 'viewer');

  editor.actions.updateEntry(fileId, entryId, { text: 'Edited', score: 5 });
  editor.actions.addEntry(fileId, { text: 'Added' });
  await flushPromises();

  expect(editor.getEntries(fileId)).toMatchObject([{ text: '123', score: 0 }]);
  expect(editor.getRecoveredTexts().sort()).toEqual(['Added', 'Edited']);
  expect(editor.state.files[fileId]?.role).toBe('viewer');
  expect(editor.getStatus(fileId).state).toBe('saved');
});

test('a refused deletion brings the entry back', async () => {
  const { owner, editor, fileId } = await setUpSharedFile([]);
  const entryId = unwrap(editor.actions.addEntry(fileId, { text: 'Mine' }));
  await flushPromises();
  await owner.actions.setGuestRole(fileId, editor.getUserId(), 'viewer');

  editor.actions.deleteEntry(fileId, entryId);
  await advanceTime(UNDO_WINDOW_MS);

  expect(editor.getTexts(fileId)).toEqual(['Mine']);
  expect(editor.notices[0]).toMatchObject({ type: 'changeUndone' });
});

test('a consecutive segment from a second phone is undone and recovered', async () => {
  const { editor, fileId } = await setUpSharedFile(['Once'], 'corpse');
  const otherPhone = await launchPhone('editor');
  editor.actions.addEntry(fileId, { text: 'upon' });
  await flushPromises();

  otherPhone.actions.addEntry(fileId, { text: 'again' });
  await flushPromises();

  expect(otherPhone.getTexts(fileId)).toEqual(['Once', 'upon']);
  expect(otherPhone.state.recoveredTexts).toMatchObject([
    { text: 'again', cause: 'consecutiveSegment' },
  ]);
});

describe('when Collaborative is switched off', () => {
  async function setUp() {
    const { owner, editor, fileId } = await setUpSharedFile();
    await editor.setConnected(false);
    editor.actions.addEntry(fileId, { text: 'Pending' });
    editor.actions.setDraft(fileId, 'composer', 'Half');
    await owner.actions.setCollaborative(fileId, false);
    await editor.setConnected(true);
    return { owner, editor, fileId };
  }

  test('an editor keeps the Home row, the draft and the pending text', async () => {
    const { editor, fileId } = await setUp();

    expect(editor.state.files[fileId]?.collaborative).toBe(false);
    expect(editor.getTexts(fileId)).toEqual([]);
    expect(selectDraft(editor.state, fileId, 'composer')).toBe('Half');
    expect(editor.getRecoveredTexts()).toEqual(['Pending']);
    expect(editor.notices).toMatchObject([
      { type: 'accessEnded', cause: 'collaborationOff' },
    ]);
  });

  test('a later sync does not ask for the file again', async () => {
    const { editor } = await setUp();
    const getRequests = editor.recordRequests();

    await editor.actions.syncNow();

    expect(getRequests()).toHaveLength(2);
  });

  test('a new phone of the editor lists the file', async () => {
    const { fileId } = await setUp();

    const phone = await launchPhone('editor');

    expect(phone.state.files[fileId]).toMatchObject({ title: 'Café names' });
    expect(phone.notices).toEqual([]);
  });

  test('the entries return when it is switched on again', async () => {
    const { owner, editor, fileId } = await setUp();

    await owner.actions.setCollaborative(fileId, true);
    await editor.actions.syncNow();

    expect(editor.getTexts(fileId)).toEqual(['123']);
  });
});

test('a deleted file leaves a guest’s phone, with pending text and drafts recovered', async () => {
  const { owner, editor, fileId } = await setUpSharedFile();
  await editor.setConnected(false);
  editor.actions.addEntry(fileId, { text: 'Pending' });
  editor.actions.setDraft(fileId, 'composer', 'Half');
  owner.actions.deleteFile(fileId);
  await advanceTime(UNDO_WINDOW_MS);

  await editor.setConnected(true);

  expect(editor.state.files).toEqual({});
  expect(editor.getRecoveredTexts().sort()).toEqual(['Half', 'Pending']);
  expect(editor.notices).toMatchObject([
    { type: 'fileGone', cause: 'deleted', hasRecoveredText: true },
  ]);
});

test('a file missing from the list is fetched to learn that the guest was removed', async () => {
  const { owner, editor, fileId } = await setUpSharedFile();
  await owner.actions.removeGuest(fileId, editor.getUserId());

  await editor.actions.syncNow();

  expect(editor.state.files).toEqual({});
  expect(editor.notices).toMatchObject([
    { type: 'fileGone', cause: 'removed', hasRecoveredText: false },
  ]);
});

test('a shared file that answers 404 leaves the phone', async () => {
  const { editor, fileId } = await setUpSharedFile();
  editor.network.addFault({ kind: 'refuse', code: 'not_found' });

  editor.actions.addEntry(fileId, { text: 'Pending' });
  await flushPromises();

  expect(editor.state.files).toEqual({});
  expect(editor.getRecoveredTexts()).toEqual(['Pending']);
});

test('a draft is recovered when its entry was deleted while Collaborative was off', async () => {
  const { owner, editor, fileId, entryId } = await setUpSharedFile();
  editor.actions.setDraft(fileId, `answer/${entryId}`, 'Half');
  await owner.actions.setCollaborative(fileId, false);
  await editor.actions.syncNow();
  owner.actions.deleteEntry(fileId, entryId);
  await advanceTime(UNDO_WINDOW_MS);

  await owner.actions.setCollaborative(fileId, true);
  await editor.actions.syncNow();

  expect(editor.getRecoveredTexts()).toEqual(['Half']);
});
