import { expect, type Locator, type Page } from '@playwright/test';

const DRAG_STEP_COUNT = 12;
const LONG_PRESS_MS = 900;

interface Point {
  x: number;
  y: number;
}

async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** The row that is being dragged has a drop shadow. */
function isInLiftedRow(handle: Locator): Promise<boolean> {
  return handle
    .locator('xpath=ancestor::div')
    .evaluateAll(ancestors =>
      ancestors.some(element =>
        getComputedStyle(element).filter.includes('drop-shadow'),
      ),
    );
}

export async function waitForFrames(page: Page, count: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Drags `handle` with a touch, vertically, to the middle of `target`. */
export async function dragTo(handle: Locator, target: Locator): Promise<void> {
  const page = handle.page();
  await handle.tap({ trial: true });
  const start = await getCenter(handle);
  const end = await getCenter(target);
  const session = await page.context().newCDPSession(page);

  async function dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: Point[],
  ): Promise<void> {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await waitForFrames(page, 2);
  }

  await dispatchTouch('touchStart', [start]);
  await expect.poll(() => isInLiftedRow(handle)).toBe(true);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const y = start.y + ((end.y - start.y) * step) / DRAG_STEP_COUNT;
    await dispatchTouch('touchMove', [{ x: start.x, y }]);
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

export function longPress(target: Locator): Promise<void> {
  return target.click({ delay: LONG_PRESS_MS });
}
