import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import type { SeedFile } from '../dev/seeds/seedTypes';
import { chooseFromFileMenu, openFile } from './editorSteps';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

/** Shares the PDF of a file with `entries`, and loads its HTML in a new page. */
async function exportIdeas(
  phone: Phone,
  entries: SeedFile['entries'],
): Promise<Page> {
  const { page } = phone;
  await phone.seed({
    files: [
      {
        technique: 'brainstorm',
        title: 'Café names',
        problem: 'Short and warm',
        entries,
      },
    ],
  });
  await openFile(page, 'Café names');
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

test('markup and every script are printed as text', async ({ phone }) => {
  const printPage = await exportIdeas(phone, [
    { text: '카페 咖啡 قهوة 😀', score: 5, selected: true },
    { text: '<img src=x> & "quotes"', score: 3, selected: true },
    { text: 'سلام. حال شما خوبه؟', score: 1 },
    'Steam Room',
  ]);

  const [firstPageText] = await printPageTexts(printPage);

  for (const text of ['카페', '咖啡', 'قهوة', '😀', '<img src=x> & "quotes"']) {
    expect(firstPageText).toContain(text);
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
