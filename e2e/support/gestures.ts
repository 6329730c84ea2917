import type { Locator, Page } from '@playwright/test';

const DRAG_STEP_COUNT = 12;
const LONG_PRESS_MS = 900;

interface Point {
  x: number;
  y: number;
}

async function getCentre(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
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
  const start = await getCentre(handle);
  const end = await getCentre(target);
  const session = await page.context().newCDPSession(page);

  async function dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: Point[],
  ): Promise<void> {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    // The list needs a few frames to render the lifted row.
    await waitForFrames(page, type === 'touchStart' ? 20 : 2);
  }

  await dispatchTouch('touchStart', [start]);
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
