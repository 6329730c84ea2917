import { expect, type Page } from '@playwright/test';
import { chooseFromFileMenu } from './editorSteps';

export async function startRound(page: Page, kindName: string): Promise<void> {
  await chooseFromFileMenu(page, 'Start a round');
  await page.getByRole('radio', { name: kindName }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByRole('timer')).toBeVisible();
}

export async function castVotes(
  page: Page,
  ideaTexts: string[],
): Promise<void> {
  for (const text of ideaTexts) {
    const saved = page.waitForResponse(/\/votes$/);
    await page
      .getByRole('button', { name: `Vote for ${text}`, exact: true })
      .click();
    await saved;
  }
}
