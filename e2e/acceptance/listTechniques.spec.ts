import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { openFile, seedAndOpenFile } from '../editorSteps';
import { expect, test } from '../support/fixtures';

test('a note added under the red hat is under red only after reopening', async ({
  phone,
  page,
}) => {
  const file = { ...SAMPLE_FILES.sixHats, entries: [] };
  await seedAndOpenFile(phone, file);

  await page.getByRole('button', { name: 'Add a note to Red' }).tap();
  await page.keyboard.type('I would miss the quiet');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Red, 1 note' })).toBeVisible();
  await phone.restart();
  await openFile(page, file.title);

  const note = page.getByRole('button', { name: 'I would miss the quiet' });
  await expect(page.getByRole('heading').or(note)).toHaveText([
    'White · Facts',
    'Red · Feelings',
    'I would miss the quiet',
    'Yellow · Benefits',
    'Black · Risks',
    'Green · Ideas',
    'Blue · Next steps',
  ]);
});

test('a Transformation without an end disables "Add a stage" and says why', async ({
  phone,
  page,
}) => {
  const file = {
    ...SAMPLE_FILES.transformation,
    entries: [{ section: 'start', text: 'A concrete yard' }],
  };
  await phone.seed({ files: [file] });

  await openFile(page, file.title);

  const addButton = page.getByRole('button', { name: 'Add a stage' });
  await expect(addButton).toBeDisabled();
  await expect(addButton).toContainText('Set start and end first');
});
