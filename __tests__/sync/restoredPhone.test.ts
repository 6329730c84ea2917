import { TEST_LOGINS } from '../../dev/testLogins';
import { selectLocalFiles } from '../../src/store/selectors';
import { unwrap } from './support/phone';
import {
  createFile,
  launchPhone,
  launchRestoredPhone,
} from './support/scenarios';
import { advanceTime, flushPromises } from './support/time';

/** Two phones with the same local file and project, which the new phone has edited since. */
async function setUp() {
  const oldPhone = await launchPhone();
  const fileId = createFile(oldPhone, [], 'text');
  const projectId = unwrap(
    oldPhone.actions.createProject({ title: 'Launch', fileIds: [fileId] }),
  );
  const newPhone = await launchRestoredPhone(oldPhone);
  newPhone.actions.updateFile(fileId, { body: 'New body' });
  newPhone.actions.updateProject(projectId, { problem: 'New problem' });
  await oldPhone.signIn(TEST_LOGINS.owner);
  return { oldPhone, newPhone, fileId };
}

test('a download does not overwrite a local file and project with the same ids', async () => {
  const { oldPhone, newPhone, fileId } = await setUp();
  unwrap(oldPhone.actions.uploadLocalFiles([fileId]));
  await flushPromises();

  await newPhone.signIn(TEST_LOGINS.owner);

  const [copy] = selectLocalFiles(newPhone.state);
  expect(copy?.body).toBe('New body');
  expect(newPhone.state.projects[copy!.projectId!]?.problem).toBe(
    'New problem',
  );
});

test('an upload whose ids the account already has recovers its text', async () => {
  const { oldPhone, newPhone, fileId } = await setUp();
  await newPhone.signIn(TEST_LOGINS.owner);
  unwrap(oldPhone.actions.uploadLocalFiles([fileId]));
  await flushPromises();

  unwrap(newPhone.actions.uploadLocalFiles([fileId]));
  await advanceTime(5000);

  expect(newPhone.getRecoveredTexts().sort()).toEqual([
    'New body',
    'New problem',
  ]);
});
