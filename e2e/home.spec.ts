import {
  createNumberedBrainstorm,
  SAMPLE_FILES,
} from '../dev/seeds/sampleFiles';
import { getIdea, openFile } from './editorSteps';
import { expect, test } from './support/fixtures';
import { longPress } from './support/gestures';

test('a search result scrolls a long file to its entry', async ({
  phone,
  page,
}) => {
  await phone.seed({ files: [createNumberedBrainstorm(100)] });
  await page.getByRole('searchbox').fill('idea 87');

  await page.getByRole('button', { name: 'Idea 87' }).click();

  await expect(getIdea(page, 'Idea 87')).toBeInViewport();
});

test('continuing with the same guests puts the new file on their Home', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  const [file] = await phone.seed({
    user: users.owner,
    files: [{ ...SAMPLE_FILES.brainstorm, guestRole: 'editor' }],
  });
  const guest = await openPhone();
  await guest.seed({ user: users.editor, joinCodes: [file!.joinCode] });
  await phone.restart();
  await openFile(page, 'Café names');
  await expect(page.getByRole('button', { name: /^Members/ })).toBeVisible();

  await longPress(getIdea(page, 'Signal Box').getByText('Signal Box'));
  await page.getByRole('button', { name: 'Continue with another' }).click();
  await page.getByRole('button', { name: /^Six Thinking Hats/ }).click();
  await page.getByRole('switch', { name: 'Bring the same guests' }).click();
  await page.getByRole('button', { name: 'Create file' }).click();

  await expect(
    page.getByText('Your guests will find this file on their Home screen.'),
  ).toBeVisible();
  await guest.restart();
  await expect(
    guest.page.getByRole('button', { name: /^Signal Box From Owner/ }),
  ).toBeVisible();
});
