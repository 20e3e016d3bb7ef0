import { expect, type Page } from '@playwright/test';
import { logInToDemo, type TestAccount } from './accounts';
import { failRequests, openApp, setOffline, stallRequests } from './app';
import { test } from './fixtures';
import { captureScreen } from './screenshots';

/**
 * Defines the scenario that captures `<name>-loading`, `<name>-offline-uncached` and `<name>-error`
 * for the screen that `openScreen` opens, whose data comes from the API path `pathPrefix`.
 */
export function defineStateScenario(
  name: string,
  pathPrefix: string,
  openScreen: (page: Page, demo: TestAccount) => Promise<unknown>,
): void {
  test(`${name}-states`, async ({ page }) => {
    const demo = await logInToDemo();
    await stallRequests(page, pathPrefix);
    await openApp(page, demo);
    await openScreen(page, demo);
    await captureScreen(page, `${name}-loading`);

    await setOffline(page);
    await captureScreen(page, `${name}-offline-uncached`);
    await setOffline(page, false);

    await failRequests(page, pathPrefix);
    await page.reload();
    await expect(page.getByRole('tab').first()).toBeVisible();
    await openScreen(page, demo);
    await expect(page.getByRole('button', { name: 'Reintentar' }).last()).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}
