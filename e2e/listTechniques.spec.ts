import type { Page } from '@playwright/test';
import { SAMPLE_FILES } from '../dev/seeds/sampleFiles';
import { getButton } from './accountSteps';
import { openFile, seedAndOpenFile } from './editorSteps';
import { expect, test } from './support/fixtures';
import { dragTo, longPress } from './support/gestures';

const FULL_HATS_FILE = {
  ...SAMPLE_FILES.sixHats,
  entries: ['white', 'red', 'yellow', 'black', 'green'].flatMap(section =>
    Array.from({ length: 20 }, (_, index) => ({
      section,
      text: `${section} note ${index + 1}`,
    })),
  ),
};

function dragCard(page: Page, text: string, targetText: string) {
  return dragTo(
    getButton(page, `Reorder ${text}`),
    page.getByRole('group', { name: targetText }),
  );
}

test('a dragged part takes its improvements with it', async ({
  phone,
  page,
}) => {
  await seedAndOpenFile(phone, SAMPLE_FILES.attributes);

  await dragCard(page, 'Sleeve', 'Lid');

  await expect(page.getByRole('group')).toHaveText([
    /^1SleevePrint the nearest/,
    /^2LidHinge it/,
    /^3Deposit/,
  ]);
});

test('a dragged stage keeps its new index after a restart', async ({
  phone,
  page,
}) => {
  const { title } = SAMPLE_FILES.transformation;
  const expectedTexts = [/^1Build/, /^2Hang/, /^3Move/];
  await seedAndOpenFile(phone, SAMPLE_FILES.transformation);

  await dragCard(page, 'Move the bins behind a screen', 'Hang a sail');
  await expect(page.getByRole('group')).toHaveText(expectedTexts);
  await phone.restart();
  await openFile(page, title);

  await expect(page.getByRole('group')).toHaveText(expectedTexts);
});

for (const title of ['Black · Risks', 'Blue · Next steps']) {
  test(`the strip scrolls to ${title} in a file of 100 notes`, async ({
    phone,
    page,
  }) => {
    await seedAndOpenFile(phone, FULL_HATS_FILE);

    await page.getByRole('button', { name: `${title.split(' ')[0]}, ` }).tap();

    await expect(page.getByRole('heading', { name: title })).toBeInViewport();
  });
}

test('"Move to" puts a note under another hat', async ({ phone, page }) => {
  await seedAndOpenFile(phone, SAMPLE_FILES.sixHats);

  await longPress(page.getByText('A Sunday shift costs'));
  await getButton(page, 'Move to…').click();
  await getButton(page, 'Black · Risks').click();

  await expect(getButton(page, 'White, 1 note')).toBeVisible();
  await expect(getButton(page, 'Black, 2 notes')).toBeVisible();
});

test('each new stage stays in view above the keyboard', async ({
  phone,
  page,
}) => {
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, SAMPLE_FILES.transformation);
  await getButton(page, 'Add a stage').tap();

  for (const text of ['Paint', 'Plant', 'Water', 'Open the gate']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
    await expect(getButton(page, text)).toBeInViewport({ ratio: 1 });
  }

  await expect(page.getByPlaceholder('Describe the stage')).toBeFocused();
});

test('a question starter prefixes the question and focuses the composer', async ({
  phone,
  page,
}) => {
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, SAMPLE_FILES.qa);

  await getButton(page, 'Start with What if').tap();
  await page.keyboard.type('we had two tills?');
  await page.keyboard.press('Enter');

  await expect(
    page.getByRole('group', { name: 'What if we had two tills?' }),
  ).toBeInViewport();
});

test('a guest’s note appears under its letter with their name', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  const { title } = SAMPLE_FILES.scamper;
  const [file] = await phone.seed({
    user: users.owner,
    files: [{ ...SAMPLE_FILES.scamper, guestRole: 'editor' }],
  });
  const guest = await openPhone();
  await guest.seed({ user: users.editor, joinCodes: [file!.joinCode] });
  await openFile(page, title);
  await openFile(guest.page, title);

  await getButton(guest.page, 'Add a note to Combine').tap();
  await guest.page.keyboard.type('Print it on the cup');
  await guest.page.keyboard.press('Enter');

  await expect(getButton(page, 'Combine, 2 notes')).toBeVisible();
  await expect(
    page.getByText(users.editor.displayName, { exact: true }),
  ).toBeVisible();
});
