import { expect, type Locator, type Page } from '@playwright/test';
import { captureScreen } from './screenshots';

/** A string must be the button's whole name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).first().click();
}

/** Answers the open date picker. `value` is `yyyy-MM-dd`, `HH:mm` or both joined by `T`. */
export async function pickDateTime(page: Page, value: string): Promise<void> {
  await page.getByTestId('date-time-input').fill(value);
  await page.getByTestId('date-time-confirm').click();
  await expect(page.getByTestId('date-time-input')).toBeHidden();
}

export async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}
