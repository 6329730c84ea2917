import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import {
  addIdeas,
  chooseFromFileMenu,
  openFile,
  seedAndOpenFile,
} from '../editorSteps';
import { castVotes, startRound } from '../roundSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, LARGE_TEXT, test } from './sceneFixtures';

const sample = SAMPLE_FILES.brainstorm;

test('a timer on one’s own', async ({ phone, page }) => {
  await seedAndOpenFile(phone, sample);
  await chooseFromFileMenu(page, 'Start a round');
  await page.getByRole('radio', { name: '10', exact: true }).click();
  await captureScreen(phone, 'round-start-alone');

  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(phone, 'round-timer');
  await captureScreen(phone, 'round-timer-large-text', LARGE_TEXT);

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
  await captureScreen(phone, 'round-vote-large-text', LARGE_TEXT);
  await guest.setOffline(true);
  await captureScreen(guest, 'round-vote-offline');

  await page.getByRole('button', { name: 'End round' }).click();
  await expect(page.getByText('Vote results')).toBeVisible();
  await captureScreen(phone, 'round-vote-results');

  await chooseFromFileMenu(page, 'Export PDF');
  await expect(
    page.getByRole('checkbox', { name: 'Show votes' }),
  ).toBeVisible();
  await captureScreen(phone, 'pdf-preview-votes');
});

test('rounds for a viewer, with no votes, and offline', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  const viewer = await openPhone();
  const [file] = await phone.seed({
    user: users.owner,
    files: [{ ...sample, guestRole: 'viewer' }],
  });
  await viewer.seed({ user: users.viewer, joinCodes: [file!.joinCode] });
  await phone.runAction('setCollaborative', file!.id, true);
  await openFile(viewer.page, sample.title);
  await openFile(page, sample.title);

  await startRound(page, 'Vote');
  await expect(viewer.page.getByRole('timer')).toBeVisible();
  await captureScreen(viewer, 'round-vote-read-only');

  await page.getByRole('button', { name: 'End round' }).click();
  await expect(page.getByText('Nobody voted')).toBeVisible();
  await captureScreen(phone, 'round-vote-empty');

  await phone.setOffline(true);
  await chooseFromFileMenu(page, 'Start a round');
  await expect(page.getByText(/need a connection/)).toBeVisible();
  await captureScreen(phone, 'round-start-offline');
  await captureScreen(phone, 'round-start-large-text', LARGE_TEXT);
});
