import { expect, type Locator, type Page } from '@playwright/test';
import { SAMPLE_FILES } from '../dev/seeds/sampleFiles';
import type { SeedFile, SeedUser } from '../dev/seeds/seedTypes';
import { openFile } from './editorSteps';
import type { Phone } from './support/phone';

export const SHARED_TITLE = SAMPLE_FILES.brainstorm.title;

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getSyncStatus(page: Page, name: string): Locator {
  return page.getByRole('status', { name, exact: true });
}

export async function openSignIn(page: Page): Promise<void> {
  await getButton(page, 'Account').click();
  await getButton(page, 'Sign in').click();
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await getButton(page, 'Send code').click();
}

/** From the address step: reads the newest mailed code and enters it. */
export async function signIn(phone: Phone, email: string): Promise<void> {
  await requestCode(phone.page, email);
  const codeField = phone.page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(await phone.waitForSignInCode(email));
}

export async function submitName(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await getButton(page, 'Continue').click();
}

/** Seeds a collaborative Brainstorming file, and returns its id and join code. */
export async function seedSharedFile(phone: Phone, owner: SeedUser) {
  const [file] = await phone.seed({
    user: owner,
    files: [{ ...SAMPLE_FILES.brainstorm, guestRole: 'editor' }],
  });
  return file!;
}

export async function openAsGuest(
  phone: Phone,
  user: SeedUser,
  joinCode: string,
): Promise<void> {
  await phone.seed({ user, joinCodes: [joinCode] });
  await openFile(phone.page, SHARED_TITLE);
}

/** Shares `file` from `ownerPhone`, and opens it read-only on `phone`. */
export async function openAsViewer(
  phone: Phone,
  ownerPhone: Phone,
  users: Record<'owner' | 'viewer', SeedUser>,
  file: SeedFile,
): Promise<void> {
  const [sharedFile] = await ownerPhone.seed({
    user: { ...users.owner, displayName: 'Mara' },
    files: [{ ...file, guestRole: 'viewer' }],
  });
  await phone.seed({
    user: { ...users.viewer, displayName: 'Sam' },
    joinCodes: [sharedFile!.joinCode],
  });
  await openFile(phone.page, file.title);
  await expect(phone.page.getByText('You can read this file')).toBeVisible();
}
