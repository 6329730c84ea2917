import { UNDO_WINDOW_MS } from '../../src/domain/limits';
import { selectOwnFileCount } from '../../src/store/selectors';
import { unwrap } from '../sync/support/phone';
import {
  buildTexts,
  createFile,
  launchPhone,
  setUpFileOverEntryLimit,
  setUpSharedFile,
} from '../sync/support/scenarios';
import { advanceTime, flushPromises } from '../sync/support/time';

test('a file and its entries survive a restart', async () => {
  const phone = await launchPhone();
  const fileId = createFile(phone, ['One', 'Two']);
  const { files, entriesByFileId } = phone.state;

  await phone.restart();

  expect(phone.state).toMatchObject({ files, entriesByFileId });
  expect(phone.getStatus(fileId).state).toBe('savedLocally');
});

test('signed-out use sends no request', async () => {
  const phone = await launchPhone();

  createFile(phone, ['One']);
  await phone.actions.syncNow();

  expect(phone.network.getRequestLog()).toEqual([]);
});

test('the eleventh file is refused', async () => {
  const phone = await launchPhone();
  buildTexts(10).forEach(() => createFile(phone));

  const result = phone.actions.createFile({ technique: 'qa', title: 'More' });

  expect(result).toMatchObject({ reason: 'fileLimit' });
  expect(selectOwnFileCount(phone.state)).toBe(10);
});

test.each([
  ['entryLimit', buildTexts(101)],
  ['emptyText', ['One', ' ']],
])(
  'a file whose entries fail with %s is not created',
  async (reason, texts) => {
    const phone = await launchPhone();

    const result = phone.actions.createFile({
      technique: 'brainstorm',
      title: 'Merged',
      entries: texts.map(text => ({ text })),
    });

    expect(result).toMatchObject({ reason });
    expect(phone.state.files).toEqual({});
  },
);

test('a duplicate links its own copies of the entries', async () => {
  const phone = await launchPhone();
  const { addEntry, duplicateFile } = phone.actions;
  const fileId = createFile(phone, [], 'qa');
  const parentId = unwrap(addEntry(fileId, { text: 'Q', section: 'question' }));
  addEntry(fileId, { text: 'A', section: 'answer', parentId });

  const [question, answer] = phone.getEntries(unwrap(duplicateFile(fileId)));

  expect(question?.id).not.toBe(parentId);
  expect(answer).toMatchObject({ text: 'A', parentId: question?.id });
});

test('the duplicate of a file with the longest title has a valid title', async () => {
  const phone = await launchPhone();
  const fileId = createFile(phone);
  phone.actions.updateFile(fileId, { title: 'a'.repeat(80) });

  const copyId = unwrap(phone.actions.duplicateFile(fileId));

  expect(phone.state.files[copyId]?.title).toBe(`${'a'.repeat(72)}… (copy)`);
});

test('the duplicate of a file over the entry limit has every entry', async () => {
  const { second, fileId } = await setUpFileOverEntryLimit();

  const copyId = unwrap(second.actions.duplicateFile(fileId));
  await flushPromises();

  expect(second.getTexts(copyId)).toEqual(second.getTexts(fileId));
});

test('a file with an erased question that has no answer can be duplicated', async () => {
  const { owner, editor, fileId } = await setUpSharedFile([], 'qa');
  const parentId = unwrap(
    editor.actions.addEntry(fileId, { text: 'Q', section: 'question' }),
  );
  await flushPromises();
  await owner.actions.syncNow();
  const answerId = unwrap(
    owner.actions.addEntry(fileId, { text: 'A', section: 'answer', parentId }),
  );
  await flushPromises();
  await editor.actions.deleteAccount();
  await owner.actions.syncNow();
  owner.actions.deleteEntry(fileId, answerId);

  const copyId = unwrap(owner.actions.duplicateFile(fileId));

  expect(owner.getTexts(copyId)).toEqual(['Removed']);
});

test('Undo brings a deleted file back with its entries', async () => {
  const phone = await launchPhone();
  const fileId = createFile(phone, ['One']);
  phone.actions.deleteFile(fileId);
  expect(phone.state.files).toEqual({});
  await advanceTime(UNDO_WINDOW_MS - 1);

  phone.actions.undoDeleteFile(fileId);
  await advanceTime(UNDO_WINDOW_MS);

  expect(phone.getTexts(fileId)).toEqual(['One']);
});

test('Undo is refused after its window', async () => {
  const phone = await launchPhone();
  const fileId = createFile(phone);
  phone.actions.deleteFile(fileId);
  await advanceTime(UNDO_WINDOW_MS);

  expect(phone.actions.undoDeleteFile(fileId)).toMatchObject({
    reason: 'undoExpired',
  });
});

test('Undo cannot exceed the file limit', async () => {
  const phone = await launchPhone();
  const [fileId] = buildTexts(10).map(() => createFile(phone));
  phone.actions.deleteFile(fileId!);
  createFile(phone);

  expect(phone.actions.undoDeleteFile(fileId!).ok).toBe(false);
  expect(selectOwnFileCount(phone.state)).toBe(10);
});

test('consecutive saves of a title with trailing space are no conflict', async () => {
  const phone = await launchPhone();
  const fileId = createFile(phone);
  phone.actions.updateFile(fileId, { title: 'Tea ' }, { title: 'Café names' });

  phone.actions.updateFile(fileId, { title: 'Tea room' }, { title: 'Tea ' });

  expect(phone.getRecoveredTexts()).toEqual([]);
});

describe('when SQLite refuses a write', () => {
  async function setUp() {
    const phone = await launchPhone();
    const fileId = createFile(phone);
    await flushPromises();
    phone.device.setFailing('databaseWrite', true);
    phone.actions.addEntry(fileId, { text: 'Kept' });
    await flushPromises();
    return { phone, fileId };
  }

  test('the user is told, and the text stays on screen', async () => {
    const { phone, fileId } = await setUp();

    expect(phone.notices).toEqual([{ type: 'storageFailed' }]);
    expect(phone.getStatus(fileId).cause).toBe('storageFailed');
    expect(phone.getTexts(fileId)).toEqual(['Kept']);
  });

  test('a retry stores the text', async () => {
    const { phone, fileId } = await setUp();
    phone.device.setFailing('databaseWrite', false);

    await phone.actions.syncNow();
    await phone.restart();

    expect(phone.getTexts(fileId)).toEqual(['Kept']);
  });
});
