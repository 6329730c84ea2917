import { expect, type Page } from '@playwright/test';

export async function openBackupScreen(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Account/ }).click();
  await page.getByRole('button', { name: 'Back up and restore' }).click();
}

/** Creates a project from the files that are checked on the Combine screen. */
export async function createProject(
  page: Page,
  title: string,
  problem: string,
): Promise<void> {
  await page
    .getByRole('button', { name: /^Group \d|^Start an empty project/ })
    .click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'The larger problem' }).fill(problem);
  await page.getByRole('button', { name: 'Create project' }).click();
  await expect(
    page.getByRole('button', { name: 'Project menu' }),
  ).toBeVisible();
}
