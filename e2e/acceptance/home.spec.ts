import { TEN_SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { expect, test } from '../support/fixtures';

test('a fresh install shows the empty state and "0 of 10 files"', async ({
  phone: { page },
}) => {
  await expect(
    page.getByText('No files yet — start with a technique.'),
  ).toBeVisible();
  await expect(page.getByText('0 of 10 files', { exact: true })).toBeVisible();
});

test('with 10 files, New file states the limit and creates nothing', async ({
  phone,
  page,
}) => {
  await phone.seed({ files: TEN_SAMPLE_FILES });

  await page.getByRole('button', { name: 'New file' }).click();

  await expect(
    page.getByText('The basic edition holds 10 files'),
  ).toBeVisible();
  await expect(page.getByText('What do you want to do?')).toBeHidden();
  await expect(page.getByText('10 of 10 files')).toBeVisible();
});
