import type { Page } from '@playwright/test';
import { addIdeas, chooseFromFileMenu, getIdea, openFile } from './editorSteps';
import { castVotes, startRound } from './roundSteps';
import { expect, test } from './support/fixtures';

const TITLE = 'Café names';
const FILE = {
  technique: 'brainstorm',
  title: TITLE,
  guestRole: 'editor',
} as const;

async function readRemainingSeconds(page: Page): Promise<number> {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(
    ':',
  );
  return Number(minutes) * 60 + Number(seconds);
}

test('three people write silently, vote, continue in Six Hats and export a PDF', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  test.slow();
  const [file] = await phone.seed({ user: users.owner, files: [FILE] });
  const guestPages: Page[] = [];
  for (const user of [users.editor, users.viewer]) {
    const guest = await openPhone();
    await guest.seed({ user, joinCodes: [file!.joinCode] });
    await openFile(guest.page, TITLE);
    guestPages.push(guest.page);
  }
  const [secondPage, thirdPage] = guestPages as [Page, Page];
  await openFile(page, TITLE);

  await test.step('silent round', async () => {
    await startRound(page, 'Silent round');
    await expect(secondPage.getByRole('timer')).toBeVisible();
    await expect(thirdPage.getByRole('timer')).toBeVisible();
    await addIdeas(page, ['Signal Box']);
    await addIdeas(secondPage, ['The Long Table', 'Steam Room']);
    await addIdeas(thirdPage, ['Slow Morning']);
    await expect(page.getByText('4 ideas', { exact: true })).toBeVisible();
    await expect(page.getByText('The Long Table')).toHaveCount(0);
  });

  await test.step('reveal', async () => {
    await page.getByRole('button', { name: 'End round' }).click();
    for (const participantPage of [page, ...guestPages]) {
      await expect(participantPage.getByRole('group')).toHaveCount(4);
    }
  });

  await test.step('vote', async () => {
    await page.getByRole('button', { name: 'Start a vote' }).click();
    await castVotes(page, ['The Long Table', 'Signal Box']);
    await castVotes(secondPage, ['The Long Table', 'The Long Table']);
    await castVotes(thirdPage, ['Signal Box', 'Slow Morning']);
    await page.getByRole('button', { name: 'End round' }).click();
    await expect(thirdPage.getByRole('checkbox')).toHaveText([
      'The Long Table3 votes',
      'Signal Box2 votes',
      'Slow Morning1 vote',
    ]);
    await page.getByRole('checkbox', { name: 'The Long Table' }).click();
  });

  await test.step('Six Hats with the same guests', async () => {
    await page.getByRole('button', { name: 'Test with Six Hats' }).click();
    await page.getByRole('switch', { name: /guests/ }).click();
    await page.getByRole('button', { name: 'Create file' }).click();
    await expect(
      page.getByRole('button', { name: /^Members: .*, .*, / }),
    ).toBeVisible();
    await secondPage.getByRole('button', { name: 'Back', exact: true }).click();
    await secondPage.getByRole('button', { name: /^The Long Table/ }).click();
    await expect(
      secondPage.getByRole('button', { name: /Add a note/ }).first(),
    ).toBeVisible();
  });

  await test.step('PDF with the totals', async () => {
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByRole('button', { name: 'Back to the list' }).click();
    await expect(
      getIdea(page, 'The Long Table').getByRole('checkbox'),
    ).toBeChecked();
    await chooseFromFileMenu(page, 'Export PDF');
    await page.getByRole('button', { name: 'Share or save' }).click();
    const { content } = await phone.waitForSharedItem();
    expect(content).toMatch(/The Long Table<\/p><p[^>]*>3 votes/);
  });
});

test('two phones whose clocks are 71 s apart agree on a timer within 1 s', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  const [file] = await phone.seed({ user: users.owner, files: [FILE] });
  const guest = await openPhone();
  await guest.setDeviceState({ clockOffset: 71_000 });
  await guest.seed({ user: users.editor, joinCodes: [file!.joinCode] });
  await openFile(guest.page, TITLE);
  await openFile(page, TITLE);

  await startRound(page, 'Timer');

  await expect
    .poll(async () => {
      const [ownerSeconds, guestSeconds] = await Promise.all([
        readRemainingSeconds(page),
        readRemainingSeconds(guest.page),
      ]);
      return Math.abs(ownerSeconds - guestSeconds);
    })
    .toBeLessThanOrEqual(1);
});

test('another member’s idea moves neither the scroll position nor the caret', async ({
  phone,
  page,
  openPhone,
  users,
}) => {
  const entries = Array.from({ length: 12 }, (_, index) => `Idea ${index + 1}`);
  const [file] = await phone.seed({
    user: users.owner,
    files: [{ ...FILE, entries }],
  });
  const guest = await openPhone();
  await guest.seed({ user: users.editor, joinCodes: [file!.joinCode] });
  await openFile(guest.page, TITLE);
  await openFile(page, TITLE);
  await page.getByRole('button', { name: 'Idea 8', exact: true }).click();
  const input = page.getByRole('textbox', { name: 'Idea', exact: true });
  await input.press('Home');
  const expectedBox = await input.boundingBox();

  await addIdeas(guest.page, ['From the guest']);
  await expect(page.getByText('13 ideas', { exact: true })).toBeAttached();
  await page.keyboard.type('My ');

  expect(await input.boundingBox()).toEqual(expectedBox);
  await expect(input).toHaveValue('My Idea 8');
});
