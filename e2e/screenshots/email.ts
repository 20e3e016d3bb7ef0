import type { Page } from '@playwright/test';
import {
  captureScreen,
  createAgent,
  expect,
  logInToDemo,
  openApp,
  openLink,
  overrideResponses,
  setOffline,
  test,
} from '../support';
import { captureWhenVisible } from '../support/controls';
import { connectEmail, getEmailConversation, sendCustomerEmail } from '../support/mail';
import { defineStateScenario } from '../support/screenStates';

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

defineStateScenario('email', '/messages', async (page, demo) =>
  openLink(page, `email/${(await getEmailConversation(demo, HOTEL_SUBJECT)).id}`),
);
defineStateScenario('email-channel', '/channels/email', page => openLink(page, 'channels/email'));

test('email with long names', async ({ page, owner }) => {
  const subject = 'Cotización de refrigerios para el congreso internacional de hotelería y turismo';
  await sendCustomerEmail({
    to: await connectEmail(owner),
    from: 'María Fernanda Echeverri de Santodomingo <compras.institucionales@hotelaltamira.example>',
    cc: 'contabilidad.proveedores@hotelaltamira.example',
    subject,
    files: { 'Orden de compra firmada febrero versión final.pdf': btoa('%PDF-1.4') },
  });
  await expect(() => getEmailConversation(owner, subject)).toPass();
  await openApp(page, owner);
  await openLink(page, `email/${(await getEmailConversation(owner, subject)).id}`);
  await page.getByText(/^para /).click();
  await captureScreen(page, 'email-long-names');
});

test('email in the queue', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await pressButton(page, 'Nuevo chat');
  await pressButton(page, 'Nuevo correo');
  await page.getByLabel('Para', { exact: true }).fill('pao');
  await expect(page.getByRole('button', { name: /paola\.leon/ })).toBeVisible();
  await captureScreen(page, 'email-compose-new');

  await page.getByRole('button', { name: /paola\.leon/ }).click();
  await page.getByLabel('Mensaje', { exact: true }).fill('Te comparto los precios de marzo.');
  await setOffline(page);
  await pressButton(page, 'Enviar');
  await pressButton(page, 'Ver');
  await expect(page.getByText(/^Correo en cola/)).toBeHidden();
  await captureScreen(page, 'email-unsent');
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

test('email-channel-unavailable', async ({ page, owner }) => {
  await overrideResponses(page, '/channels/email', { isAvailable: false });
  await openApp(page, owner);
  await openLink(page, 'channels/email');
  await captureWhenVisible(page, 'aún no está disponible', 'email-channel-unavailable');
});

for (const role of ['owner', 'agent']) {
  test(`email-not-connected-${role}`, async ({ page, owner }) => {
    const subject = 'Pedido del viernes';
    await sendCustomerEmail({ to: await connectEmail(owner), subject });
    await expect(() => getEmailConversation(owner, subject)).toPass();
    const { id, channelId } = await getEmailConversation(owner, subject);
    await owner.delete(`/channels/${channelId}/connection`);
    await openApp(page, role === 'owner' ? owner : await createAgent(owner));
    await openLink(page, `email/${id}`);
    await expect(page.getByText(/^para /)).toBeVisible();
    await captureScreen(page, `email-disconnected-${role}`);

    await pressButton(page, 'Responder');
    await captureScreen(page, `email-not-connected-${role}`);
  });
}
