import type { Page } from '@playwright/test';
import {
  captureScreen,
  expect,
  failRequests,
  logInToDemo,
  openApp,
  setOffline,
  stallRequests,
  test,
} from '../support';

async function openDemoInbox(page: Page) {
  await openApp(page, await logInToDemo());
  await expect(page.getByRole('button', { name: 'Opciones del chat' }).first()).toBeVisible();
}

test('inbox', async ({ page }) => {
  await openDemoInbox(page);
  await captureScreen(page, 'inbox-default');

  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(220, 300, { steps: 5 });
  await captureScreen(page, 'inbox-swipe');
  await page.mouse.move(300, 300, { steps: 5 });
  await page.mouse.up();

  await page.getByRole('button', { name: 'Opciones del chat' }).first().click();
  await captureScreen(page, 'inbox-menu');
  await page.touchscreen.tap(100, 40);

  await setOffline(page);
  await captureScreen(page, 'inbox-offline');
  await setOffline(page, false);

  await page.getByRole('button', { name: /^Estado/ }).click();
  await captureScreen(page, 'inbox-status');
});

test('inbox-search', async ({ page }) => {
  await openDemoInbox(page);
  await page.getByRole('button', { name: 'Buscar' }).click();
  await captureScreen(page, 'inbox-search-default');

  await page.getByRole('searchbox').fill('tor');
  await expect(page.getByRole('heading', { name: 'Mensajes' })).toBeVisible();
  await captureScreen(page, 'inbox-search-results');

  await page.getByRole('searchbox').fill('paracaídas');
  await expect(page.getByText('Sin resultados')).toBeVisible();
  await captureScreen(page, 'inbox-search-empty');
});

test('new-conversation', async ({ page }) => {
  await openDemoInbox(page);
  await page.getByRole('button', { name: 'Nuevo chat' }).click();
  await captureScreen(page, 'new-conversation-default');

  await page.getByRole('searchbox').fill('315 555 0199');
  await captureScreen(page, 'new-conversation-number');
});

test('inbox-empty', async ({ page, owner, connectChannel }) => {
  await openApp(page, owner);
  await expect(page.getByText('Aquí llegan tus chats')).toBeVisible();
  await captureScreen(page, 'inbox-empty');

  await connectChannel('whatsapp');
  await expect(page.getByText('Estás al día')).toBeVisible();
  await captureScreen(page, 'inbox-up-to-date');

  await page.getByText('Primeros pasos').click();
  await captureScreen(page, 'inbox-first-steps');
});

test('inbox-loading', async ({ page }) => {
  await stallRequests(page, '/conversations');
  await openApp(page, await logInToDemo());
  await captureScreen(page, 'inbox-loading');
});

test('inbox-error', async ({ page }) => {
  await failRequests(page, '/conversations');
  await openApp(page, await logInToDemo());
  await expect(page.getByText('Reintentar')).toBeVisible();
  await captureScreen(page, 'inbox-error');
});
