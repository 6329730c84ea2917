import {
  createNumberedBrainstorm,
  SAMPLE_FILES,
} from '../../dev/seeds/sampleFiles';
import { getSyncStatus, openAsViewer } from '../accountSteps';
import {
  addIdeas,
  chooseFromFileMenu,
  getIdea,
  openFile,
  seedAndOpenFile,
} from '../editorSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { longPress } from '../support/gestures';

const sample = SAMPLE_FILES.brainstorm;

test('Brainstorming, empty', async ({ phone, page }) => {
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, {
    technique: 'brainstorm',
    title: 'Café names',
  });
  await expect(page.getByText('No ideas yet')).toBeVisible();
  await expect(page.getByText('Add a problem')).toBeHidden();
  await captureScreen(phone, 'brainstorm-empty');
});

test('Brainstorming with ideas, and its menus', async ({ phone, page }) => {
  await seedAndOpenFile(phone, sample);
  await captureScreen(phone, 'brainstorm-ideas');
  await captureScreen(phone, 'brainstorm-tablet', { size: 'tablet' });

  await longPress(
    getIdea(page, 'Under the Arches').getByText('Under the Arches'),
  );
  await captureScreen(phone, 'brainstorm-idea-menu');

  await page.getByRole('button', { name: 'Move up' }).click();
  await page.getByRole('button', { name: 'File menu' }).click();
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeVisible();
  await captureScreen(phone, 'editor-menu');
});

test('Brainstorming while typing', async ({ phone, page }) => {
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, sample);
  await addIdeas(page, ['Half Past Three', 'Warm Window', 'The Long Table']);
  await page.keyboard.type('Number Nine');
  await expect(getIdea(page, 'The Long Table')).toBeInViewport();
  await captureScreen(phone, 'brainstorm-typing');
});

test('Brainstorming while typing in a long list', async ({ phone, page }) => {
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, createNumberedBrainstorm(60));
  await addIdeas(page, ['The Long Table']);
  await expect(getIdea(page, 'The Long Table')).toBeInViewport();
  await captureScreen(phone, 'brainstorm-typing-long-list');
});

test('Brainstorming at the entry limit', async ({ phone, page }) => {
  await seedAndOpenFile(phone, createNumberedBrainstorm(100));
  await page.getByRole('textbox', { name: 'Add an idea' }).fill('One more');
  await page.keyboard.press('Enter');
  await expect(page.getByText('A file holds 100 entries')).toBeVisible();
  await captureScreen(phone, 'brainstorm-limit');
});

test('Brainstorming with long, large and right-to-left text', async ({
  phone,
}) => {
  const title =
    'Names for the café that we hope to open under the old railway bridge next spring';
  const entries = [
    { text: 'سلام. حال شما خوبه؟', score: 3 },
    ...sample.entries!,
  ];
  await seedAndOpenFile(phone, { ...sample, title, entries });
  await captureScreen(phone, 'brainstorm-small', { size: 'small' });
  await captureScreen(phone, 'brainstorm-large-text', { textScale: 2 });
});

test('PDF Preview', async ({ phone, page }) => {
  await seedAndOpenFile(phone, sample);
  await chooseFromFileMenu(page, 'Export PDF');
  await expect(
    page.getByRole('heading', { name: 'PDF Preview' }),
  ).toBeVisible();
  await captureScreen(phone, 'pdf-preview');
  await captureScreen(phone, 'pdf-preview-large-text', {
    size: 'small',
    textScale: 2,
  });
});

test('the recovery screen', async ({ phone, page }) => {
  await phone.setFailing('databaseOpen', true);
  await phone.restart();
  await expect(page.getByText('Your files didn’t open')).toBeVisible();
  await captureScreen(phone, 'recovery');
});

test('Brainstorming as a viewer', async ({ phone, openPhone, users }) => {
  await openAsViewer(phone, await openPhone(), users, sample);
  await captureScreen(phone, 'brainstorm-read-only');
});

test('the editor while offline', async ({ phone, page, users }) => {
  await phone.seed({ user: users.owner, files: [sample] });
  await openFile(page, sample.title);
  await phone.setOffline(true);
  await addIdeas(page, ['The Long Table']);
  await expect(getSyncStatus(page, 'Offline')).toBeVisible();
  await captureScreen(phone, 'editor-offline');
});

test('the editor with a sync error', async ({ phone, page, users }) => {
  await phone.seed({ user: users.owner, files: [sample] });
  await openFile(page, sample.title);
  await page.route('**/api/files/**', route => route.fulfill({ status: 500 }));
  await addIdeas(page, ['The Long Table']);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({
    timeout: 30_000,
  });
  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'editor-sync-error');
});

test('the editor after a failed write to the database', async ({
  phone,
  page,
}) => {
  await seedAndOpenFile(phone, sample);
  await phone.setFailing('databaseWrite', true);
  await getIdea(page, 'Platform Brew').getByRole('checkbox').click();
  await expect(
    page.getByText('This phone couldn’t save').first(),
  ).toBeVisible();
  await captureScreen(phone, 'editor-save-error');
});
