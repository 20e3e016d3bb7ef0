import { expect, type Page } from '@playwright/test';
import { createEmailAddress } from './accounts';

/** Connects from the Google Calendar screen, with a second tab in the system browser's place. */
export async function connectGoogleCalendar(page: Page, email = createEmailAddress()) {
  await page.getByRole('button', { name: 'Conectar con Google' }).click();
  const url = await page.waitForFunction(() => window.alaordenPreview.openedUrls.at(-1));
  const browserTab = await page.context().newPage();
  await browserTab.goto(String(await url.jsonValue()));
  await browserTab.getByLabel('Cuenta').fill(email);
  await browserTab.getByRole('button', { name: 'Permitir' }).click();
  await browserTab.getByRole('button', { name: 'Conectar' }).click();
  await expect(browserTab.getByText('Tu calendario quedó conectado')).toBeVisible();
  await browserTab.close();
  await expect(page.getByText(email)).toBeVisible({ timeout: 20_000 });
}
