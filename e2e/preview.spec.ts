import { SAMPLE_FILES } from '../dev/seeds/sampleFiles';
import { addIdeas, openFile, seedAndOpenFile } from './editorSteps';
import { expect, test } from './support/fixtures';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

test('a reload straight after an edit keeps it', async ({ phone, page }) => {
  await seedAndOpenFile(phone, SAMPLE_FILES.brainstorm);
  await addIdeas(page, ['Branch Line']);

  await phone.restart();

  await openFile(page, SAMPLE_FILES.brainstorm.title);
  await expect(page.getByText('7 ideas · 2 selected')).toBeVisible();
});

test('the simulated keyboard leaves the composer uncovered', async ({
  phone,
  page,
}) => {
  await phone.enableKeyboard();
  await seedAndOpenFile(phone, SAMPLE_FILES.brainstorm);

  await page.getByLabel('Add an idea').click();

  await expect(page.locator('.keyboard')).toBeVisible();
  await expect(page.getByLabel('Add an idea')).toBeInViewport({ ratio: 1 });
});

test.describe('the panel', () => {
  test.use({ viewport: DESKTOP_VIEWPORT, isMobile: false, hasTouch: false });

  test.beforeEach(async ({ page }) => {
    await page.goto(process.env.PREVIEW_URL!);
    await page.getByRole('button', { name: 'Three files' }).click();
  });

  test('adds sample files to the phone', async ({ page }) => {
    const app = page.frameLocator('iframe');

    await expect(app.getByText('Open on Sundays?')).toBeVisible();
  });

  test('shows mail from the in-memory server', async ({ page }) => {
    await page.getByLabel('Connect to').selectOption('In memory');
    await expect(page.getByLabel('Requests')).toBeVisible();

    await page
      .frame({ url: /phone/ })!
      .evaluate(() =>
        window.phone.runAction('requestSignInCode', ['owner@example.com']),
      );

    await expect(page.getByText('To owner@example.com')).toBeVisible();
  });

  test('erases the phone', async ({ page }) => {
    const app = page.frameLocator('iframe');
    await expect(app.getByText('Open on Sundays?')).toBeVisible();

    await page.getByRole('button', { name: 'Erase the phone' }).click();

    await expect(app.getByText('0 of 10 files')).toBeVisible();
  });
});

test('the proxy authenticates a socket', async ({ phone, page, users }) => {
  const [file] = await phone.seed({
    user: users.owner,
    files: [SAMPLE_FILES.brainstorm],
  });

  const firstMessage = await page.evaluate(path => {
    const { services, getState } = window.phone.device;
    return new Promise<string>((onMessage, onClose) =>
      services.network.openSocket(path, getState().token!, {
        onMessage,
        onClose,
      }),
    );
  }, `/files/${file!.id}/live`);

  expect(JSON.parse(firstMessage)).toMatchObject({ type: 'ready' });
});
