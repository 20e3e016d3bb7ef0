import type { Page } from '@playwright/test';
import { captureScreen, failRequests, logInToDemo, stallRequests, test } from '../support';
import { openChat, pickDocument } from '../support/chat';
import { captureWhenVisible, getButton, pressButton } from '../support/controls';

const CONVERSATION_LIST_PATH = /\/conversations$/;

async function openDemoChat(page: Page): Promise<void> {
  await openChat(page, await logInToDemo(), 'Laura Gómez');
}

async function openForwardScreen(page: Page): Promise<void> {
  await pressButton(page, 'Foto');
  await pressButton(page, 'Reenviar');
}

test('forward-loading', async ({ page }) => {
  await stallRequests(page, CONVERSATION_LIST_PATH);
  await openDemoChat(page);
  await openForwardScreen(page);
  await captureScreen(page, 'chat-forward-loading');
});

test('forward-failed', async ({ page }) => {
  await failRequests(page, CONVERSATION_LIST_PATH);
  await openDemoChat(page);
  await openForwardScreen(page);
  await captureWhenVisible(page, 'Reintentar', 'chat-forward-failed');
});

test('image-viewer-failed', async ({ page }) => {
  await failRequests(page, /\/attachments\/[^/]+$/);
  await openDemoChat(page);
  await pressButton(page, 'Foto');
  await captureWhenVisible(page, 'Reintentar', 'chat-image-viewer-failed');
});

test('image-viewer-failed without a thumbnail', async ({ page }) => {
  await failRequests(page, '/attachments');
  await openDemoChat(page);
  await captureScreen(page, 'chat-thumbnail-failed');
  await pressButton(page, 'Foto');
  await captureWhenVisible(page, 'Reintentar', 'chat-image-viewer-failed-uncached');
});

test('storage-quota-exceeded', async ({ page }) => {
  await page.route(
    url => url.pathname === '/api/attachments',
    route =>
      route.fulfill({
        status: 413,
        json: { code: 'storage_quota_exceeded', message: 'Scripted refusal' },
      }),
  );
  await openDemoChat(page);
  await pickDocument(page, 'Lista de precios.pdf');
  await getButton(page.getByRole('dialog'), 'Enviar').click();
  await captureWhenVisible(page, 'llenó su espacio', 'chat-storage-quota-exceeded');
});
