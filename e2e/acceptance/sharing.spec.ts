import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { getButton, SHARED_TITLE } from '../accountSteps';
import {
  addIdeas,
  chooseFromFileMenu,
  getIdea,
  openFile,
} from '../editorSteps';
import { expect, test } from '../support/fixtures';

const LIVE_UPDATE_TIMEOUT_MS = 3_000;

test('the owner sees the idea of a guest who joined by code within 3 s', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  await phone.seed({ user: users.owner, files: [SAMPLE_FILES.brainstorm] });
  await openFile(page, SHARED_TITLE);
  await chooseFromFileMenu(page, 'Share');
  await getButton(page, 'Collaborate and get a code').click();
  await getButton(page, 'Copy').click();
  const { clipboardText: joinCode } = await phone.getDeviceState();
  await getButton(page, 'Back').click();
  const guest = await openPhone();
  await guest.seed({ user: users.editor });

  await getButton(guest.page, 'Join').click();
  await guest.page
    .getByRole('textbox', { name: 'Join code' })
    .pressSequentially(joinCode.toLowerCase());
  await addIdeas(guest.page, ['Platform Nine']);

  await expect(getIdea(page, 'Platform Nine')).toBeVisible({
    timeout: LIVE_UPDATE_TIMEOUT_MS,
  });
});
