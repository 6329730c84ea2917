import { expect, type Locator, type Page } from '@playwright/test';
import type { SeedFile } from '../dev/seeds/seedTypes';
import type { Phone } from './support/phone';

const SCROLL_TIMEOUT_MS = 15_000;

export async function openFile(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).last().click();
  await expect(page.getByRole('button', { name: 'File menu' })).toBeVisible();
}

/** Adds `file` to a signed-out phone, and opens it. */
export async function seedAndOpenFile(
  phone: Phone,
  file: SeedFile,
): Promise<void> {
  await phone.seed({ files: [file] });
  await openFile(phone.page, file.title);
}

/** From the technique picker. */
export async function createFile(
  page: Page,
  techniqueName: string,
  title: string,
): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${techniqueName}`) })
    .click();
  await submitNewFileSheet(page, title);
}

export async function submitNewFileSheet(
  page: Page,
  title: string,
): Promise<void> {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox', { name: 'Title' }).fill(title);
  await sheet.getByRole('button', { name: 'Create file' }).click();
  await expect(sheet).toBeHidden();
}

export async function chooseFromFileMenu(
  page: Page,
  label: string,
): Promise<void> {
  await page.getByRole('button', { name: 'File menu' }).click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

export async function addIdeas(page: Page, texts: string[]): Promise<void> {
  const composer = page.getByRole('textbox', { name: 'Add an idea' });
  for (const text of texts) {
    await composer.fill(text);
    await composer.press('Enter');
    await expect(composer).toHaveValue('');
  }
}

export function getIdea(page: Page, text: string): Locator {
  return page.getByRole('group', { name: text, exact: true });
}

export async function expectIdeas(
  page: Page,
  expectedTexts: string[],
): Promise<void> {
  await expect(page.getByRole('group')).toHaveText(expectedTexts);
}

/** toBeInViewport() alone also passes for a row that the composer covers. */
export async function expectAboveComposer(target: Locator): Promise<void> {
  const addButton = target
    .page()
    .getByRole('button', { name: 'Add', exact: true });
  await expect(addButton).toBeInViewport({ ratio: 1 });
  await expect(target).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const targetBox = (await target.boundingBox())!;
    const buttonBox = (await addButton.boundingBox())!;
    expect(targetBox.y + targetBox.height).toBeLessThan(buttonBox.y);
  }).toPass({ timeout: SCROLL_TIMEOUT_MS });
}
