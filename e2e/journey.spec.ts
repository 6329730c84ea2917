import type { Page } from '@playwright/test';
import { createProject } from './combineSteps';
import {
  addIdeas,
  chooseFromFileMenu,
  createFile,
  getIdea,
  submitNewFileSheet,
} from './editorSteps';
import { expect, test } from './support/fixtures';
import { longPress } from './support/gestures';

async function continueFromEntry(page: Page, text: string): Promise<void> {
  await longPress(page.getByRole('button', { name: text, exact: true }));
  await page
    .getByRole('button', { name: 'Continue with another technique' })
    .click();
}

test('random words lead through three more techniques and a project to a PDF', async ({
  phone,
  page,
}) => {
  test.slow();

  await test.step('keep two random words', async () => {
    await page.getByRole('button', { name: 'New file' }).click();
    await createFile(page, 'Random words', 'Starting words');
    await page.getByRole('button', { name: 'Generate' }).click();
    const candidates = page
      .getByRole('list', { name: 'Generated words' })
      .getByRole('listitem');
    await candidates.nth(0).getByRole('button', { name: /^Keep/ }).click();
    await candidates.nth(1).getByRole('button', { name: /^Keep/ }).click();
  });

  await test.step('force a relationship', async () => {
    await page.getByRole('button', { name: 'Link words' }).click();
    await submitNewFileSheet(page, 'Quiet afternoons');
    const linkField = page.getByRole('textbox', { name: /^Link between/ });
    await linkField.fill('Lend things out');
    await linkField.blur();
  });

  await test.step('brainstorm on the link', async () => {
    await continueFromEntry(page, 'Lend things out');
    await createFile(page, 'Brainstorming', 'Things to lend');
    await addIdeas(page, ['Umbrellas', 'Board games']);
    await getIdea(page, 'Board games').getByRole('checkbox').click();
  });

  await test.step('examine the selected idea', async () => {
    await page
      .getByRole('button', { name: 'Continue with the selected idea' })
      .click();
    await createFile(page, 'Six Thinking Hats', 'Lend games?');
    await page.getByRole('button', { name: 'Add a note to Blue' }).click();
    await page.keyboard.type('Try it for a month');
    await page.keyboard.press('Enter');
  });

  await test.step('group the files', async () => {
    await chooseFromFileMenu(page, 'Combine');
    for (const name of ['Quiet afternoons', 'Things to lend']) {
      await page.getByRole('checkbox', { name }).click();
    }
    await createProject(page, 'Fill the café', 'It is empty after two');
  });

  await test.step('merge the results', async () => {
    await page.getByRole('button', { name: 'Merge results' }).click();
    await page.getByRole('button', { name: 'Merge 3 entries' }).click();
    await page.getByRole('button', { name: 'Create file' }).click();
    await expect(page.getByText('From Things to lend')).toBeVisible();
  });

  await chooseFromFileMenu(page, 'Export PDF');
  await page.getByRole('button', { name: 'Share or save' }).click();

  const { name, content } = await phone.waitForSharedItem();
  expect(name).toBe('Fill the café (results).pdf');
  expect(content).toMatch(
    /It is empty after two.*Lend things out.*Board games.*Try it for a month/s,
  );
  expect(content).not.toContain('Umbrellas');
});
