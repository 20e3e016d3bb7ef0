import { expect, type Locator, type Page } from '@playwright/test';
import type { TestAccount } from './accounts';
import { openApp, openLink } from './app';
import { getButton } from './controls';
import { findConversation } from './conversations';

const LONG_PRESS_MS = 700;

export function getBubble(page: Page, text: string | RegExp): Locator {
  return page.getByTestId('message-bubble').filter({ hasText: text });
}

export function getMessageInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Mensaje', exact: true });
}

/** Starts the app as `account` on the chat with `contactName`. */
export async function openChat(page: Page, account: TestAccount, contactName: string) {
  const conversation = await findConversation(account, contactName);
  await openApp(page, account);
  await openLink(page, `chat/${conversation.id}`);
  await expect(page.getByTestId('message-bubble').first()).toBeAttached();
  return conversation;
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getMessageInput(page).fill(text);
  await getButton(page, 'Enviar').click();
}

export function pressLong(target: Locator): Promise<void> {
  return target.click({ delay: LONG_PRESS_MS });
}

/** Picks a document, which opens the sheet that sends it. */
export async function pickDocument(
  page: Page,
  name: string,
  buffer = Buffer.from('%PDF-1.4\n'),
  mimeType = 'application/pdf',
): Promise<void> {
  await getButton(page, 'Adjuntar y más').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Documento/ }).click();
  await (await fileChooser).setFiles({ name, mimeType, buffer });
}

/** Presses the microphone until the timer shows `time`, and returns the pointer's position. */
export async function holdMicrophone(page: Page, time: string) {
  const box = await getButton(page, 'Grabar nota de voz').boundingBox();
  const position = { x: (box?.x ?? 0) + 22, y: (box?.y ?? 0) + 22 };
  await page.mouse.move(position.x, position.y);
  await page.mouse.down();
  await expect
    .poll(async () => ((await page.getByRole('timer').textContent()) ?? '') >= time)
    .toBe(true);
  return position;
}
