import { SAMPLE_FILES, TEN_SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { getIdea, openFile } from '../editorSteps';
import { captureScreen } from '../support/captureScreen';
import { longPress } from '../support/gestures';
import { expect, LARGE_TEXT, rejectToken, test } from './sceneFixtures';

const { brainstorm, sixHats, scamper, corpse, qa } = SAMPLE_FILES;

test('first launch, the picker and the new-file sheet', async ({
  phone,
  page,
}) => {
  await expect(page.getByText('Good first steps')).toBeVisible();
  await captureScreen(phone, 'home-empty');

  await page.getByRole('button', { name: 'New file' }).click();
  await expect(page.getByText('Come up with ideas')).toBeVisible();
  await captureScreen(phone, 'picker');
  await captureScreen(phone, 'picker-large-text', LARGE_TEXT);

  await page.getByRole('button', { name: /^Brainstorming/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Café names');
  await captureScreen(phone, 'picker-new-file');
  await captureScreen(phone, 'picker-new-file-large-text', LARGE_TEXT);
});

test('Help', async ({ phone, page }) => {
  await page.getByRole('button', { name: 'Help' }).click();
  await expect(page.getByText('Come up with ideas')).toBeVisible();
  await captureScreen(phone, 'help-index');

  await captureScreen(phone, 'help-tips', {
    scrollTarget: page.getByText('Good to know'),
  });

  await page.getByRole('button', { name: /^Forced relationship/ }).click();
  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();
  await captureScreen(phone, 'help-topic');
  await captureScreen(phone, 'help-topic-large-text', LARGE_TEXT);

  await captureScreen(phone, 'help-example', {
    scrollTarget: page.getByRole('heading', { name: 'Example' }),
  });
});

test('Home with a project and shared files', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  const otherPhone = await openPhone();
  const sharedFiles = await otherPhone.seed({
    user: users.editor,
    files: [corpse, qa].map(file => ({ ...file, guestRole: 'editor' })),
  });
  const ownFiles = await phone.seed({
    user: users.owner,
    files: [{ ...brainstorm, guestRole: 'editor' }, sixHats, scamper],
    joinCodes: sharedFiles.map(file => file.joinCode),
  });
  await otherPhone.runAction('joinFile', ownFiles[0]!.joinCode);
  await otherPhone.runAction('setCollaborative', sharedFiles[1]!.id, false);
  await phone.runAction('setPreferences', {
    lastOpenedFileId: ownFiles[0]!.id,
  });
  await phone.runAction('createProject', {
    title: 'Open the corner café',
    fileIds: ownFiles.map(file => file.id),
  });

  await expect(page.getByText('Collaboration is off')).toBeVisible();
  await captureScreen(phone, 'home-files');
  await captureScreen(phone, 'home-files-large-text', LARGE_TEXT);
});

test('Home offline, and after a sync error', async ({ phone, page, users }) => {
  const [file] = await phone.seed({
    user: users.owner,
    files: [brainstorm, sixHats],
  });
  await phone.setOffline(true);
  await phone.runAction('addEntry', file!.id, { text: 'Last Stop' });
  await expect(page.getByRole('img', { name: 'Offline' })).toBeVisible();
  await captureScreen(phone, 'home-offline');

  await rejectToken(page);
  await phone.setOffline(false);
  await expect(
    page.getByRole('button', { name: 'Sign in again' }),
  ).toBeVisible();
  await captureScreen(phone, 'home-sync-error');
});

test('long and right-to-left titles, and the keyboard', async ({
  phone,
  page,
}) => {
  await phone.seed({
    files: [
      {
        ...brainstorm,
        title:
          'A name for the café by the old railway bridge that people will still like in May',
      },
      { ...sixHats, title: 'هل نفتح المقهى يوم الأحد؟' },
    ],
  });
  await expect(page.getByText('2 of 10 files')).toBeVisible();
  await captureScreen(phone, 'home-long-titles', { size: 'small' });

  await phone.enableKeyboard();
  await page.getByRole('button', { name: 'New file' }).click();
  await page.getByRole('button', { name: /^SCAMPER/ }).click();
  await page.getByRole('button', { name: 'Create file' }).click();
  await page.getByRole('textbox', { name: 'Title' }).click();
  await expect(page.getByText('Give it a title.')).toBeVisible();
  await captureScreen(phone, 'picker-new-file-keyboard', { size: 'small' });
});

test('Home during the first download', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  await phone.seed({ user: users.owner });
  const otherPhone = await openPhone();
  const [file] = await otherPhone.seed({
    user: users.owner,
    files: [brainstorm, sixHats, qa],
  });
  await page.route(`**/api/files/${file!.id}`, () => {});

  await phone.restart();

  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(phone, 'home-downloading');
});

test('Home at the limit, its menu and search', async ({ phone, page }) => {
  await phone.seed({ files: TEN_SAMPLE_FILES });

  await page.getByRole('searchbox').fill('cafe');
  await expect(page.getByText(/matches in/)).toBeVisible();
  await captureScreen(phone, 'search-results');

  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScreen(phone, 'search-empty');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await longPress(page.getByRole('button', { name: /^Café names/ }));
  await expect(page.getByRole('button', { name: 'Rename' })).toBeVisible();
  await captureScreen(phone, 'home-file-menu');

  await page.getByRole('button', { name: 'Duplicate' }).click();
  await expect(page.getByText('The basic edition holds')).toBeVisible();
  await captureScreen(phone, 'home-limit');
});

test('continuing with another technique', async ({ phone, page, users }) => {
  const [file] = await phone.seed({
    user: users.owner,
    files: [{ ...brainstorm, guestRole: 'editor' }],
  });
  await phone.runAction('inviteGuest', file!.id, users.editor.email, 'editor');
  await openFile(page, 'Café names');
  await longPress(getIdea(page, 'Signal Box').getByText('Signal Box'));
  await page.getByRole('button', { name: 'Continue with another' }).click();
  await expect(page.getByText('From Café names')).toBeVisible();
  await captureScreen(phone, 'picker-source');

  await page.getByRole('button', { name: /^Forced relationship/ }).click();

  await expect(page.getByText('Starts with')).toBeVisible();
  await captureScreen(phone, 'picker-continuation');
});
