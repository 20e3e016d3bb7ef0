import { expect, type Page } from '@playwright/test';
import type { Contact } from '@/api/generated';
import { createEmailAddress, type TestAccount } from './accounts';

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

/** Books one appointment at the instant `start` for each of `contactNames`. */
export async function createSimultaneousAppointments(
  owner: TestAccount,
  start: string,
  contactNames: string[],
): Promise<void> {
  for (const [index, name] of contactNames.entries()) {
    const contact = await owner.post<Contact>('/contacts', { name, phone: `310555010${index}` });
    await owner.post('/appointments', {
      contactId: contact.id,
      type: index % 2 ? 'call' : 'meeting',
      start,
      durationMin: 60,
      remind: false,
    });
  }
}
