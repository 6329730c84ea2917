import { createNumberedBrainstorm } from '../dev/seeds/sampleFiles';
import {
  addIdeas,
  expectAboveComposer,
  expectIdeas,
  getIdea,
  openFile,
  seedAndOpenFile,
} from './editorSteps';
import { expect, test } from './support/fixtures';
import { dragTo, longPress } from './support/gestures';

const TITLE = 'Numbered ideas';

test('a dragged idea keeps its position after a restart', async ({
  phone,
  page,
}) => {
  await seedAndOpenFile(phone, createNumberedBrainstorm(3));

  await dragTo(
    page.getByRole('button', { name: 'Reorder Idea 1' }),
    getIdea(page, 'Idea 3'),
  );
  await expectIdeas(page, ['Idea 2', 'Idea 3', 'Idea 1']);
  await phone.restart();
  await openFile(page, TITLE);

  await expectIdeas(page, ['Idea 2', 'Idea 3', 'Idea 1']);
});

test('the composer keeps focus after Enter', async ({ phone, page }) => {
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, createNumberedBrainstorm(0));

  await addIdeas(page, ['The first one']);

  await expect(
    page.getByRole('textbox', { name: 'Add an idea' }),
  ).toBeFocused();
});

test('a new idea scrolls into view', async ({ phone, page }) => {
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, createNumberedBrainstorm(99));

  await addIdeas(page, ['The last one']);

  await expectAboveComposer(getIdea(page, 'The last one'));
});

test('the Enter that confirms an input-method candidate adds no idea', async ({
  phone,
  page,
}) => {
  await seedAndOpenFile(phone, createNumberedBrainstorm(0));
  const composer = page.getByRole('textbox', { name: 'Add an idea' });
  await composer.focus();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text: 'にほん',
    selectionStart: 3,
    selectionEnd: 3,
  });

  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', { text: '日本' });

  await expect(composer).toHaveValue('日本');
  await expectIdeas(page, []);
  await composer.press('Enter');
  await expectIdeas(page, ['日本']);
});

test('an idea edited at the bottom of the screen stays above the keyboard', async ({
  phone,
  page,
}) => {
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, createNumberedBrainstorm(6));

  await page.getByRole('button', { name: 'Idea 6', exact: true }).click();

  await expectAboveComposer(
    page.getByRole('textbox', { name: 'Idea', exact: true }),
  );
});

test('Edit in the menu focuses the idea with the caret at its end', async ({
  phone,
  page,
}) => {
  await seedAndOpenFile(phone, createNumberedBrainstorm(1));
  await longPress(page.getByRole('button', { name: 'Idea 1', exact: true }));

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.keyboard.type(' more');
  await page.keyboard.press('Enter');

  await expectIdeas(page, ['Idea 1 more']);
});

test('a right-to-left idea is laid out from the right', async ({
  phone,
  page,
}) => {
  await seedAndOpenFile(phone, createNumberedBrainstorm(0));

  await addIdeas(page, ['سلام. حال شما خوبه؟']);

  const text = page.getByRole('group').getByText('سلام');
  await expect(text).toHaveCSS('direction', 'rtl');
  await expect(text).toHaveCSS('text-align', 'right');
});
