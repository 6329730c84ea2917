import { TEN_SAMPLE_FILES } from '../dev/seeds/sampleFiles';
import { openBackupScreen } from './combineSteps';
import { openFile } from './editorSteps';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function transferBackup(oldPhone: Phone, newPhone: Phone): Promise<void> {
  await openBackupScreen(oldPhone.page);
  await oldPhone.page.getByRole('button', { name: 'Save a backup' }).click();
  const { name, content } = await oldPhone.waitForSharedItem();
  await newPhone.setDeviceState({ pickedDocument: { name, text: content } });
  await openBackupScreen(newPhone.page);
  await newPhone.page.getByRole('button', { name: 'Choose a backup' }).click();
  await newPhone.page.getByRole('button', { name: 'Restore 10 files' }).click();
}

test('ten files move to a new phone, signed out and offline', async ({
  phone,
  openPhone,
}) => {
  await phone.seed({ files: TEN_SAMPLE_FILES });
  const newPhone = await openPhone();
  await Promise.all([phone.setOffline(true), newPhone.setOffline(true)]);

  await transferBackup(phone, newPhone);

  await expect(
    newPhone.page.getByRole('button', { name: 'New file' }),
  ).toBeVisible();
  await newPhone.restart();
  await expect(newPhone.page.getByText('10 of 10 files')).toBeVisible();
  await openFile(newPhone.page, 'A better takeaway cup');
  await expect(
    newPhone.page.getByRole('button', { name: 'Hinge it to the cup' }),
  ).toBeVisible();
});

test('the server accepts restored files of every technique', async ({
  phone,
  openPhone,
  users,
}) => {
  await phone.seed({ files: TEN_SAMPLE_FILES });
  const newPhone = await openPhone();
  await newPhone.seed({ user: users.owner });

  await transferBackup(phone, newPhone);

  await expect(newPhone.page.getByText('10 of 10 files')).toBeVisible();
  await newPhone.page.getByRole('button', { name: /^Account/ }).click();
  await expect(
    newPhone.page.getByText('Your account is up to date'),
  ).toBeVisible();
});
