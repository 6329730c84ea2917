import { FIXTURE_TEXT } from '../../__tests__/features/backup/fixtureText';
import {
  createNumberedBrainstorm,
  SAMPLE_FILES,
  TEN_SAMPLE_FILES,
} from '../../dev/seeds/sampleFiles';
import { createProject, openBackupScreen } from '../combineSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, LARGE_TEXT, test } from './sceneFixtures';

const { brainstorm, sixHats, scamper, randomWords } = SAMPLE_FILES;

test('Combine and a project', async ({ phone, page }) => {
  await phone.seed({ files: [brainstorm, sixHats, scamper, randomWords] });
  await page.getByRole('button', { name: 'Combine files' }).click();
  for (const { title } of [brainstorm, sixHats, scamper]) {
    await page.getByRole('checkbox', { name: title }).click();
  }
  await captureScreen(phone, 'combine-group');

  await createProject(
    page,
    'Open the corner café',
    'How might we become the street’s living room by spring?',
  );
  await captureScreen(phone, 'project');
  await captureScreen(phone, 'project-large-text', LARGE_TEXT);

  await page.getByRole('button', { name: 'Merge results' }).click();
  await expect(
    page.getByRole('button', { name: 'Merge 10 entries' }),
  ).toBeVisible();
  await captureScreen(phone, 'combine-merge');
  await captureScreen(phone, 'combine-merge-large-text', LARGE_TEXT);
});

test('an empty project and its file chooser', async ({ phone, page }) => {
  await phone.seed({ files: [brainstorm, sixHats] });
  await page.getByRole('button', { name: 'Combine files' }).click();
  await createProject(page, 'Open the corner café', '');
  await captureScreen(phone, 'project-empty');

  await page.getByRole('button', { name: 'Add a file' }).click();
  await page.getByRole('button', { name: 'Existing file' }).click();
  await page.getByRole('checkbox', { name: brainstorm.title }).click();
  await captureScreen(phone, 'project-files');
});

test('the new-project sheet', async ({ phone, page }) => {
  await phone.seed({ files: [brainstorm, sixHats] });
  await phone.enableKeyboard();
  await page.getByRole('button', { name: 'Combine files' }).click();
  await page.getByRole('button', { name: 'Start an empty project' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await captureScreen(phone, 'project-new');
});

test('a merge at both limits, with an empty file', async ({ phone, page }) => {
  await phone.seed({
    files: [
      createNumberedBrainstorm(100),
      { technique: 'qa', title: 'Questions for the landlord' },
      ...TEN_SAMPLE_FILES.slice(0, 8),
    ],
  });
  await page.getByRole('button', { name: 'Combine files' }).click();
  await page.getByRole('radio', { name: 'Merge entries' }).click();
  for (const title of ['Numbered ideas', brainstorm.title]) {
    await page.getByRole('checkbox', { name: `All of ${title}` }).click();
  }
  await captureScreen(phone, 'combine-limit');
  await captureScreen(phone, 'combine-limit-large-text', LARGE_TEXT);
});

test('Make room', async ({ phone, page }) => {
  await phone.seed({ files: TEN_SAMPLE_FILES });
  await page.getByRole('button', { name: 'New file' }).click();
  await page.getByRole('button', { name: 'Make room' }).click();
  await page.getByRole('checkbox', { name: scamper.title }).click();
  await captureScreen(phone, 'make-room');

  await page.getByRole('button', { name: 'Save a copy of 1 file' }).click();
  await expect(page.getByText('Did you save the copy?')).toBeVisible();
  await captureScreen(phone, 'make-room-confirmation');
});

test('a refused backup and a backup that doesn’t fit', async ({
  phone,
  page,
}) => {
  await phone.seed({ files: [scamper, randomWords] });
  await openBackupScreen(page);
  await phone.setDeviceState({
    pickedDocument: { name: 'backup.json', text: FIXTURE_TEXT.slice(0, 200) },
  });
  await page.getByRole('button', { name: 'Choose a backup' }).click();
  await expect(page.getByText(/cut short/).first()).toBeVisible();
  await captureScreen(phone, 'backup-refused');

  await phone.setDeviceState({
    pickedDocument: { name: 'backup.json', text: FIXTURE_TEXT },
  });
  await page.getByRole('button', { name: 'Choose a backup' }).click();
  await expect(page.getByText(/room for 8 more files/)).toBeVisible();
  await captureScreen(phone, 'backup-preview');
});
