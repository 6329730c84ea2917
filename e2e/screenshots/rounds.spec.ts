import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { addIdeas, chooseFromFileMenu, openFile } from '../editorSteps';
import { castVotes, startRound } from '../roundSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const sample = SAMPLE_FILES.brainstorm;

test('a timer on one’s own', async ({ phone, page }) => {
  await phone.seed({ files: [sample] });
  await openFile(page, sample.title);
  await chooseFromFileMenu(page, 'Start a round');
  await page.getByRole('radio', { name: '10', exact: true }).click();
  await captureScreen(phone, 'round-start-alone');

  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(phone, 'round-timer');
  await captureScreen(phone, 'round-timer-large-text', {
    size: 'small',
    textScale: 2,
  });

  await phone.enableKeyboard();
  await addIdeas(page, ['Half Past Three']);
  await captureScreen(phone, 'round-timer-typing');
});

test('a silent round and a vote', async ({ phone, page, openPhone, users }) => {
  test.slow();
  const [file] = await phone.seed({
    user: users.owner,
    files: [{ ...sample, guestRole: 'editor' }],
  });
  const guest = await openPhone();
  await guest.seed({ user: users.editor, joinCodes: [file!.joinCode] });
  await openFile(guest.page, sample.title);
  await openFile(page, sample.title);

  await startRound(page, 'Silent round');
  await addIdeas(guest.page, ['The Long Table', 'Warm Window']);
  await addIdeas(page, ['Corner & Crumb', 'Half Past Three']);
  await page.getByRole('button', { name: 'Show a prompt' }).click();
  await captureScreen(phone, 'round-silent');

  await page.getByRole('button', { name: 'End round' }).click();
  await expect(page.getByRole('button', { name: 'Five more?' })).toBeVisible();
  await captureScreen(phone, 'round-summary');

  await page.getByRole('button', { name: 'Start a vote' }).click();
  await castVotes(guest.page, [
    'Signal Box',
    'The Slow Train',
    'Platform Brew',
  ]);
  await castVotes(page, ['Signal Box', 'Signal Box']);
  await captureScreen(phone, 'round-vote');
  await guest.setOffline(true);
  await captureScreen(guest, 'round-vote-offline');

  await page.getByRole('button', { name: 'End round' }).click();
  await expect(page.getByText('Vote results')).toBeVisible();
  await captureScreen(phone, 'round-vote-results');
});
