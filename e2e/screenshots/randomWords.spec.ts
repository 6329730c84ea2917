import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { openAsViewer } from '../accountSteps';
import { seedAndOpenFile } from '../editorSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const sample = SAMPLE_FILES.randomWords;

test('Random words, empty', async ({ phone, page }) => {
  await seedAndOpenFile(phone, { ...sample, entries: [] });
  await expect(page.getByText('Five words at a time')).toBeVisible();
  await captureScreen(phone, 'random-words-empty');
});

test('Random words in each mode', async ({ phone, page }) => {
  await seedAndOpenFile(phone, sample);
  await page.getByRole('textbox', { name: 'Starting word' }).fill('coffee');
  await page.getByRole('button', { name: 'Generate' }).click();
  await page
    .getByRole('button', { name: /^Keep / })
    .first()
    .click();
  await expect(page.getByText('Kept · 5')).toBeVisible();
  await captureScreen(phone, 'random-words-from-word');

  await page.getByRole('radio', { name: 'Random characters' }).click();
  await page.getByRole('button', { name: 'Generate' }).click();
  await captureScreen(phone, 'random-words-letters');
  await captureScreen(phone, 'random-words-large-text', {
    size: 'small',
    textScale: 2,
    scrollTarget: page.getByRole('list', { name: 'Generated words' }),
  });
});

test('Random words, choosing words to link', async ({ phone, page }) => {
  const entries = [...sample.entries!, 'kettle', 'harbour', 'acorn', 'ladder'];
  await seedAndOpenFile(phone, { ...sample, entries });
  await page.getByRole('button', { name: 'Link words' }).click();
  await page.getByRole('checkbox', { name: 'lantern' }).click();
  await page.getByRole('checkbox', { name: 'harbour' }).click();
  await expect(page.getByText('2 chosen')).toBeVisible();
  await captureScreen(phone, 'random-words-choice');
});

test('Random words, read-only', async ({ phone, openPhone, users }) => {
  await openAsViewer(phone, await openPhone(), users, sample);
  await captureScreen(phone, 'random-words-read-only');
});
