import {
  addIdeas,
  chooseFromFileMenu,
  createFile,
  expectIdeas,
  getIdea,
  seedAndOpenFile,
} from '../editorSteps';
import { expect, test } from '../support/fixtures';

test('the five-star idea is first when sorted by score, and Home shows the file', async ({
  phone,
  page,
}) => {
  await page.getByRole('button', { name: 'New file' }).click();
  await createFile(page, 'Brainstorming', 'Café names');
  await addIdeas(page, ['Steam Room', 'Slow Morning', 'Signal Box']);

  await getIdea(page, 'Signal Box')
    .getByRole('radio', { name: '5 stars' })
    .click();
  await page.getByRole('radio', { name: 'Score' }).click();

  await expectIdeas(page, ['Signal Box', 'Steam Room', 'Slow Morning']);
  await phone.restart();
  await expect(
    page.getByRole('button', { name: /Café names.*3 ideas/ }),
  ).toBeVisible();
});

test('the PDF preview shows title, problem, scores and selected marks, and shares', async ({
  phone,
  page,
}) => {
  const entries = [
    { text: 'Signal Box', score: 5, selected: true },
    { text: 'Slow Morning', score: 4, selected: true },
    { text: 'Platform Brew', score: 2 },
    { text: 'Steam Room' },
  ];
  const problem = 'A name that feels like the neighbourhood';
  await seedAndOpenFile(phone, {
    technique: 'brainstorm',
    title: 'Café names',
    problem,
    entries,
  });

  await chooseFromFileMenu(page, 'Export PDF');

  await expect(page.getByRole('heading', { name: 'Café names' })).toBeVisible();
  for (const text of [problem, ...entries.map(entry => entry.text)]) {
    await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  }
  for (const name of [
    '5 of 5 stars',
    '4 of 5 stars',
    '2 of 5 stars',
    'No score',
  ]) {
    await expect(page.getByRole('img', { name })).toBeVisible();
  }
  await expect(page.getByRole('img', { name: 'Selected' })).toHaveCount(2);
  await page.getByRole('button', { name: 'Share or save' }).click();
  expect(await phone.waitForSharedItem()).toMatchObject({
    name: 'Café names.pdf',
    mimeType: 'application/pdf',
  });
});
