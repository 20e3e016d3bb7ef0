import path from 'node:path';
import type { Page } from '@playwright/test';

/** Longer than the longest animation. */
const SETTLE_TIME_MS = 450;

/** Saves `<name>-dark.png` and `<name>-light.png`. `name` is `<screen>-<state>`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({
      path: path.join(process.env.SCREENSHOT_DIRECTORY ?? '', `${name}-${colorScheme}.png`),
    });
  }
}
