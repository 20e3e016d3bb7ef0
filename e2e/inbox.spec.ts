import type { Page } from '@playwright/test';
import { expect, findConversation, openApp, restartOffline, stallRequests, test } from './support';
import { getBubble, getMessageInput, sendText } from './support/chat';
import { advanceClockUntilVisible, pauseClock } from './support/clock';
import { getButton } from './support/controls';
import { DIEGO, getInboxRow, LAURA } from './support/inbox';

async function swipeRow(page: Page, contactName: string, distance: number) {
  const box = await getInboxRow(page, contactName).boundingBox();
  const y = (box?.y ?? 0) + 30;
  await page.mouse.move(200, y);
  await page.mouse.down();
  await page.mouse.move(200 + distance, y, { steps: 8 });
  await page.mouse.up();
}

for (const kind of ['whatsapp', 'telegram'] as const) {
  test(`a customer writes on ${kind} and gets the reply`, async ({
    page,
    owner,
    simulator,
    connectChannel,
  }) => {
    const { account } = await connectChannel(kind);
    await openApp(page, owner);
    await expect(page.getByText('Estás al día')).toBeVisible();

    await simulator.sendAsCustomer(account, { ...LAURA, text: '¿Tienen pandebono?' });
    await expect(getInboxRow(page, LAURA.customerName)).toHaveAccessibleName(/1 sin leer/);
    await getInboxRow(page, LAURA.customerName).click();
    await sendText(page, 'Sí, recién salido');

    // Telegram does not report delivery.
    const name = kind === 'whatsapp' ? 'Entregado' : /Enviado|Entregado/;
    await expect(getBubble(page, 'Sí, recién salido').getByRole('img', { name })).toBeVisible();
    expect(await simulator.listSentMessages(account)).toMatchObject([
      { text: 'Sí, recién salido' },
    ]);
  });
}

test.describe('with two unread chats', () => {
  test.beforeEach(async ({ page, owner, simulator, connectChannel }) => {
    const { account } = await connectChannel('whatsapp');
    await simulator.sendAsCustomer(account, { ...LAURA, text: 'Necesito una cotización' });
    await simulator.sendAsCustomer(account, { ...LAURA, text: 'Para el sábado' });
    await simulator.sendAsCustomer(account, { ...DIEGO, text: '¿Hacen domicilios?' });
    await openApp(page, owner);
    await expect(getButton(page, 'Opciones del chat')).toHaveCount(2);
  });

  test('a swipe to the right marks a chat as read', async ({ page, owner }) => {
    await swipeRow(page, LAURA.customerName, 150);

    await expect(getInboxRow(page, LAURA.customerName)).not.toHaveAccessibleName(/sin leer/);
    await expect
      .poll(() => findConversation(owner, LAURA.customerName))
      .toMatchObject({ unread: 0 });
  });

  test('a swipe to the left closes a chat, and Deshacer restores it', async ({ page }) => {
    await swipeRow(page, LAURA.customerName, -150);
    await expect(getInboxRow(page, LAURA.customerName)).toBeHidden();

    await getButton(page, 'Deshacer').click();

    await expect(getInboxRow(page, LAURA.customerName)).toBeVisible();
  });

  test('taking a chat moves it to Míos and updates the count', async ({ page }) => {
    await getInboxRow(page, DIEGO.customerName).click({ delay: 700 });
    await getButton(page, 'Asignármelo').click();

    await getButton(page, 'Míos 1').click();

    await expect(getInboxRow(page, LAURA.customerName)).toBeHidden();
    await expect(getInboxRow(page, DIEGO.customerName)).toBeVisible();
  });

  test('a search result opens its chat at the message', async ({ page }) => {
    const searchResult = page.getByRole('button', { name: /Necesito una cotización/ });
    const highlightedMessage = page.getByTestId('highlighted-message');
    await page.clock.install();
    await page.reload();
    await getButton(page, 'Buscar').click();
    await page.getByRole('searchbox').fill('cotizaciones');
    await expect(searchResult).toBeVisible();
    await pauseClock(page);

    await searchResult.click();

    await advanceClockUntilVisible(page, highlightedMessage);
    await expect(highlightedMessage).toContainText('Necesito una cotización');
  });

  test("a known contact's number opens their existing chat", async ({ page }) => {
    await getButton(page, 'Nuevo chat').click();
    await page.getByRole('searchbox').fill('310 555 0143');

    await page.getByRole('button', { name: /^Escribir al/ }).click();

    await expect(getBubble(page, '¿Hacen domicilios?')).toBeVisible();
  });

  test('a draft shows in its row', async ({ page }) => {
    await getInboxRow(page, LAURA.customerName).click();
    await getMessageInput(page).fill('Claro que sí');

    await getButton(page, 'Volver').click();

    await expect(getInboxRow(page, LAURA.customerName)).toHaveAccessibleName(
      /Borrador, Claro que sí/,
    );
  });

  test('the list shows after a restart before any request is answered', async ({ page }) => {
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .toMatch(/Para el sábado.*¿Hacen domicilios|¿Hacen domicilios.*Para el sábado/);
    await stallRequests(page, '/');
    await page.routeWebSocket('**/ws', () => undefined);

    await page.reload();

    await expect(getButton(page, 'Opciones del chat')).toHaveCount(2);
  });

  test('the list and an opened chat stay readable after a restart without network', async ({
    page,
  }) => {
    await getInboxRow(page, LAURA.customerName).click();
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .toContain('Necesito una cotización');

    await restartOffline(page);
    await getInboxRow(page, LAURA.customerName).click();

    await expect(getBubble(page, 'Necesito una cotización')).toBeVisible();
  });
});

test('a token error shows the banner without a refresh', async ({
  page,
  owner,
  simulator,
  connectChannel,
}) => {
  const { account } = await connectChannel('whatsapp');
  await simulator.sendAsCustomer(account, { ...LAURA, text: 'Buenas' });
  const conversation = await findConversation(owner, LAURA.customerName);
  await openApp(page, owner);
  await expect(getInboxRow(page, LAURA.customerName)).toBeVisible();

  await simulator.revokeToken(account);
  await owner.post('/messages', { conversationId: conversation.id, clientId: 'a', body: 'Hola' });

  await expect(page.getByText('WhatsApp se desconectó')).toBeVisible();
});
