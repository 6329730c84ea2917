import { unwrap, type Phone } from './support/phone';
import {
  addGuest,
  server,
  setUpSharedFile,
  setUpTwoPhones,
} from './support/scenarios';
import { advanceTime, flushPromises } from './support/time';

interface Ids {
  fileId: string;
  entryId: string;
  projectId: string;
}

interface TextField {
  name: string;
  writeText(phone: Phone, ids: Ids, text: string): unknown;
  readText(phone: Phone, ids: Ids): string | undefined;
}

const ENTRY_TEXT: TextField = {
  name: 'an entry’s text',
  writeText: ({ actions }, { fileId, entryId }, text) =>
    actions.updateEntry(fileId, entryId, { text }),
  readText: (phone, { fileId }) => phone.getTexts(fileId)[0],
};

const FILE_PROBLEM: TextField = {
  name: 'a file’s problem',
  writeText: ({ actions }, { fileId }, problem) =>
    actions.updateFile(fileId, { problem }),
  readText: ({ state }, { fileId }) => state.files[fileId]?.problem,
};

const PROJECT_PROBLEM: TextField = {
  name: 'a project’s problem',
  writeText: ({ actions }, { projectId }, problem) =>
    actions.updateProject(projectId, { problem }),
  readText: ({ state }, { projectId }) => state.projects[projectId]?.problem,
};

/** The restored server lacks the first phone's "Lost". The second phone then writes `laterTexts` there. */
async function setUpLostText({ writeText }: TextField, laterTexts: string[]) {
  const { first, second, fileId, entryId } = await setUpTwoPhones();
  const projectId = unwrap(first.actions.createProject({ title: 'Launch' }));
  const ids = { fileId, entryId, projectId };
  await flushPromises();
  await second.actions.syncNow();
  const backup = server.saveState();
  writeText(first, ids, 'Lost');
  await advanceTime(1000);
  server.restoreState(backup);
  await second.actions.syncNow();
  for (const text of laterTexts) {
    writeText(second, ids, text);
    await advanceTime(1000);
  }
  return { first, second, ids };
}

describe.each([ENTRY_TEXT, FILE_PROBLEM, PROJECT_PROBLEM])(
  'when a restored server lacks $name',
  field => {
    test.each([[['Later']], [['Late', 'Later']]])(
      'it is recovered after another phone writes %j there',
      async laterTexts => {
        const { first, ids } = await setUpLostText(field, laterTexts);

        await first.actions.syncNow();

        expect(field.readText(first, ids)).toBe('Later');
        expect(first.state.recoveredTexts).toMatchObject([
          { text: 'Lost', cause: 'serverRestored' },
        ]);
      },
    );

    test('an edit on top of it recovers the other phone’s text', async () => {
      const { first, ids } = await setUpLostText(field, ['Later']);

      field.writeText(first, ids, 'Lost and edited');
      await advanceTime(5000);

      expect(first.state.syncStatus.state).toBe('saved');
      expect(field.readText(first, ids)).toBe('Lost and edited');
      expect(first.getRecoveredTexts()).toEqual(['Later']);
    });

    test('ordinary edits after the next sync recover nothing more', async () => {
      const { first, second, ids } = await setUpLostText(field, ['Later']);
      await first.actions.syncNow();

      field.writeText(second, ids, 'Ordinary');
      await flushPromises();
      await first.actions.syncNow();

      expect(first.getRecoveredTexts()).toEqual(['Lost']);
    });
  },
);

test('a project’s lost text is recovered when no other phone writes', async () => {
  const { first } = await setUpLostText(PROJECT_PROBLEM, []);

  await first.actions.syncNow();

  expect(first.getRecoveredTexts()).toEqual(['Lost']);
});

test('lost text is recovered when a push is the first request', async () => {
  const { first, ids } = await setUpLostText(ENTRY_TEXT, ['Later']);

  first.actions.updateEntry(ids.fileId, ids.entryId, { score: 4 });
  await flushPromises();

  expect(first.getRecoveredTexts()).toEqual(['Lost']);
});

test('lost text is recovered when a socket is the first contact', async () => {
  const { first, ids } = await setUpLostText(ENTRY_TEXT, ['Later']);

  first.actions.watchFile(ids.fileId);
  await flushPromises();

  expect(first.getRecoveredTexts()).toEqual(['Lost']);
});

test('lost text is recovered when the app restarts before the snapshot', async () => {
  const { first, ids } = await setUpLostText(ENTRY_TEXT, ['Later']);
  first.network.addFault(
    { kind: 'serverError' },
    { path: new RegExp(ids.fileId), count: Infinity },
  );
  await first.actions.syncNow();
  first.network.clearFaults();

  await first.restart();

  expect(first.getRecoveredTexts()).toEqual(['Lost']);
});

test('a restore that lost nothing goes unreported', async () => {
  const { first } = await setUpTwoPhones();
  server.restoreState(server.saveState());

  await first.actions.syncNow();

  expect(first.notices).toEqual([]);
});

test('a viewer recovers no text after a restore', async () => {
  const { owner, fileId, entryId } = await setUpSharedFile();
  const viewer = await addGuest(owner, fileId, 'viewer');
  server.restoreState(server.saveState());
  owner.actions.updateEntry(fileId, entryId, { text: 'Later' });
  owner.actions.updateFile(fileId, { title: 'Renamed' });
  await flushPromises();

  await viewer.actions.syncNow();

  expect(viewer.getTexts(fileId)).toEqual(['Later']);
  expect(viewer.getRecoveredTexts()).toEqual([]);
});
