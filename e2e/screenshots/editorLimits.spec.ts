import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { LIMITS } from '../../src/domain/limits';
import { getButton } from '../accountSteps';
import { seedAndOpenFile } from '../editorSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const ENTRY_LIMIT_MESSAGE = 'A file holds 100 entries';

test('Six Hats at the entry limit', async ({ phone, page }) => {
  const entries = Array.from({ length: LIMITS.entryCount }, (_, index) => ({
    section: index === 0 ? 'white' : 'blue',
    text: `Note ${index + 1}`,
  }));
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, { ...SAMPLE_FILES.sixHats, entries });

  await getButton(page, 'Add a note to White').tap();
  await page.keyboard.type('One more');
  await page.keyboard.press('Enter');

  await expect(page.getByText(ENTRY_LIMIT_MESSAGE)).toBeVisible();
  await captureScreen(phone, 'sixHats-limit');
});

test('Random words at the entry limit', async ({ phone, page }) => {
  const entries = Array.from(
    { length: LIMITS.entryCount },
    (_, index) => `word ${index + 1}`,
  );
  await seedAndOpenFile(phone, { ...SAMPLE_FILES.randomWords, entries });

  await getButton(page, 'Generate').click();
  await page
    .getByRole('button', { name: /^Keep / })
    .first()
    .click();

  await expect(page.getByText(ENTRY_LIMIT_MESSAGE)).toBeVisible();
  await captureScreen(phone, 'random-words-limit');
});

test('Forced relationship with six words', async ({ phone, page }) => {
  const words = ['library', 'bicycle', 'seed', 'lantern', 'harbour', 'kettle'];
  await seedAndOpenFile(phone, {
    ...SAMPLE_FILES.forced,
    entries: words.map(text => ({ section: 'word', text })),
  });

  await expect(page.getByText('6 of 6')).toBeVisible();
  await captureScreen(phone, 'forced-limit');
});

test('Exquisite Corpse with a segment that is too long', async ({
  phone,
  page,
}) => {
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, SAMPLE_FILES.corpse);

  await page
    .getByRole('textbox', { name: 'Continue the story' })
    .fill('swap coats, and never speak of the heron again, '.repeat(5));
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toContainText('too many');
  await captureScreen(phone, 'corpse-over-limit');
});
