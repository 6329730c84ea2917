import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { openAsViewer } from '../accountSteps';
import { seedAndOpenFile } from '../editorSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const sample = SAMPLE_FILES.text;

test('Write text, empty and filled', async ({ phone, page }) => {
  await seedAndOpenFile(phone, { ...sample, body: '' });
  await expect(page.getByText('0 words').last()).toBeVisible();
  await captureScreen(phone, 'text-empty');

  const input = page.getByRole('textbox', { name: 'Text' });
  await input.fill(sample.body!);
  await input.blur();
  await captureScreen(phone, 'text-filled');
  await captureScreen(phone, 'text-large-text', {
    size: 'small',
    textScale: 2,
  });
});

test('Write text, typing past the limit', async ({ phone, page }) => {
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, sample);
  await page
    .getByRole('textbox', { name: 'Text' })
    .fill(`${sample.body}\n\n`.repeat(55));
  await expect(page.getByRole('alert')).toContainText('too many');
  await captureScreen(phone, 'text-over-limit');
});

test('Write text, read-only', async ({ phone, openPhone, users }) => {
  await openAsViewer(phone, await openPhone(), users, sample);
  await captureScreen(phone, 'text-read-only');
});
