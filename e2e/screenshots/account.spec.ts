import { SAMPLE_FILES, TEN_SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import {
  getButton,
  openSignIn,
  requestCode,
  SHARED_TITLE,
  signIn,
} from '../accountSteps';
import { addIdeas, openFile } from '../editorSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, LARGE_TEXT, rejectToken, test } from './sceneFixtures';

test('Account while signed out, Privacy and Licences', async ({
  phone,
  page,
}) => {
  await getButton(page, 'Account').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(phone, 'account-signed-out');

  await getButton(page, 'Privacy').click();
  await expect(page.getByText('Deleting your data')).toBeVisible();
  await captureScreen(phone, 'account-privacy');

  await getButton(page, 'Back').click();
  await getButton(page, 'Licences').click();
  await captureScreen(phone, 'account-licences');

  await page.getByRole('button', { name: 'Pretendard' }).click();
  await expect(page.getByRole('dialog')).toContainText('Kil Hyung-jin');
  await captureScreen(phone, 'account-licence');
});

test('the steps of sign-in', async ({ phone, page, users }) => {
  await phone.enableKeyboard();
  await openSignIn(page);
  await phone.setOffline(true);
  await requestCode(page, users.owner.email);
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await captureScreen(phone, 'sign-in-offline');

  await phone.setOffline(false);
  await requestCode(page, users.owner.email);
  const code = await phone.waitForSignInCode(users.owner.email);
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill(code === '482913' ? '482914' : '482913');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  // A running countdown would keep the screen from settling.
  await phone.setDeviceState({ clockOffset: 30_000 });
  await expect(getButton(page, 'Send a new code')).toBeEnabled();
  await captureScreen(phone, 'sign-in-wrong-code');

  await codeField.fill(code);
  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
  await captureScreen(phone, 'sign-in-name');
});

test('sign-in on a small phone with large text', async ({
  phone,
  page,
  users,
}) => {
  await phone.enableKeyboard();
  await phone.setScreenSize(LARGE_TEXT.size);
  await phone.setTextScale(LARGE_TEXT.textScale);
  await openSignIn(page);
  await captureScreen(phone, 'sign-in-large-text');

  await requestCode(page, users.owner.email);
  await expect(
    page.getByRole('textbox', { name: '6-digit code' }),
  ).toBeInViewport();
  await captureScreen(phone, 'sign-in-code-large-text');
});

test('the upload prompt, then Account while signed in', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  const other = await openPhone();
  await other.seed({ user: users.owner, files: TEN_SAMPLE_FILES.slice(0, 7) });
  await phone.seed({ files: TEN_SAMPLE_FILES.slice(6) });
  await openSignIn(page);
  await signIn(phone, users.owner.email);
  await expect(getButton(page, 'Upload 3 files')).toBeVisible();
  await captureScreen(phone, 'account-upload');

  await getButton(page, 'Not now').click();
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await captureScreen(phone, 'account-signed-in');
  await captureScreen(phone, 'account-large-text', LARGE_TEXT);

  await getButton(page, 'Delete my account and data').click();
  await expect(getButton(page, 'Delete everything')).toBeVisible();
  await captureScreen(phone, 'account-deletion');
});

test('signing out with unsynced work, then Recovered text', async ({
  phone,
  page,
  users,
}) => {
  await phone.seed({ user: users.owner, files: [SAMPLE_FILES.brainstorm] });
  await openFile(page, SHARED_TITLE);
  await phone.setOffline(true);
  await addIdeas(page, ['The Waiting Room']);
  await page
    .getByRole('textbox', { name: 'Add an idea' })
    .fill('Something with the old station clock');
  await getButton(page, 'Back').click();
  await getButton(page, 'Account').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 unsynced change');
  await captureScreen(phone, 'account-sign-out');

  await getButton(page, 'Keep a copy and sign out').click();
  await page.getByRole('button', { name: /^Recovered text/ }).click();
  await expect(getButton(page, 'Add back')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureScreen(phone, 'account-recovered-text');
});

test('the upload prompt for a full account', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  const other = await openPhone();
  await other.seed({ user: users.owner, files: TEN_SAMPLE_FILES });
  await phone.seed({
    files: [{ technique: 'brainstorm', title: 'Gifts for Dad' }],
  });
  await openSignIn(page);
  await signIn(phone, users.owner.email);
  await expect(page.getByText('Your account is full')).toBeVisible();
  await captureScreen(phone, 'account-upload-full');
});

test('an expired session, then another user’s sign-in', async ({
  phone,
  page,
  users,
}) => {
  await phone.seed({ user: users.owner, files: [SAMPLE_FILES.brainstorm] });
  await openFile(page, SHARED_TITLE);
  await rejectToken(page);
  await addIdeas(page, ['The Waiting Room']);
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /^Account/ }).click();
  await expect(getButton(page, 'Sign in again')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureScreen(phone, 'account-sync-error');

  await getButton(page, 'Sign in again').click();
  await signIn(phone, users.outsider.email);
  await expect(page.getByText('Switch accounts?')).toBeVisible();
  await captureScreen(phone, 'sign-in-account-switch');
});
