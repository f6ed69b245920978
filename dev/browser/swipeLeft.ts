import type { Locator } from '@playwright/test';

const SWIPE_DISTANCE_PX = 160;
const STEP_COUNT = 8;
/** A touch that ends in motion starts a fling, and Chromium suppresses the next click. */
const RELEASE_DELAY_MS = 150;

/** Swipes with touch events. A mouse drag would also press the element. */
export async function swipeLeft(locator: Locator): Promise<void> {
  await locator.evaluate((element) =>
    element.scrollIntoView({ block: 'center' })
  );
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);

  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const startX = box.x + box.width * 0.85;
  const y = box.y + box.height / 2;
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: startX - (SWIPE_DISTANCE_PX * step) / STEP_COUNT, y }],
    });
  }
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}
