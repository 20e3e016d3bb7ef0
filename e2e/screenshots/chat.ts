import {
  captureScreen,
  createAgent,
  expect,
  findConversation,
  logInToDemo,
  openApp,
  openLink,
  setOffline,
  stallRequests,
  test,
} from '../support';
import {
  getBubble,
  getMessageInput,
  holdMicrophone,
  openChat,
  pickDocument,
  pressLong,
  sendText,
} from '../support/chat';
import { getButton } from '../support/controls';
import { getInboxRow } from '../support/inbox';
import { defineStateScenario } from '../support/screenStates';
import type { CustomerMessage } from '../support/simulator';

const CUSTOMER = { customerId: '573105550142', customerName: 'Laura Gómez' };
const MEGABYTE = 1024 * 1024;

test('chat-menus', async ({ page }) => {
  await openChat(page, await logInToDemo(), 'Laura Gómez');
  const closeSheet = () => page.mouse.click(10, 10);
  await captureScreen(page, 'chat-default');

  await getButton(page, 'Más opciones').click();
  await captureScreen(page, 'chat-menu');
  await getButton(page, 'Asignar').click();
  await captureScreen(page, 'chat-assign');
  await closeSheet();

  await getButton(page, 'Adjuntar y más').click();
  await captureScreen(page, 'chat-attach');
  await closeSheet();

  await pressLong(getBubble(page, 'el sábado?'));
  await captureScreen(page, 'chat-message-menu');
  await getButton(page, 'Responder').click();
  await getMessageInput(page).fill(
    'Claro que sí, Laura. El sábado llevamos entre 9 y 11 de la mañana. ¿Te sirve?',
  );
  await captureScreen(page, 'chat-quote');

  await getButton(page, 'Foto').click();
  await captureScreen(page, 'chat-image-viewer');
  await getButton(page, 'Reenviar').click();
  await page.getByRole('button', { name: /^Diego Torres Telegram$/ }).click();
  await captureScreen(page, 'chat-forward');

  await page.getByRole('searchbox').fill('paracaídas');
  await expect(page.getByText('Sin resultados')).toBeVisible();
  await captureScreen(page, 'chat-forward-empty');
});

test('chat-files', async ({ page }) => {
  await openChat(page, await logInToDemo(), 'Laura Gómez');
  await pressLong(getBubble(page, 'PDF').getByText(/^PDF/));
  await captureScreen(page, 'chat-attachment-menu');
  await page.mouse.click(10, 10);

  await pickDocument(page, 'Lista de precios.pdf', Buffer.alloc(2 * MEGABYTE));
  await captureScreen(page, 'chat-send-file');
  await stallRequests(page, '/attachments');
  await getButton(page.getByRole('dialog'), 'Enviar').click();
  await captureScreen(page, 'chat-uploading');
  await getButton(page, 'Cancelar envío').click();

  await pickDocument(page, 'Fotos del evento.zip', Buffer.alloc(MEGABYTE), 'application/zip');
  await captureScreen(page, 'chat-file-refused');
});

test('chat-voice', async ({ page }) => {
  await openChat(page, await logInToDemo(), 'Marcela Pardo');
  const { x, y } = await holdMicrophone(page, '0:02');
  await captureScreen(page, 'chat-recording');
  await page.mouse.move(x, y - 140, { steps: 8 });
  await page.mouse.up();
  await captureScreen(page, 'chat-recording-locked');

  await setOffline(page);
  await getButton(page, 'Enviar nota de voz').click();
  await sendText(page, 'Listo, te lo separo para el sábado 🥖');
  await captureScreen(page, 'chat-offline');

  await page.evaluate(() => window.alaordenPreview.setPermission('microphone', 'blocked'));
  await getButton(page, 'Grabar nota de voz').click();
  await captureScreen(page, 'chat-microphone-denied');
});

test('chat-message-kinds', async ({ page, owner, simulator, connectChannel }) => {
  const { account } = await connectChannel('whatsapp');
  const sendAsCustomer = (message: Partial<CustomerMessage>) =>
    simulator.sendAsCustomer(account, { ...CUSTOMER, ...message });
  const question = await sendAsCustomer({
    type: 'ad',
    text: 'Hola, vi el anuncio. ¿Hacen *tres leches*?',
  });
  await openChat(page, owner, CUSTOMER.customerName);
  await sendAsCustomer({ type: 'echo', text: 'Sí, mira: www.laespiga.example/tortas' });
  await sendAsCustomer({ type: 'location' });
  await sendAsCustomer({ type: 'contact' });
  await expect(getBubble(page, 'Marta Cárdenas')).toBeVisible();
  await captureScreen(page, 'chat-cards');

  await sendAsCustomer({ type: 'video' });
  await sendAsCustomer({ type: 'sticker' });
  await sendAsCustomer({ type: 'button', text: 'Confirmar pedido' });
  await sendAsCustomer({ type: 'unsupported' });
  await expect(getButton(page, 'Sticker')).toBeVisible();
  await captureScreen(page, 'chat-media');

  const edited = await sendAsCustomer({ text: 'Para 15', targetId: question.id });
  await sendAsCustomer({ type: 'edit', targetId: edited.id, text: 'Para 20 personas' });
  await sendAsCustomer({ type: 'reaction', targetId: edited.id, text: '❤️' });
  const deleted = await sendAsCustomer({ text: 'Chat equivocado' });
  await sendAsCustomer({ type: 'delete', targetId: deleted.id });
  await simulator.addFault(account, 'recipient_unavailable');
  await sendText(page, 'Queda en $ 85.000');
  await expect(getButton(page, 'Reintentar')).toBeVisible();
  await captureScreen(page, 'chat-failed');
});

test('chat-window-closed', async ({ page }) => {
  await openChat(page, await logInToDemo(), 'Colegio Andino del Norte');
  await captureScreen(page, 'chat-window-closed');
  await getButton(page, 'Elegir plantilla').click();
  await captureScreen(page, 'chat-templates');
  await page.mouse.click(10, 10);
  await getButton(page, 'Nota interna').click();
  await page.getByRole('textbox').fill('El comité decide el viernes.');
  await captureScreen(page, 'chat-note');
});

defineStateScenario('chat', '/messages', async (page, demo) =>
  openLink(page, `chat/${(await findConversation(demo, 'Diego Torres')).id}`),
);
defineStateScenario('quick-replies', '/quick-replies', page => openLink(page, 'quick-replies'));

test('chat-long-names', async ({ page, owner, simulator, connectChannel }) => {
  const { account } = await connectChannel('whatsapp');
  const customerName = 'Distribuidora de Alimentos y Bebidas María Fernanda Echeverri S. A. S.';
  const customer = { ...CUSTOMER, customerName };
  const agent = await createAgent(owner, 'Maximiliano Alejandro Santodomingo de la Espriella');
  await simulator.sendAsCustomer(account, {
    ...customer,
    text: `Son $ 1.250.000.000, hasta las 8:00 p. m. www.laespiga.example/${'catalogo'.repeat(8)}`,
  });
  const { id } = await findConversation(owner, customerName);
  await owner.patch(`/conversations/${id}`, { assigneeId: agent.session.member.id, starred: true });
  await agent.post('/messages', { conversationId: id, clientId: 'a', body: 'Con *mucho* gusto' });
  await openApp(page, owner);
  await expect(getInboxRow(page, customerName)).toBeVisible();
  await captureScreen(page, 'inbox-long-names');

  await getButton(page, 'Opciones del chat').click();
  await captureScreen(page, 'inbox-menu-long-names');
  await page.mouse.click(10, 10);

  await getInboxRow(page, customerName).click();
  await owner.patch(`/conversations/${id}`, { status: 'pending' });
  await simulator.revokeToken(account);
  await sendText(page, 'Ya te envío la cotización');
  await expect(page.getByText('WhatsApp está desconectado')).toBeVisible();
  await captureScreen(page, 'chat-long-names');
});

test('chat-empty', async ({ page, owner, connectChannel }) => {
  const { channel } = await connectChannel('whatsapp');
  const { id } = await owner.post<{ id: string }>('/conversations', {
    channelId: channel.id,
    phone: '3105550142',
  });
  await openApp(page, owner);
  await openLink(page, `chat/${id}`);
  await expect(page.getByText('Empieza la conversación')).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await openLink(page, `chat/${channel.id}`);
  await expect(getButton(page, 'Volver a la bandeja')).toBeVisible();
  await captureScreen(page, 'chat-unavailable');
});

test('chat-quick-replies', async ({ page }) => {
  await openChat(page, await logInToDemo(), 'Diego Torres');
  await getMessageInput(page).fill('/');
  await captureScreen(page, 'chat-quick-replies');
  await getButton(page, 'Administrar respuestas rápidas').click();
  await captureScreen(page, 'quick-replies-default');
  await page.getByRole('button', { name: /^\// }).first().click();
  await captureScreen(page, 'quick-reply-form-default');
});

test('chat-quick-replies-empty', async ({ page, owner }) => {
  await openApp(page, owner);
  await openLink(page, 'quick-replies');
  await expect(page.getByText('Responde en un toque')).toBeVisible();
  await captureScreen(page, 'quick-replies-empty');
});
