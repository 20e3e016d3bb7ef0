import type { Channel, ChannelPage } from '@/api/generated';
import {
  captureScreen,
  expect,
  logInToDemo,
  openApp,
  openLink,
  PROVIDERS_URL,
  setOffline,
  test,
} from '../support';
import { openChat } from '../support/chat';
import { getButton } from '../support/controls';
import { defineStateScenario } from '../support/screenStates';

test('channels', async ({ page, owner, simulator, connectChannel }) => {
  const { account } = await connectChannel('telegram');
  await connectChannel('whatsapp');
  const { items } = await owner.get<ChannelPage>('/channels');
  const instagram = items.find(({ kind }) => kind === 'instagram') as Channel;
  await owner.post(`/channels/${instagram.id}/authorization`, {});
  await simulator.revokeToken(account);
  await openApp(page, owner);
  await openLink(page, 'channels');
  await expect(page.getByText('Con error')).toBeVisible();
  await captureScreen(page, 'channels-default');

  const states = { whatsapp: 'connected', instagram: 'connecting', telegram: 'revoked' };
  for (const [kind, state] of Object.entries(states)) {
    await openLink(page, `channels/${kind}`);
    await expect(page.getByText('Ten en cuenta')).toBeVisible();
    await captureScreen(page, `channel-${state}`);
  }

  await setOffline(page);
  await captureScreen(page, 'channel-offline');
});

test('channel-connection', async ({ page, owner }) => {
  await openApp(page, owner);
  await openLink(page, 'channels/whatsapp');
  await expect(getButton(page, 'Conectar WhatsApp')).toBeVisible();
  await captureScreen(page, 'channel-whatsapp');

  await getButton(page, 'Conectar con un token').click();
  await getButton(page, 'Conectar').click();
  await captureScreen(page, 'channel-token-errors');
  await getButton(page, 'Volver').click();

  await openLink(page, 'channels/telegram');
  await captureScreen(page, 'channel-telegram');

  await openLink(page, 'channels/facebook');
  await getButton(page, 'Conectar Facebook').click();
  const webView = page.frameLocator('iframe');
  await webView.getByLabel('Páginas').fill('Panadería del Parque, Tortas de la Abuela');
  await webView.getByRole('button', { name: 'Permitir', exact: true }).click();
  await expect(webView.getByText('¿Qué página quieres conectar?')).toBeVisible();
  await captureScreen(page, 'channel-page-choice');

  await webView.getByRole('button', { name: 'Cancelar' }).click();
  await expect(page.getByText('No diste el permiso en Facebook')).toBeVisible();
  await captureScreen(page, 'channel-denied');
});

test('templates', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openLink(page, 'templates');
  await expect(page.getByText('Recordatorio de cita')).toBeVisible();
  await captureScreen(page, 'templates-default');

  await page.getByText('Descuento desayunos').click();
  await captureScreen(page, 'templates-rejected');
  await page.touchscreen.tap(100, 40);

  await getButton(page, 'Crear plantilla').click();
  await page.getByRole('textbox', { name: 'Nombre', exact: true }).fill('Domicilio en camino');
  await page
    .getByRole('textbox', { name: 'Mensaje', exact: true })
    .fill('Hola {{name}}, tu pedido llega *hoy* hacia las {{time}} a tu casa.');
  await captureScreen(page, 'template-form-default');

  await getButton(page, 'Enviar a revisión').click();
  await captureScreen(page, 'template-form-invalid');
});

test('template-picker', async ({ page }) => {
  await openChat(page, await logInToDemo(), 'Laura Gómez');
  await getButton(page, 'Adjuntar y más').click();
  await page.getByRole('button', { name: /^Plantilla de WhatsApp/ }).click();
  await expect(page.getByText('Pedido listo')).toBeVisible();
  await captureScreen(page, 'template-picker-list');

  await page.getByText('Pedido listo').click();
  await captureScreen(page, 'template-picker-values');
});

test('templates-empty', async ({ page, owner, connectChannel }) => {
  await openApp(page, owner);
  await openLink(page, 'templates');
  await expect(page.getByText('Conecta tu WhatsApp')).toBeVisible();
  await captureScreen(page, 'templates-not-connected');

  // Connecting submits the built-in templates, so the list is empty only after they are deleted.
  await page.route('**/api/templates', route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await connectChannel('whatsapp');
  await expect(page.getByText('Aún no tienes plantillas')).toBeVisible();
  await captureScreen(page, 'templates-empty');
});

defineStateScenario('channels', '/channels', page => openLink(page, 'channels'));
defineStateScenario('channel', '/channels/setup', page => openLink(page, 'channels/whatsapp'));
defineStateScenario('templates', '/templates', page => openLink(page, 'templates'));

test('simulator', async ({ page, simulator }) => {
  const account = await simulator.createAccount('whatsapp');
  await page.setViewportSize({ width: 1120, height: 820 });
  await page.goto(`${PROVIDERS_URL}/?account=${account.id}`);
  await getButton(page, 'Desde un anuncio').click();
  await getButton(page, 'Respuesta desde otra app').click();
  await getButton(page, 'Foto').click();
  await expect(page.getByRole('img')).toBeVisible();
  await captureScreen(page, 'simulator-default');
});
