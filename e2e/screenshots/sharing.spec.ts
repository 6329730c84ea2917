import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import {
  getButton,
  openAsGuest,
  seedSharedFile,
  SHARED_TITLE,
  signIn,
  submitName,
} from '../accountSteps';
import { chooseFromFileMenu, openFile, seedAndOpenFile } from '../editorSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, LARGE_TEXT, rejectToken, test } from './sceneFixtures';

test('Share while signed out', async ({ phone, page }) => {
  await seedAndOpenFile(phone, SAMPLE_FILES.brainstorm);
  await chooseFromFileMenu(page, 'Share');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(phone, 'share-signed-out');
});

test('Share for a file that is only on this phone', async ({
  phone,
  page,
  users,
}) => {
  await seedAndOpenFile(phone, SAMPLE_FILES.brainstorm);
  await chooseFromFileMenu(page, 'Share');
  await getButton(page, 'Sign in').click();
  await signIn(phone, users.owner.email);
  await submitName(page, 'Mara');
  await getButton(page, 'Not now').click();
  await expect(getButton(page, 'Upload and share')).toBeVisible();
  await captureScreen(phone, 'share-local-file');
});

test('Share with an incomplete address, then an expired session', async ({
  phone,
  page,
  users,
}) => {
  await seedSharedFile(phone, users.owner);
  await openFile(page, SHARED_TITLE);
  await chooseFromFileMenu(page, 'Share');
  await phone.enableKeyboard();
  await page
    .getByRole('textbox', { name: 'Guest’s e-mail address' })
    .fill('jo@example');
  await getButton(page, 'Invite').click();
  await expect(page.getByRole('alert')).toContainText('complete e-mail');
  await captureScreen(phone, 'share-invite-error');

  await rejectToken(page);
  await getButton(page, 'New code').click();
  await expect(getButton(page, 'Sign in again')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureScreen(phone, 'share-session-expired');
});

test('Share before there is a code, and the enlarged QR code', async ({
  phone,
  page,
  users,
}) => {
  await phone.seed({ user: users.owner, files: [SAMPLE_FILES.brainstorm] });
  await openFile(page, SHARED_TITLE);
  await chooseFromFileMenu(page, 'Share');
  await expect(page.getByText('No guests yet')).toBeVisible();
  await captureScreen(phone, 'share-empty');

  await getButton(page, 'Collaborate and get a code').click();
  await getButton(page, 'Enlarge the QR code').click();
  await expect(page.getByRole('dialog')).toContainText('Scan to join');
  await captureScreen(phone, 'share-qr-code');
});

test('Share with guests, for the owner and for a guest', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  const { id, joinCode } = await seedSharedFile(phone, users.owner);
  const guest = await openPhone();
  await openAsGuest(guest, users.editor, joinCode);
  await phone.runAction('inviteGuest', id, users.viewer.email, 'viewer');
  await openFile(page, SHARED_TITLE);
  await chooseFromFileMenu(page, 'Share');
  await expect(page.getByText('Here now')).toBeVisible();
  await captureScreen(phone, 'share-guests');

  await page.getByRole('button', { name: 'Role of Jo' }).click();
  await expect(page.getByText('Can only read')).toBeVisible();
  await captureScreen(phone, 'share-role-menu');
  await getButton(page, 'Dismiss').click();

  await chooseFromFileMenu(guest.page, 'Guests');
  await expect(getButton(guest.page, 'Leave this file')).toBeVisible();
  await captureScreen(guest, 'share-as-guest');

  await page
    .getByRole('textbox', { name: 'Guest’s e-mail address' })
    .fill(users.outsider.email);
  await getButton(page, 'Invite').click();
  await expect(page.getByText('3 of 3')).toBeVisible();
  await phone.restart();
  await phone.setOffline(true);
  await openFile(page, SHARED_TITLE);
  await chooseFromFileMenu(page, 'Share');
  await expect(getButton(page, 'Invite')).toBeDisabled();
  await captureScreen(phone, 'share-full-offline');
});

test('Guests opens at the guests on a small phone with large text', async ({
  phone,
  page,
  users,
}) => {
  const { id } = await seedSharedFile(phone, users.owner);
  await phone.runAction('inviteGuest', id, users.editor.email, 'editor');
  await openFile(page, SHARED_TITLE);
  await phone.setScreenSize('small');
  await phone.setTextScale(2);
  await chooseFromFileMenu(page, 'Guests');
  await expect(page.getByText('1 of 3')).toBeInViewport();
  await captureScreen(phone, 'share-guests-large-text');

  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'share-large-text');
});

test('Join File with an unknown code', async ({ phone, page, users }) => {
  await phone.seed({ user: users.editor });
  await phone.enableKeyboard();
  await getButton(page, 'Join').click();
  await page.getByRole('textbox', { name: 'Join code' }).fill('K7MQ4X');
  await expect(page.getByRole('alert')).toHaveText('Code not found');
  await captureScreen(phone, 'join-not-found');
});

test('Join File with large text', async ({ phone, page, users }) => {
  await phone.seed({ user: users.editor });
  await phone.enableKeyboard();
  await phone.setScreenSize(LARGE_TEXT.size);
  await phone.setTextScale(LARGE_TEXT.textScale);
  await getButton(page, 'Join').click();
  await expect(page.getByRole('textbox', { name: 'Join code' })).toBeInViewport(
    { ratio: 1 },
  );
  await captureScreen(phone, 'join-large-text');
});

test('Join File while the server is slow', async ({ phone, page, users }) => {
  await phone.seed({ user: users.editor });
  await page.route('**/api/join', () => {});
  await getButton(page, 'Join').click();
  await page.getByRole('textbox', { name: 'Join code' }).fill('K7MQ4X');
  await expect(getButton(page, 'Join')).toBeDisabled();
  await captureScreen(phone, 'join-loading');
});
