import { selectLocalFiles, selectProjects } from '../../src/store/selectors';
import { unwrap, type Phone } from './support/phone';
import {
  buildTexts,
  createFile,
  launchPhone,
  server,
  setUpSharedFile,
  setUpTwoPhones,
} from './support/scenarios';
import { advanceTime, flushPromises } from './support/time';

/** In each test, the server is restored from a backup. */

test('a file that it lost stays as a local copy, and is not uploaded', async () => {
  const phone = await launchPhone('owner');
  const backup = server.saveState();
  const fileId = createFile(phone, ['Newer']);
  await flushPromises();
  server.restoreState(backup);

  await phone.actions.syncNow();

  const [copy] = selectLocalFiles(phone.state);
  expect(Object.keys(phone.state.files)).toEqual([copy?.id]);
  expect(phone.getTexts(copy!.id)).toEqual(['Newer']);
  expect(phone.notices).toMatchObject([{ type: 'keptAsLocalCopy', fileId }]);
  expect((await launchPhone('owner')).state.files).toEqual({});
});

test.each([
  ['a sync', []],
  ['a push', ['Newest']],
])('%s keeps a local copy of a file that went back', async (_, texts) => {
  const { first, fileId } = await setUpTwoPhones(['Older']);
  const backup = server.saveState();
  first.actions.addEntry(fileId, { text: 'Newer' });
  await flushPromises();
  server.restoreState(backup);

  texts.forEach(text => first.actions.addEntry(fileId, { text }));
  await flushPromises();
  await first.actions.syncNow();

  const [copy] = selectLocalFiles(first.state);
  expect(first.getTexts(copy!.id)).toEqual(['Older', 'Newer', ...texts]);
  expect(first.getTexts(fileId)).toEqual(['Older', ...texts]);
});

test('a title edit keeps a local copy of a file that went back', async () => {
  const { first, fileId } = await setUpTwoPhones(['Older']);
  const backup = server.saveState();
  first.actions.addEntry(fileId, { text: 'Newer' });
  await flushPromises();
  server.restoreState(backup);

  first.actions.updateFile(fileId, { title: 'Renamed' });
  await flushPromises();
  await first.actions.syncNow();

  const [copy] = selectLocalFiles(first.state);
  expect(first.getTexts(copy!.id)).toEqual(['Older', 'Newer']);
  expect(first.getTexts(fileId)).toEqual(['Older']);
});

test('a project that it lost stays as a local one, with the copy of its file', async () => {
  const { first, fileId } = await setUpTwoPhones();
  const backup = server.saveState();
  first.actions.createProject({ title: 'Launch', fileIds: [fileId] });
  await flushPromises();
  server.restoreState(backup);

  await first.actions.syncNow();

  expect(selectProjects(first.state)).toMatchObject([
    {
      id: selectLocalFiles(first.state)[0]?.projectId,
      title: 'Launch',
      ownerId: null,
    },
  ]);
});

describe('after another phone has written past the lost revision', () => {
  /** Makes `edit` on the editor's phone, and has the server lose it. */
  async function setUpLostEdit(
    edit: (phone: Phone, fileId: string, entryId: string) => unknown,
  ) {
    const { owner, editor, fileId, entryId } = await setUpSharedFile(['Older']);
    const backup = server.saveState();
    edit(editor, fileId, entryId);
    await flushPromises();
    server.restoreState(backup);
    await addEntriesSeparately(owner, fileId);
    return { editor, fileId, entryId };
  }

  async function addEntriesSeparately(phone: Phone, fileId: string) {
    for (const text of buildTexts(2)) {
      unwrap(phone.actions.addEntry(fileId, { text }));
      await advanceTime(1000);
    }
  }

  function getCopyTexts(phone: Phone) {
    return selectLocalFiles(phone.state).map(({ id }) => phone.getTexts(id));
  }

  test('a lost entry stays in a local copy', async () => {
    const { editor, fileId } = await setUpLostEdit((phone, id) =>
      phone.actions.addEntry(id, { text: 'Newer' }),
    );

    await editor.actions.syncNow();

    expect(getCopyTexts(editor)).toEqual([['Older', 'Newer']]);
    expect(editor.getTexts(fileId)).toEqual(['Older', 'Idea 1', 'Idea 2']);
  });

  test('a lost edit stays in a local copy', async () => {
    const { editor } = await setUpLostEdit((phone, fileId, entryId) =>
      phone.actions.updateEntry(fileId, entryId, { text: 'Newer' }),
    );

    await editor.actions.syncNow();

    expect(getCopyTexts(editor)).toEqual([['Newer']]);
  });

  test('a lost edit that a push reveals stays in a local copy', async () => {
    const { editor, fileId, entryId } = await setUpLostEdit((phone, ...ids) =>
      phone.actions.updateEntry(...ids, { text: 'Newer' }),
    );

    editor.actions.updateEntry(fileId, entryId, { score: 4 });
    await flushPromises();

    expect(getCopyTexts(editor)).toEqual([['Newer']]);
  });

  test('a lost problem stays in a local copy', async () => {
    const { first, second, fileId } = await setUpTwoPhones();
    const backup = server.saveState();
    first.actions.updateFile(fileId, { problem: 'Newer' });
    await flushPromises();
    server.restoreState(backup);
    await addEntriesSeparately(second, fileId);

    await first.actions.syncNow();

    expect(selectLocalFiles(first.state)).toMatchObject([{ problem: 'Newer' }]);
  });
});
