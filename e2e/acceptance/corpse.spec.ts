import type { Page } from '@playwright/test';
import { openFile } from '../editorSteps';
import { expect, test } from '../support/fixtures';

const TITLE = 'The night ferry';

async function addSegment(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Continue the story' }).fill(text);
  await page.getByRole('button', { name: 'Add segment' }).click();
}

test('a writer who has just added a segment waits until another writer adds one', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  const [file] = await phone.seed({
    user: users.owner,
    files: [
      {
        technique: 'corpse',
        title: TITLE,
        entries: ['The ferry left without'],
        guestRole: 'editor',
      },
    ],
  });
  const guest = await openPhone();
  await guest.seed({ user: users.editor, joinCodes: [file!.joinCode] });
  await openFile(page, TITLE);
  await openFile(guest.page, TITLE);

  await addSegment(guest.page, 'its captain, who was');

  await expect(
    guest.page.getByRole('button', { name: 'Waiting for another writer' }),
  ).toBeDisabled();

  const guestInput = guest.page.getByRole('textbox', {
    name: 'Continue the story',
  });
  await guestInput.fill('a draft for the next turn');
  await expect(
    page.getByRole('button', { name: 'its captain, who was' }),
  ).toBeVisible();
  await addSegment(page, 'teaching a heron to');

  await expect(
    guest.page.getByRole('button', { name: 'Add segment' }),
  ).toBeEnabled();
  await expect(guestInput).toHaveValue('a draft for the next turn');
});
