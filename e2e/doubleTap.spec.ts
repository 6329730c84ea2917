import { SAMPLE_FILES } from '../dev/seeds/sampleFiles';
import { getButton } from './accountSteps';
import { expect, test } from './support/fixtures';

test('a double tap opens a sheet with its first field focused', async ({
  phone,
  page,
}) => {
  await phone.seed({ files: [SAMPLE_FILES.brainstorm, SAMPLE_FILES.sixHats] });
  await page.getByRole('button', { name: 'Combine files' }).click();

  await getButton(page, 'Start an empty project').dblclick();

  await getButton(page, 'Create project').click({ trial: true });
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
});

test('a double tap leaves the dialog that it opens unanswered', async ({
  phone,
  page,
  users,
}) => {
  await phone.seed({ user: users.owner });
  await getButton(page, 'Account').click();

  await getButton(page, 'Sign out').dblclick();

  await getButton(page, 'Cancel').click({ trial: true });
  await expect(page.getByRole('dialog', { name: 'Sign out?' })).toBeVisible();
});
