import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import {
  getButton,
  getSyncStatus,
  openAsGuest,
  openSignIn,
  seedSharedFile,
  SHARED_TITLE,
  signIn,
  submitName,
} from '../accountSteps';
import {
  addIdeas,
  createFile,
  expectIdeas,
  getIdea,
  openFile,
} from '../editorSteps';
import { expect, test } from '../support/fixtures';

test('a file created on one phone appears on another with identical entries', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  const ideas = ['Signal Box', 'The Slow Train', 'قهوة 😀'];
  await openSignIn(page);
  await signIn(phone, users.owner.email);
  await submitName(page, users.owner.displayName);
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'New file').click();
  await createFile(page, 'Brainstorming', 'Café names');
  await addIdeas(page, ideas);
  await expect(getSyncStatus(page, 'Saved')).toBeVisible();

  const other = await openPhone();
  await openSignIn(other.page);
  await signIn(other, users.owner.email);
  await expect(getButton(other.page, 'Sign out')).toBeVisible();
  await getButton(other.page, 'Back').click();
  await openFile(other.page, 'Café names');

  await expectIdeas(other.page, ideas);
});

test('an entry added offline shows Offline, then Saved, and reaches another phone', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  await phone.seed({ user: users.owner, files: [SAMPLE_FILES.brainstorm] });
  await openFile(page, SHARED_TITLE);

  await phone.setOffline(true);
  await addIdeas(page, ['Written on the plane']);
  await expect(getSyncStatus(page, 'Offline')).toBeVisible();
  await phone.setOffline(false);

  await expect(getSyncStatus(page, 'Saved')).toBeVisible();
  const other = await openPhone();
  await other.seed({ user: users.owner });
  await openFile(other.page, SHARED_TITLE);
  await expect(getIdea(other.page, 'Written on the plane')).toBeVisible();
});

test('deleting the account signs out and removes owned files for guests', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  const { joinCode } = await seedSharedFile(phone, users.owner);
  const guest = await openPhone();
  await openAsGuest(guest, users.editor, joinCode);

  await getButton(page, 'Account').click();
  await getButton(page, 'Delete my account and data').click();
  await getButton(page, 'Delete everything').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await phone.getDeviceState()).token).toBeNull();
  await expect(getButton(guest.page, 'New file')).toBeVisible();
  await expect(
    guest.page.getByRole('button', { name: SHARED_TITLE }),
  ).toHaveCount(0);
});
