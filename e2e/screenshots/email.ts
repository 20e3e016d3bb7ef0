import type { Page } from '@playwright/test';
import {
  captureScreen,
  expect,
  failRequests,
  logInToDemo,
  openApp,
  openLink,
  setOffline,
  stallRequests,
  test,
} from '../support';
import { connectEmail, getEmailConversation } from '../support/mail';

const HOTEL_SUBJECT = 'Cotización refrigerios febrero';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function openDemoThread(page: Page, subject: string): Promise<void> {
  const demo = await logInToDemo();
  await openApp(page, demo);
  await openLink(page, `email/${(await getEmailConversation(demo, subject)).id}`);
}

test('email thread and composer', async ({ page }) => {
  await openDemoThread(page, HOTEL_SUBJECT);
  await expect(page.getByText('RUT Altamira.pdf')).toBeVisible();
  await captureScreen(page, 'email-thread');

  await page.getByTestId('collapsed-email').last().click();
  await page.getByText('para paola.leon').click();
  await captureScreen(page, 'email-expanded');

  await pressButton(page, 'Más opciones');
  await captureScreen(page, 'email-menu');
  await pressButton(page, 'Asignar');
  await page.getByRole('dialog').getByText('Andrés Rojas').click();

  await pressButton(page, 'Reenviar');
  await pressButton(page, 'Enviar');
  await captureScreen(page, 'email-compose-forward-invalid');
  await pressButton(page, 'Volver');

  await setOffline(page);
  await pressButton(page, 'Responder a todos');
  await page.getByLabel('Mensaje', { exact: true }).fill('Confirmado, Paola. Llegamos a las 8:45.');
  await captureScreen(page, 'email-compose-reply');
  await pressButton(page, 'Enviar');
  await captureScreen(page, 'email-offline');
});

test('email with an inline image', async ({ page }) => {
  await openDemoThread(page, 'Torta para un grado');
  await expect(page.getByTitle('Contenido del correo')).toBeVisible();
  await captureScreen(page, 'email-inline-image');
});

test('email with remote images', async ({ page }) => {
  await openDemoThread(page, 'Lista de precios');
  await expect(page.getByTitle('Contenido del correo')).toBeVisible();
  await captureScreen(page, 'email-newsletter');
});

test('email loading', async ({ page }) => {
  await stallRequests(page, '/messages');
  await openDemoThread(page, HOTEL_SUBJECT);
  await captureScreen(page, 'email-loading');
});

test('email error', async ({ page }) => {
  await failRequests(page, '/messages');
  await openDemoThread(page, HOTEL_SUBJECT);
  await expect(page.getByRole('button', { name: 'Reintentar' })).toBeVisible();
  await captureScreen(page, 'email-error');
});

test('email channel', async ({ page, owner }) => {
  await openApp(page, owner);
  await openLink(page, 'channels/email');
  await expect(page.getByLabel('Correo del negocio')).toBeVisible();
  await captureScreen(page, 'email-channel-form');

  await connectEmail(owner, 'pedidos@laespiga.example');
  await expect(page.getByText('Llegó la confirmación de Gmail')).toBeVisible();
  await captureScreen(page, 'email-channel-confirmation');
});
