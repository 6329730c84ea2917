import {
  selectFiles,
  selectProjectFiles,
  selectProjects,
} from '../../src/store/selectors';
import { unwrap } from '../sync/support/phone';
import { buildTexts, createFile, launchPhone } from '../sync/support/scenarios';

test('deleting a project keeps its files', async () => {
  const phone = await launchPhone();
  const fileId = createFile(phone);
  const projectId = unwrap(
    phone.actions.createProject({ title: 'Launch', fileIds: [fileId] }),
  );
  expect(phone.state.files[fileId]?.projectId).toBe(projectId);

  phone.actions.deleteProject(projectId);

  expect(phone.state.projects).toEqual({});
  expect(phone.state.files[fileId]?.projectId).toBeNull();
});

test('an import puts its files in the copies of their projects', async () => {
  const phone = await launchPhone();

  const fileIds = unwrap(
    phone.actions.importCopies({
      projects: [{ id: 'source', title: 'Launch' }],
      files: [{ technique: 'text', title: 'Notes', projectId: 'source' }],
    }),
  );

  const [project] = selectProjects(phone.state);
  expect(project?.id).not.toBe('source');
  expect(selectProjectFiles(phone.state, project!.id)).toMatchObject([
    { id: fileIds[0] },
  ]);
});

test('an import keeps the order of its files while the clock advances', async () => {
  const phone = await launchPhone();
  const titles = buildTexts(3);
  let time = Date.now();
  jest
    .spyOn(phone.device.services.clock, 'getTime')
    .mockImplementation(() => (time += 5));

  phone.actions.importCopies({
    projects: [],
    files: titles.map(title => ({ technique: 'text', title })),
  });

  expect(selectFiles(phone.state).map(file => file.title)).toEqual(titles);
});

test('an import that does not fit changes nothing', async () => {
  const phone = await launchPhone();
  createFile(phone);
  const before = phone.state;

  const result = phone.actions.importCopies({
    projects: [{ id: 'source', title: 'Launch' }],
    files: buildTexts(10).map(title => ({ technique: 'text', title })),
  });

  expect(result).toMatchObject({ reason: 'fileLimit' });
  expect(phone.state).toBe(before);
});
