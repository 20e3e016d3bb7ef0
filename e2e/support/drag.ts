import type { Locator, Page } from '@playwright/test';

const MOVE_STEP_COUNT = 8;

interface Point {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator.toString()} is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger on the screen. The browser treats it as a real touch, scrolling included. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  let position = start;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });

  return {
    async moveTo(target: Point): Promise<void> {
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const point = {
          x: position.x + ((target.x - position.x) * step) / MOVE_STEP_COUNT,
          y: position.y + ((target.y - position.y) * step) / MOVE_STEP_COUNT,
        };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
      position = target;
    },
    async release(): Promise<void> {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}
