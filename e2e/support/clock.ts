import { expect, type Locator, type Page } from '@playwright/test';

/** `pauseAt` rejects a time that has passed when the page receives it. */
const PAUSE_MARGIN_MS = 20_000;
const CLOCK_STEP_MS = 20;

/** Stops the page's timers. Call `page.clock.install()` before the app starts. */
export function pauseClock(page: Page): Promise<void> {
  return page.clock.pauseAt(Date.now() + PAUSE_MARGIN_MS);
}

/** Advances the paused clock in short steps, so that no timer can remove `target` unobserved. */
export async function advanceClockUntilVisible(page: Page, target: Locator): Promise<void> {
  await expect
    .poll(
      async () => {
        await page.clock.runFor(CLOCK_STEP_MS);
        return target.isVisible();
      },
      { intervals: [CLOCK_STEP_MS] },
    )
    .toBe(true);
}
