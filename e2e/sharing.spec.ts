import { SAMPLE_FILES } from '../dev/seeds/sampleFiles';
import {
  getButton,
  openAsGuest,
  openSignIn,
  seedSharedFile,
  SHARED_TITLE,
  signIn,
  submitName,
} from './accountSteps';
import { chooseFromFileMenu, getIdea, openFile } from './editorSteps';
import { expect, test } from './support/fixtures';

test('a newcomer goes from a link through sign-in and a restart to the file', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  const { joinCode } = await seedSharedFile(await openPhone(), users.owner);

  await phone.restart(`sparkfold://join/${joinCode}`);
  await expect(page.getByText('Sign in to join')).toBeVisible();
  await phone.restart();
  await signIn(phone, users.editor.email);
  await submitName(page, users.editor.displayName);

  await expect(getIdea(page, 'Signal Box')).toBeVisible();
  await expect(
    page.getByRole('textbox', { name: 'Add an idea' }),
  ).toBeEditable();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Shared with me')).toBeVisible();
});

test('an invitation to a mixed-case address reaches the lower-case account', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  const { email, displayName } = users.viewer;
  await phone.seed({ user: users.owner, files: [SAMPLE_FILES.brainstorm] });
  await openFile(page, SHARED_TITLE);
  await chooseFromFileMenu(page, 'Share');

  await page
    .getByRole('textbox', { name: 'Guest’s e-mail address' })
    .fill(email.replace('viewer', 'Viewer').replace('example', 'Example'));
  await getButton(page, 'Invite').click();
  await expect(page.getByText('1 of 3')).toBeVisible();
  const guest = await openPhone();
  await openSignIn(guest.page);
  await signIn(guest, email);
  await submitName(guest.page, displayName);
  await expect(getButton(guest.page, 'Sign out')).toBeVisible();
  await getButton(guest.page, 'Back').click();
  await openFile(guest.page, SHARED_TITLE);

  await expect(getIdea(guest.page, 'Signal Box')).toBeVisible();
  const [invitation] = await guest.readMail(email);
  expect(invitation?.subject).toBe(`Owner shared “${SHARED_TITLE}” with you`);
});

test('a guest removed while typing finds the draft in Recovered text', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  const { joinCode } = await seedSharedFile(phone, users.owner);
  const guest = await openPhone();
  await openAsGuest(guest, users.editor, joinCode);
  await guest.page
    .getByRole('textbox', { name: 'Add an idea' })
    .fill('Half an idea');
  await openFile(page, SHARED_TITLE);
  await chooseFromFileMenu(page, 'Guests');

  await getButton(page, 'Remove Editor').click();
  await getButton(page, 'Remove').click();

  await expect(guest.page.getByRole('alert')).toContainText(
    'no longer shared with you',
  );
  await guest.page.getByRole('button', { name: /^Recovered text/ }).click();
  await expect(guest.page.getByText('Half an idea')).toBeVisible();
});
