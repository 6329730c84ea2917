import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ScreenSize } from '../../dev/preview/screenSizes';
import { PROJECT_DIRECTORY } from '../../scripts/support/environment';
import { pollUntil } from '../../scripts/support/pollUntil';
import { waitForFrames } from './gestures';
import type { Phone } from './phone';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// A phone scrolls by touch and by screen reader, never by keyboard focus.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

interface CaptureOptions {
  size?: ScreenSize;
  textScale?: number;
  /** Scrolled to the top of its list once `size` and `textScale` apply. */
  scrollTarget?: Locator;
}

async function takeStableScreenshot(page: Page): Promise<Buffer> {
  await page.evaluate(() => document.fonts.ready);
  let previousImage: Buffer | undefined;
  return pollUntil('two identical screenshots', async () => {
    await waitForFrames(page, 3);
    const image = await page.screenshot({ animations: 'disabled' });
    const isStable = previousImage?.equals(image);
    previousImage = image;
    return isStable ? image : undefined;
  });
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .include('#app')
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/**
 * Asserts that the screen has no WCAG violation, light or dark. With
 * SAVE_SCREENSHOTS set, also saves `screenshots/<name>-<scheme>.png`.
 */
export async function captureScreen(
  phone: Phone,
  name: string,
  { size, textScale, scrollTarget }: CaptureOptions = {},
): Promise<void> {
  const { page } = phone;
  const originalViewport = page.viewportSize()!;
  if (size) {
    await phone.setScreenSize(size);
  }
  if (textScale) {
    await phone.setTextScale(textScale);
  }
  await scrollTarget?.evaluate(element => element.scrollIntoView());
  // A pointer left over a control would draw its hover state.
  await page.mouse.move(0, 0);

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const image = await takeStableScreenshot(page);
    const fileName = `${name}-${colorScheme}.png`;
    if (process.env.SAVE_SCREENSHOTS) {
      await mkdir(OUTPUT_DIRECTORY, { recursive: true });
      await writeFile(path.join(OUTPUT_DIRECTORY, fileName), image);
    }
    expect.soft(await findAccessibilityViolations(page), fileName).toEqual([]);
  }

  if (textScale) {
    await phone.setTextScale(1);
  }
  await page.setViewportSize(originalViewport);
}
