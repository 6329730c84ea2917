import { SAMPLE_FILES, TEN_SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import type { SeedEntry } from '../../dev/seeds/seedTypes';
import { createProject } from '../combineSteps';
import { openFile } from '../editorSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const LONG_TITLE =
  'A name for the café by the old railway bridge that people will still like in May';
const RIGHT_TO_LEFT_TEXTS = [
  'سلام. حال شما خوبه؟',
  'هل نفتح المقهى يوم الأحد، أم نترك يوماً هادئاً للجميع؟',
  'קפה ליד התחנה',
];

function replaceText(entry: string | SeedEntry, index: number): SeedEntry {
  const text = RIGHT_TO_LEFT_TEXTS[index % RIGHT_TO_LEFT_TEXTS.length]!;
  return typeof entry === 'string'
    ? { text }
    : { ...entry, text, children: entry.children?.map(replaceText) };
}

for (const technique of [
  'sixHats',
  'attributes',
  'qa',
  'transformation',
  'corpse',
] as const) {
  test(`${technique} with a long title and right-to-left text`, async ({
    phone,
    page,
  }) => {
    const sample = SAMPLE_FILES[technique];
    await phone.seed({
      files: [
        {
          ...sample,
          title: LONG_TITLE,
          problem: RIGHT_TO_LEFT_TEXTS[1],
          entries: sample.entries!.map(replaceText),
        },
      ],
    });

    await openFile(page, LONG_TITLE);

    await captureScreen(phone, `${technique}-right-to-left`);
  });
}

test('Combine, a project and search with long titles at 320 dp', async ({
  phone,
  page,
}) => {
  const files = [
    { ...SAMPLE_FILES.brainstorm, title: LONG_TITLE },
    { ...SAMPLE_FILES.sixHats, title: RIGHT_TO_LEFT_TEXTS[1]! },
  ];
  await phone.seed({ files });
  await phone.setScreenSize('small');
  await page.getByRole('searchbox').fill('th');
  await expect(page.getByText(/matches in/)).toBeVisible();
  await captureScreen(phone, 'search-long-titles');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('button', { name: 'Combine files' }).click();
  for (const { title } of files) {
    await page.getByRole('checkbox', { name: title }).click();
  }
  await createProject(page, LONG_TITLE, RIGHT_TO_LEFT_TEXTS[1]!);
  await captureScreen(phone, 'project-long-titles');

  await page.getByRole('button', { name: 'Merge results' }).click();
  await expect(page.getByRole('button', { name: /^Merge \d/ })).toBeVisible();
  await captureScreen(phone, 'combine-long-titles');
});

test('Home, an editor and a sheet on a tablet', async ({ phone, page }) => {
  await phone.seed({ files: TEN_SAMPLE_FILES });
  await phone.setScreenSize('tablet');
  await expect(page.getByText('10 of 10 files')).toBeVisible();
  await captureScreen(phone, 'home-tablet');

  await openFile(page, SAMPLE_FILES.sixHats.title);
  await captureScreen(phone, 'sixHats-tablet');

  await page.getByRole('button', { name: 'File menu' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(phone, 'editor-menu-tablet');
});
