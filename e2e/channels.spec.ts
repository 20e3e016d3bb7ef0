import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, openApp, openLink, openMoreEntry, PROVIDERS_URL, test } from './support';
import { getBubble, openChat, sendText } from './support/chat';
import { getButton } from './support/controls';

const CUSTOMER = { customerId: '573105550142', customerName: 'Laura Gómez' };
const CHAT_KINDS = ['whatsapp', 'instagram', 'facebook', 'telegram'] as const;

async function openChannel(page: Page, name: string) {
  await openMoreEntry(page, 'Canales');
  await page.getByRole('button', { name: new RegExp(`^${name},`) }).click();
}

function getStatus(page: Page, status: string) {
  return page.getByText(status, { exact: true }).filter({ visible: true }).last();
}

for (const kind of CHAT_KINDS) {
  test(`a customer on ${kind} writes and gets the reply`, async ({
    page,
    context,
    owner,
    connectChannel,
  }) => {
    const { account } = await connectChannel(kind);
    const customerPage = await context.newPage();
    await customerPage.goto(`${PROVIDERS_URL}/?account=${account.id}#${kind}`);
    await expect(customerPage.getByText(account.token)).toBeVisible();
    await customerPage.getByLabel('Nombre').fill(CUSTOMER.customerName);
    await sendText(customerPage, '¿Tienen pandebono?');

    await page.bringToFront();
    await openChat(page, owner, CUSTOMER.customerName);
    await expect(getBubble(page, '¿Tienen pandebono?')).toBeVisible();
    await sendText(page, 'Sí, recién salido del horno');

    await customerPage.bringToFront();
    await expect(customerPage.getByText('Sí, recién salido del horno')).toBeVisible();
  });
}

test('an owner connects Telegram with a pasted token', async ({ page, owner, simulator }) => {
  const bot = await simulator.createAccount('telegram');
  await openApp(page, owner);
  await openChannel(page, 'Telegram');
  await getButton(page, 'Conectar Telegram').click();
  await page.getByLabel('Token del bot').fill(` ${bot.token} `);
  await getButton(page, 'Conectar').click();

  await expect(page.getByText('Compartir el enlace de tu bot')).toBeVisible();
});

test('an owner authorises Facebook and chooses a page', async ({ page, owner }) => {
  const pageName = `Sede ${randomUUID()}`;
  await openApp(page, owner);
  await openChannel(page, 'Facebook');
  await getButton(page, 'Conectar Facebook').click();
  const webView = page.frameLocator('iframe');
  await webView.getByLabel('Páginas').fill(`Otra página, ${pageName}`);
  await webView.getByRole('button', { name: 'Permitir', exact: true }).click();
  await webView.getByLabel(pageName).check();
  await webView.getByRole('button', { name: 'Conectar' }).click();

  await expect(getStatus(page, 'Conectado')).toBeVisible();
  await expect(getStatus(page, pageName)).toBeVisible();
});

test('an owner authorises Instagram', async ({ page, owner }) => {
  await openApp(page, owner);
  await openChannel(page, 'Instagram');
  await getButton(page, 'Conectar Instagram').click();
  const webView = page.frameLocator('iframe');
  await webView.getByLabel('Nombre de la cuenta').fill(randomUUID());
  await webView.getByRole('button', { name: 'Permitir', exact: true }).click();
  await webView.getByRole('button', { name: 'Conectar' }).click();

  await expect(getStatus(page, 'Conectado')).toBeVisible();
});

test('an owner signs up WhatsApp in the browser', async ({ page, context, owner }) => {
  await openApp(page, owner);
  await openChannel(page, 'WhatsApp');
  const browserOpened = context.waitForEvent('page');
  await getButton(page, 'Conectar WhatsApp').click();
  const browserPage = await browserOpened;
  const dialogOpened = browserPage.waitForEvent('popup');
  await getButton(browserPage, 'Continuar con Facebook').click();
  const dialog = await dialogOpened;
  await dialog.getByLabel('Nombre de la cuenta').fill(randomUUID());
  await getButton(dialog, 'Permitir').click();
  await expect(browserPage.getByText('WhatsApp quedó conectado')).toBeVisible();

  await page.bringToFront();
  await expect(getStatus(page, 'Conectado')).toBeVisible();
});

test('a denied authorisation says so and can be repeated', async ({ page, owner }) => {
  await openApp(page, owner);
  await openChannel(page, 'Instagram');
  await getButton(page, 'Conectar Instagram').click();
  await page.frameLocator('iframe').getByRole('button', { name: 'No permitir' }).click();

  await expect(page.getByText('No diste el permiso en Instagram')).toBeVisible();
  await expect(getButton(page, 'Conectar Instagram')).toBeVisible();
});

test('leaving the webview does not leave the channel connecting', async ({ page, owner }) => {
  await openApp(page, owner);
  await openChannel(page, 'Facebook');
  await getButton(page, 'Conectar Facebook').click();
  await expect(page.getByText('Autorizar en Facebook')).toBeVisible();
  await getButton(page, 'Volver').click();

  await expect(getButton(page, 'Conectar Facebook')).toBeVisible();
});

test('reconnecting after a token error sends the waiting reply', async ({
  page,
  owner,
  simulator,
  connectChannel,
}) => {
  const { account } = await connectChannel('facebook');
  await simulator.sendAsCustomer(account, { ...CUSTOMER, text: 'Hola' });
  await openChat(page, owner, CUSTOMER.customerName);
  const { token } = await simulator.revokeToken(account);
  await sendText(page, 'Con gusto');
  await openLink(page, 'channels/facebook');
  await expect(page.getByText('La conexión con Facebook venció')).toBeVisible();

  await getButton(page, 'Conectar con un token').click();
  await page.getByLabel('Token de acceso').fill(token);
  await page.getByLabel('Clave secreta de la app').fill(account.appSecret);
  await getButton(page, 'Conectar').click();

  await expect
    .poll(() => simulator.listSentMessages(account))
    .toMatchObject([{ text: 'Con gusto' }]);
});

test('an owner disconnects a channel after confirming', async ({ page, owner, connectChannel }) => {
  await connectChannel('telegram');
  await openApp(page, owner);
  await openChannel(page, 'Telegram');
  await getButton(page, 'Desconectar').click();
  await getButton(page.getByRole('dialog'), 'Desconectar').click();

  await expect(getButton(page, 'Conectar Telegram')).toBeVisible();
});
