import wordList from '../../src/assets/wordList.json';
import { openFile, seedAndOpenFile } from '../editorSteps';
import { expect, test } from '../support/fixtures';

test('random characters give five distinct list words, and Keep stores the chosen ones', async ({
  phone,
  page,
}) => {
  await seedAndOpenFile(phone, {
    technique: 'randomWords',
    title: 'Menu themes',
  });

  await page.getByRole('radio', { name: 'Random characters' }).click();
  await page.getByRole('button', { name: 'Generate' }).click();

  const rows = page
    .getByRole('list', { name: 'Generated words' })
    .getByRole('listitem');
  await expect(rows).toHaveCount(5);
  const words = (await rows.allTextContents()).map(text =>
    text.replace(/Keep$/, ''),
  );
  expect(new Set(words).size).toBe(5);
  expect(wordList).toEqual(expect.arrayContaining(words));

  const chosenWords = [words[1]!, words[3]!];
  for (const word of chosenWords) {
    await page
      .getByRole('button', { name: `Keep ${word}`, exact: true })
      .click();
  }
  await phone.setDeviceState({ isForeground: false });
  await phone.restart();
  await openFile(page, 'Menu themes');

  await expect(
    page.getByRole('group', { name: 'Kept words' }).getByRole('button'),
  ).toHaveText(chosenWords);
});
