import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { openAsViewer } from '../accountSteps';
import { seedAndOpenFile } from '../editorSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const EMPTY_STATE_TEXTS = {
  sixHats: 'Wear one hat at a time',
  scamper: 'Picture the thing you want to improve',
  attributes: 'No parts yet',
  qa: 'No questions yet',
  transformation: 'Set start and end first',
};

for (const [technique, emptyStateText] of Object.entries(EMPTY_STATE_TEXTS)) {
  const file = SAMPLE_FILES[technique as keyof typeof EMPTY_STATE_TEXTS];
  const firstEntry = file.entries![0] as { text: string };

  test(`${technique}, empty`, async ({ phone, page }) => {
    await seedAndOpenFile(phone, { ...file, entries: [] });

    await expect(page.getByText(emptyStateText)).toBeVisible();
    await captureScreen(phone, `${technique}-empty`);
  });

  test(`${technique}, filled`, async ({ phone, page }) => {
    await seedAndOpenFile(phone, file);

    await expect(page.getByText(emptyStateText)).toBeHidden();
    await captureScreen(phone, `${technique}-filled`);
    await captureScreen(phone, `${technique}-large-text`, {
      size: 'small',
      textScale: 2,
      scrollTarget: page.getByRole('button', {
        name: firstEntry.text,
        exact: true,
      }),
    });
  });

  test(`${technique}, read-only`, async ({ phone, openPhone, users }) => {
    await openAsViewer(phone, await openPhone(), users, file);

    await captureScreen(phone, `${technique}-read-only`);
  });
}

test('a prompt card above the composer of a hat', async ({ phone, page }) => {
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, SAMPLE_FILES.sixHats);

  await page.getByRole('button', { name: 'Add a note to Yellow' }).tap();
  await page.getByRole('button', { name: 'Show a prompt' }).tap();

  await expect(page.getByRole('group', { name: 'Prompt' })).toBeVisible();
  await captureScreen(phone, 'sixHats-prompt');
});

test('the composer of a part', async ({ phone, page }) => {
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, SAMPLE_FILES.attributes);

  await page
    .getByRole('button', { name: 'Add an improvement to Deposit' })
    .tap();

  await expect(page.getByPlaceholder('Add an improvement')).toBeFocused();
  await captureScreen(phone, 'attributes-composer');
});

test('the composer of a stage', async ({ phone, page }) => {
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, SAMPLE_FILES.transformation);

  await page.getByRole('button', { name: 'Add a stage' }).tap();

  await expect(page.getByPlaceholder('Describe the stage')).toBeFocused();
  await captureScreen(phone, 'transformation-composer');
});

test('an answer that is being typed', async ({ phone, page }) => {
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, SAMPLE_FILES.qa);

  await page.getByRole('textbox', { name: 'Answer' }).tap();
  await page.keyboard.type('By text message, from the train');

  await captureScreen(phone, 'qa-typing');
});
