import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { openAsViewer } from '../accountSteps';
import { openFile, seedAndOpenFile } from '../editorSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const sample = SAMPLE_FILES.forced;

test('Forced relationship, empty and while typing', async ({ phone, page }) => {
  await seedAndOpenFile(phone, { ...sample, entries: [] });
  await captureScreen(phone, 'forced-empty');

  await phone.enableKeyboard();
  await page.getByRole('button', { name: 'Type a word' }).click();
  await page
    .getByRole('textbox', { name: 'Add a word' })
    .fill('library\nbicycle');
  await page.keyboard.press('Enter');
  await expect(page.getByText('2 of 6')).toBeInViewport();
  await captureScreen(phone, 'forced-typing');
});

test('Forced relationship with links', async ({ phone, page }) => {
  await phone.seed({ files: [sample, SAMPLE_FILES.randomWords] });
  await openFile(page, sample.title);
  await captureScreen(phone, 'forced-links');
  await captureScreen(phone, 'forced-large-text', {
    size: 'small',
    textScale: 2,
    scrollTarget: page.getByRole('heading', { name: 'Links' }),
  });

  await page.getByRole('button', { name: 'From Random words' }).click();
  await expect(page.getByRole('checkbox', { name: 'orchard' })).toBeVisible();
  await captureScreen(phone, 'forced-kept-words');
});

test('Forced relationship, read-only', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  await openAsViewer(phone, await openPhone(), users, sample);
  await expect(page.getByText('No link yet')).toBeVisible();
  await captureScreen(phone, 'forced-read-only');
});
