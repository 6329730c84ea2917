import { selectLocalFiles } from '../../src/store/selectors';
import { unwrap } from './support/phone';
import {
  createFile,
  createProjects,
  launchPhone,
  setUpTwoPhones,
} from './support/scenarios';
import { advanceTime, flushPromises } from './support/time';

async function setUpProject() {
  const { first, second, fileId } = await setUpTwoPhones();
  const projectId = unwrap(
    first.actions.createProject({ title: 'Launch', fileIds: [fileId] }),
  );
  await flushPromises();
  await second.actions.syncNow();
  return { first, second, fileId, projectId };
}

test('a project reaches the server before the file in it', async () => {
  const phone = await launchPhone('owner');
  await phone.setConnected(false);
  const fileId = createFile(phone);
  const projectId = unwrap(
    phone.actions.createProject({ title: 'Launch', fileIds: [fileId] }),
  );
  phone.network.addFault({ kind: 'serverError' }, { path: /projects/ });

  await phone.setConnected(true);
  await advanceTime(5000);

  const other = await launchPhone('owner');
  expect(other.state.files[fileId]?.projectId).toBe(projectId);
});

test('a project deleted on another phone leaves, and its files stay', async () => {
  const { first, second, fileId, projectId } = await setUpProject();

  first.actions.deleteProject(projectId);
  await flushPromises();
  await second.actions.syncNow();

  expect(second.state.projects).toEqual({});
  expect(second.state.files[fileId]?.projectId).toBeNull();
});

test('text typed into a project that has just been deleted remotely is recovered', async () => {
  const { first, second, projectId } = await setUpProject();
  first.actions.deleteProject(projectId);
  await flushPromises();
  await second.actions.syncNow();

  second.actions.updateProject(projectId, { problem: 'Typed' });

  expect(second.getRecoveredTexts()).toEqual(['Typed']);
});

test('an edit takes one request', async () => {
  const { first, projectId } = await setUpProject();
  const getRequests = first.recordRequests();

  first.actions.updateProject(projectId, { problem: 'Why?' });
  await flushPromises();

  expect(getRequests()).toMatchObject([{ method: 'PUT', status: 200 }]);
});

test('of two simultaneous edits, the replaced text is recovered', async () => {
  const { first, second, projectId } = await setUpProject();
  first.network.setDelay(500);
  second.network.setDelay(750);

  first.actions.updateProject(projectId, { problem: 'First' });
  second.actions.updateProject(projectId, { problem: 'Second' });
  await advanceTime(5000);
  first.network.setDelay(0);
  await first.actions.syncNow();

  expect(first.state.projects[projectId]?.problem).toBe('Second');
  expect(second.getRecoveredTexts()).toEqual(['First']);
});

test('an edit whose response is lost is saved without a conflict', async () => {
  const { first, projectId } = await setUpProject();
  first.network.addFault({ kind: 'loseResponse' });

  first.actions.updateProject(projectId, { problem: 'Why?' });
  await advanceTime(5000);

  expect(first.state.syncStatus.state).toBe('saved');
  expect(first.getRecoveredTexts()).toEqual([]);
});

test('repeated conflicts back off', async () => {
  const { first, projectId } = await setUpProject();
  first.network.addFault(
    { kind: 'refuse', code: 'project_conflict' },
    { method: 'PUT', count: 20 },
  );
  const getRequests = first.recordRequests();

  first.actions.updateProject(projectId, { problem: 'Why?' });
  await flushPromises();

  expect(getRequests().map(({ method }) => method)).toEqual(['PUT', 'GET']);
});

describe.each(['new', 'synced'])(
  'a %s file in a project that the server refuses at its limit',
  fileState => {
    async function setUp() {
      const { first, second, fileId: syncedId } = await setUpTwoPhones();
      const [otherProjectId] = createProjects(first, 100);
      await flushPromises();
      const fileId = fileState === 'new' ? createFile(second) : syncedId;
      const projectId = unwrap(
        second.actions.createProject({ title: 'Launch', fileIds: [fileId] }),
      );
      await flushPromises();
      await second.actions.syncNow();
      return { first, second, fileId, projectId, otherProjectId };
    }

    test('stays in the project through a remote edit and a restart', async () => {
      const { first, second, fileId, projectId } = await setUp();
      await first.actions.syncNow();

      first.actions.updateFile(fileId, { title: 'Renamed' });
      await second.restart();

      expect(second.state.parkedCauses).toEqual({
        [projectId]: 'projectLimit',
      });
      expect(second.state.files[fileId]).toMatchObject({
        title: 'Renamed',
        projectId,
      });
    });

    test('keeps syncing its text', async () => {
      const { first, second, fileId } = await setUp();

      second.actions.updateFile(fileId, { problem: 'Why?' });
      await flushPromises();
      await first.actions.syncNow();

      expect(first.state.files[fileId]?.problem).toBe('Why?');
    });

    test('joins the project on the server once there is room', async () => {
      const { first, second, fileId, projectId, otherProjectId } =
        await setUp();

      second.actions.deleteProject(otherProjectId!);
      await flushPromises();
      await first.actions.syncNow();

      expect(first.state.files[fileId]?.projectId).toBe(projectId);
      expect(second.state.syncStatus.state).toBe('saved');
    });

    test('stays out of the project if the user removes it', async () => {
      const { second, fileId, otherProjectId } = await setUp();

      second.actions.setFileProject(fileId, null);
      second.actions.deleteProject(otherProjectId!);
      await flushPromises();

      expect(second.state.files[fileId]?.projectId).toBeNull();
    });

    test('is kept with the project at sign-out', async () => {
      const { second } = await setUp();

      await second.actions.signOut({ keepLocalCopies: true });

      const [copy] = selectLocalFiles(second.state);
      expect(second.state.projects[copy?.projectId ?? '']?.title).toBe(
        'Launch',
      );
    });
  },
);
