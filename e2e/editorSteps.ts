import { expect, type Locator, type Page } from '@playwright/test';

export async function openFile(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).last().click();
  await expect(page.getByRole('button', { name: 'File menu' })).toBeVisible();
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
