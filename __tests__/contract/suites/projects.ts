import { createId } from '../../../src/domain/ids';
import { matchError, matchFieldError, unwrapResult } from '../../api/results';
import {
  createFile,
  getSnapshot,
  PAST_TIME,
  setUpOwnFile,
  setUpSharedFile,
} from '../support/fixtures';
import { signUp, type Participant } from '../support/participants';
import type { TestServer } from '../support/servers';

const NEW_PROJECT = {
  title: 'Open a café',
  problem: 'Where?',
  createdAt: PAST_TIME,
};

async function createProject(owner: Participant) {
  return (await unwrapResult(owner.api.putProject(createId(), NEW_PROJECT))).id;
}

export function defineProjectTests(server: TestServer) {
  async function setUpProject() {
    const owner = await signUp(server, 'owner');
    return { owner, projectId: await createProject(owner) };
  }

  test('a new project is listed for its owner', async () => {
    const { owner, projectId } = await setUpProject();

    expect(await unwrapResult(owner.api.listProjects())).toEqual({
      projects: [{ ...NEW_PROJECT, id: projectId, ownerId: owner.id }],
      deletedProjectIds: [],
    });
  });

  test('a new project needs a title', async () => {
    const { api } = await signUp(server, 'owner');

    expect(await api.putProject(createId(), { problem: 'Where?' })).toEqual(
      matchFieldError('title'),
    );
  });

  test('an update changes only the fields that it carries', async () => {
    const { owner, projectId } = await setUpProject();

    const project = await unwrapResult(
      owner.api.putProject(projectId, { title: 'Renamed' }),
    );

    expect(project).toMatchObject({ ...NEW_PROJECT, title: 'Renamed' });
  });

  test('an update with a current base is applied', async () => {
    const { owner, projectId } = await setUpProject();

    const project = await unwrapResult(
      owner.api.putProject(projectId, {
        title: 'Renamed',
        baseTitle: NEW_PROJECT.title,
      }),
    );

    expect(project.title).toBe('Renamed');
  });

  test.each([{ baseTitle: 'Stale' }, { baseTitle: null }, { baseProblem: '' }])(
    'an update with %j is a conflict',
    async base => {
      const { owner, projectId } = await setUpProject();

      expect(
        await owner.api.putProject(projectId, { title: 'Renamed', ...base }),
      ).toEqual(matchError(409, 'project_conflict'));
    },
  );

  test('the list names a deleted project', async () => {
    const { owner, projectId } = await setUpProject();

    await unwrapResult(owner.api.deleteProject(projectId));

    expect(await unwrapResult(owner.api.listProjects())).toEqual({
      projects: [],
      deletedProjectIds: [projectId],
    });
  });

  test('another account can neither list, change nor delete it', async () => {
    const { projectId } = await setUpProject();
    const { api } = await signUp(server, 'outsider');

    expect(await unwrapResult(api.listProjects())).toMatchObject({
      projects: [],
    });
    expect(await api.putProject(projectId, NEW_PROJECT)).toEqual(
      matchError(403, 'no_access'),
    );
    expect(await api.deleteProject(projectId)).toEqual(
      matchError(403, 'no_access'),
    );
  });

  test('101 concurrent creations leave exactly 100 projects', async () => {
    const { api } = await signUp(server, 'owner');

    const results = await Promise.all(
      Array.from({ length: 101 }, () =>
        api.putProject(createId(), NEW_PROJECT),
      ),
    );

    expect(results.filter(({ ok }) => !ok)).toEqual([
      matchError(409, 'project_limit'),
    ]);
  });

  test('deleting a project keeps its files', async () => {
    const { owner, projectId } = await setUpProject();
    const fileId = await createFile(owner, { projectId });

    await unwrapResult(owner.api.deleteProject(projectId));

    expect((await getSnapshot(owner, fileId)).file).toMatchObject({
      projectId: null,
      revision: 2,
    });
  });

  test('deletion is final, and can be repeated', async () => {
    const { owner, projectId } = await setUpProject();

    await unwrapResult(owner.api.deleteProject(projectId));

    expect((await owner.api.deleteProject(projectId)).ok).toBe(true);
    expect(await owner.api.putProject(projectId, NEW_PROJECT)).toEqual(
      matchError(410, 'project_deleted'),
    );
  });

  test("another account's projectId is stored as null", async () => {
    const { projectId } = await setUpProject();

    const { owner, fileId } = await setUpOwnFile(server, { projectId });

    expect((await getSnapshot(owner, fileId)).file.projectId).toBeNull();
  });

  test("only the owner sees a file's projectId", async () => {
    const { owner, editor, fileId } = await setUpSharedFile(server);
    const projectId = await createProject(owner);

    await unwrapResult(owner.api.putFile(fileId, { projectId }));

    expect((await getSnapshot(owner, fileId)).file.projectId).toBe(projectId);
    expect((await getSnapshot(editor, fileId)).file.projectId).toBeNull();
  });
}
