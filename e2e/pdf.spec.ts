import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import type { SeedFile } from '../dev/seeds/seedTypes';
import { chooseFromFileMenu, seedAndOpenFile } from './editorSteps';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

/** Shares the PDF of a file with `entries`, and loads its HTML in a new page. */
async function exportIdeas(
  phone: Phone,
  entries: SeedFile['entries'],
): Promise<Page> {
  const { page } = phone;
  await seedAndOpenFile(phone, {
    technique: 'brainstorm',
    title: 'Café names',
    problem: 'Short and warm',
    entries,
  });
  await chooseFromFileMenu(page, 'Export PDF');
  await page.getByRole('button', { name: 'Share or save' }).click();
  const { content } = await phone.waitForSharedItem();
  const printPage = await page.context().newPage();
  await printPage.setContent(content);
  return printPage;
}

/** Prints with Chromium, and returns the text of each page as Poppler reads it. */
async function printPageTexts(printPage: Page): Promise<string[]> {
  const path = test.info().outputPath('export.pdf');
  await printPage.pdf({ path, format: 'A4' });
  return execFileSync('pdftotext', [path, '-'], { encoding: 'utf8' }).split(
    '\f',
  );
}

test('markup is printed as text', async ({ phone }) => {
  const markup = '<img src=x> & "quotes"';
  const printPage = await exportIdeas(phone, [markup]);

  const [firstPageText] = await printPageTexts(printPage);

  expect(firstPageText).toContain(markup);
});

test('Korean, Chinese, Arabic and emoji are printed', async ({ phone }) => {
  const words = ['카페', '咖啡', 'قهوة', '😀'];
  const printPage = await exportIdeas(phone, [
    { text: words.join(' '), score: 5, selected: true },
  ]);

  const [firstPageText] = await printPageTexts(printPage);

  for (const word of words) {
    expect(firstPageText).toContain(word);
  }
});

test('a right-to-left idea is printed from the right', async ({ phone }) => {
  const printPage = await exportIdeas(phone, ['سلام. حال شما خوبه؟']);

  await expect(printPage.getByText('سلام')).toHaveCSS('direction', 'rtl');
});

test('no idea among 100 long ones is cut at a page break', async ({
  phone,
}) => {
  const entries = Array.from({ length: 100 }, (_, index) => ({
    text: `Start${index}x ${'a line of thought that goes on '.repeat(5 + (index % 7))}End${index}x`,
    score: index % 6,
    selected: index % 4 === 0,
  }));
  const printPage = await exportIdeas(phone, entries);

  const pageTexts = await printPageTexts(printPage);

  const wholeIdeas = entries.filter((_, index) =>
    pageTexts.some(
      text => text.includes(`Start${index}x`) && text.includes(`End${index}x`),
    ),
  );
  expect(pageTexts.length).toBeGreaterThan(5);
  expect(wholeIdeas).toHaveLength(100);
});
