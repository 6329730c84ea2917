import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { openAsViewer } from '../accountSteps';
import { openFile, seedAndOpenFile } from '../editorSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const sample = SAMPLE_FILES.corpse;

test('Exquisite Corpse, empty', async ({ phone, page }) => {
  await seedAndOpenFile(phone, { ...sample, entries: [] });
  await expect(page.getByText('A blank sheet')).toBeVisible();
  await captureScreen(phone, 'corpse-empty');
});

test('Exquisite Corpse, folded and while typing', async ({ phone, page }) => {
  await seedAndOpenFile(phone, sample);
  await captureScreen(phone, 'corpse-folded');
  await captureScreen(phone, 'corpse-large-text', {
    size: 'small',
    textScale: 2,
    scrollTarget: page.getByText('3 segments folded away'),
  });

  await phone.enableKeyboard();
  await page
    .getByRole('textbox', { name: 'Continue the story' })
    .fill('swap coats, and never');
  await expect(
    page.getByText('By morning the passengers').last(),
  ).toBeInViewport();
  await captureScreen(phone, 'corpse-typing');

  await page.getByRole('button', { name: 'Add segment' }).click();
  await expect(page.getByText('4 segments folded away')).toBeInViewport();
});

test('Exquisite Corpse with two writers', async ({
  phone,
  openPhone,
  users,
}) => {
  const [file] = await phone.seed({
    user: { ...users.owner, displayName: 'Mara' },
    files: [
      { ...sample, entries: sample.entries!.slice(0, 1), guestRole: 'editor' },
    ],
  });
  const guest = await openPhone();
  await guest.seed({
    user: { ...users.editor, displayName: 'Jo' },
    joinCodes: [file!.joinCode],
  });
  await guest.runAction('addEntry', file!.id, {
    text: 'steered by a heron who had read the manual twice',
  });
  await openFile(guest.page, sample.title);
  await expect(
    guest.page.getByText('Waiting for another writer'),
  ).toBeVisible();
  await captureScreen(guest, 'corpse-waiting');

  await guest.page.getByRole('button', { name: 'Reveal' }).click();
  await captureScreen(guest, 'corpse-revealed');

  await guest.page.getByRole('radio', { name: 'Segments' }).click();
  await captureScreen(guest, 'corpse-segments');
});

test('Exquisite Corpse, read-only', async ({ phone, openPhone, users }) => {
  await openAsViewer(phone, await openPhone(), users, sample);
  await captureScreen(phone, 'corpse-read-only');
});
