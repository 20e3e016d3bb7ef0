import type { Page } from '@playwright/test';
import {
  captureScreen,
  expect,
  logInToDemo,
  openApp,
  openLink,
  openTab,
  setOffline,
  test,
} from '../support';
import { connectEmail } from '../support/mail';
import { defineStateScenario } from '../support/screenStates';

async function openDemoInbox(page: Page) {
  await openApp(page, await logInToDemo());
  await expect(page.getByRole('button', { name: 'Opciones del chat' }).first()).toBeVisible();
}

test('inbox', async ({ page }) => {
  await openDemoInbox(page);
  await captureScreen(page, 'inbox-default');

  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(180, 300, { steps: 5 });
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

test('new-conversation-recipients', async ({ page, owner, connectChannel }) => {
  await connectChannel('whatsapp');
  await openApp(page, owner);
  await openLink(page, 'new-chat');
  await expect(page.getByText('Aún no tienes contactos')).toBeVisible();
  await captureScreen(page, 'new-conversation-empty');

  await owner.post('/contacts', { name: 'Diego Torres' });
  await page.getByText('Diego Torres').click();
  await expect(page.getByText('No hay por dónde escribirle')).toBeVisible();
  await captureScreen(page, 'new-conversation-unreachable');
  await page.getByRole('button', { name: 'Volver' }).click();

  await connectEmail(owner);
  await owner.post('/contacts', {
    name: 'Laura Gómez',
    phone: '3105550142',
    email: 'laura@example.com',
  });
  await expect(page.getByText('Nuevo correo')).toBeVisible();
  await page.getByText('Laura Gómez').click();
  await expect(page.getByText('¿Por dónde le escribes?')).toBeVisible();
  await captureScreen(page, 'new-conversation-channels');
});

defineStateScenario('inbox', '/conversations', page => openTab(page, 'Bandeja'));
defineStateScenario('inbox-search', '/messages/search', async page => {
  await openLink(page, 'search');
  await page.getByRole('searchbox').fill('tor');
});
defineStateScenario('new-conversation', '/contacts', page => openLink(page, 'new-chat'));
