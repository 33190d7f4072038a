import type { Locator, Page } from '@playwright/test';

const STEP_COUNT = 12;
const FRAME_MS = 16;

/** Moves a finger from the centre of target, holds it for holdMs, and lifts it. */
export async function dragFinger(page: Page, target: Locator, { x = 0, y = 0, holdMs = 100 }) {
  // Waits until target is still and nothing covers it.
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const point = { x: start.x + (x * step) / STEP_COUNT, y: start.y + (y * step) / STEP_COUNT };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    await page.waitForTimeout(FRAME_MS);
  }
  await page.waitForTimeout(holdMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
