import { createHmac } from 'node:crypto';
import type { Page, WebSocketRoute } from '@playwright/test';
import { API_URL, createAgent, expect, findConversation, openApp, test } from './support';
import { getBubble, sendText } from './support/chat';
import { getButton } from './support/controls';
import { DIEGO, getInboxRow, LAURA, SANDRA, waitForSocket } from './support/inbox';
import type { ProviderAccount } from './support/simulator';

/** Returns the function that cuts or restores the page's socket. HTTP keeps working. */
async function interceptSocket(page: Page): Promise<(isDown: boolean) => Promise<void>> {
  let isSocketDown = false;
  let openRoute: WebSocketRoute | undefined;
  await page.routeWebSocket('**/ws', async route => {
    if (isSocketDown) {
      await route.close();
    } else {
      route.connectToServer();
      openRoute = route;
    }
  });
  return async isDown => {
    isSocketDown = isDown;
    if (isDown) {
      await openRoute?.close();
    }
  };
}

/** Returns the function that posts one signed WhatsApp webhook, the same on every call. */
function createWebhookSender(account: ProviderAccount, text: string): () => Promise<Response> {
  const from = LAURA.customerId;
  const timestamp = String(Math.floor(Date.now() / 1000));
  const value = {
    messaging_product: 'whatsapp',
    metadata: { phone_number_id: account.id },
    contacts: [{ wa_id: from, profile: { name: LAURA.customerName } }],
    messages: [{ id: 'wamid.A1', from, timestamp, type: 'text', text: { body: text } }],
  };
  const body = JSON.stringify({
    object: 'whatsapp_business_account',
    entry: [{ id: account.businessAccountId, changes: [{ field: 'messages', value }] }],
  });
  const signature = createHmac('sha256', account.appSecret).update(body).digest('hex');
  const headers = {
    'Content-Type': 'application/json',
    'X-Hub-Signature-256': `sha256=${signature}`,
  };
  return () => fetch(`${API_URL}/webhooks/meta`, { method: 'POST', headers, body });
}

function listNotifications(page: Page) {
  return page.evaluate(() => window.alaordenPreview.notifications);
}

test('changes made while the socket was down appear once it reconnects', async ({
  page,
  owner,
  simulator,
  connectChannel,
}) => {
  const { account } = await connectChannel('whatsapp');
  const teammate = await createAgent(owner);
  const setSocketDown = await interceptSocket(page);
  await openApp(page, owner);
  await expect(page.getByText('Estás al día')).toBeVisible();
  for (const customer of [LAURA, DIEGO, SANDRA]) {
    await simulator.sendAsCustomer(account, { ...customer, text: 'Buenas' });
  }
  const laura = await findConversation(owner, LAURA.customerName);
  const diego = await findConversation(owner, DIEGO.customerName);
  await getInboxRow(page, SANDRA.customerName).click();
  const deliveredMark = getBubble(page, 'Ya sale').getByRole('img', { name: 'Entregado' });

  await setSocketDown(true);
  await teammate.post('/messages', { conversationId: laura.id, clientId: 'a', body: 'A la orden' });
  await teammate.patch(`/conversations/${diego.id}`, { assigneeId: teammate.session.member.id });
  await sendText(page, 'Ya sale');
  await expect
    .poll(() => findConversation(owner, SANDRA.customerName))
    .toMatchObject({ lastMessage: { sendState: 'delivered' } });
  await expect(deliveredMark).toBeHidden();
  await setSocketDown(false);

  await expect(deliveredMark).toBeVisible({ timeout: 40_000 });
  await expect(getBubble(page, 'Ya sale')).toHaveCount(1);
  await getButton(page, 'Volver').click();
  await expect(getInboxRow(page, LAURA.customerName)).toHaveAccessibleName(/Mateo: A la orden/);
  await expect(getInboxRow(page, DIEGO.customerName)).toHaveAccessibleName(/Asignado a Mateo Gil/);
  await expect(getButton(page, 'Opciones del chat')).toHaveCount(3);
});

test('a webhook posted three times notifies once', async ({
  page,
  owner,
  simulator,
  connectChannel,
}) => {
  const { account } = await connectChannel('whatsapp');
  const postWebhook = createWebhookSender(account, '¿Tienen talla M?');
  const socketReady = waitForSocket(page);
  await openApp(page, owner);
  await socketReady;

  const responses = [...(await Promise.all([postWebhook(), postWebhook()])), await postWebhook()];
  // Events arrive in order, so this one proves that every earlier event was handled.
  await simulator.sendAsCustomer(account, { ...DIEGO, text: 'Buenas' });
  await expect(getInboxRow(page, DIEGO.customerName)).toBeVisible();

  expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
  await expect(getInboxRow(page, LAURA.customerName)).toHaveAccessibleName(/1 sin leer/);
  expect(await page.evaluate(() => window.alaordenPreview.shownNotifications)).toMatchObject([
    { title: LAURA.customerName, body: '¿Tienen talla M?' },
    { title: DIEGO.customerName },
  ]);
});

test('opening a chat removes its notification', async ({
  page,
  owner,
  simulator,
  connectChannel,
}) => {
  const { account } = await connectChannel('whatsapp');
  const socketReady = waitForSocket(page);
  await openApp(page, owner);
  await socketReady;
  await simulator.sendAsCustomer(account, { ...LAURA, text: 'Buenas' });
  await expect.poll(() => listNotifications(page)).toHaveLength(1);

  await getInboxRow(page, LAURA.customerName).click();

  await expect.poll(() => listNotifications(page)).toEqual([]);
});

test('a notification tap opens the chat from a cold start', async ({
  page,
  owner,
  simulator,
  connectChannel,
}) => {
  await openApp(page, owner);
  const { account } = await connectChannel('whatsapp');
  await simulator.sendAsCustomer(account, { ...LAURA, text: '¿Abren hoy?' });
  const { id, lastMessage } = await findConversation(owner, LAURA.customerName);
  const payload = { conversationId: id, messageId: lastMessage?.id ?? '' };

  await page.evaluate(value => window.alaordenPreview.setLaunchNotification(value), payload);
  await page.reload();

  await expect(getBubble(page, '¿Abren hoy?')).toBeVisible();
});
