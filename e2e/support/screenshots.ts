import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { PREVIEW_URL } from './environment';
import { auditScreen } from './screenAudit';

/** Longer than the longest animation. */
const SETTLE_TIME_MS = 450;
const THEMES = (['light', 'dark'] as const).filter(
  theme => !process.env.SCREENSHOT_THEME || theme === process.env.SCREENSHOT_THEME,
);

/**
 * Saves `<name>-<theme>.png` for each theme; `name` is `<screen>-<state>`. A finding of
 * `auditScreen` fails the scenario, which still takes its remaining pictures.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of THEMES) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({
      path: path.join(process.env.SCREENSHOT_DIRECTORY ?? '', `${name}-${colorScheme}.png`),
    });
  }
  if (page.url().startsWith(PREVIEW_URL)) {
    expect.soft(await auditScreen(page), `Audit of ${name}`).toEqual([]);
  }
}
