import { readFile } from 'node:fs/promises';
import type { Conversation } from '@/api/generated';
import { expect, openLink, restartOffline, setOffline, test as baseTest } from './support';
import {
  getBubble,
  getMessageInput,
  holdMicrophone,
  openChat,
  pickDocument,
  pressLong,
  sendText,
} from './support/chat';
import { getButton } from './support/controls';
import type { CustomerMessage, RecordedMessage } from './support/simulator';

const CUSTOMER = { customerId: '573105550142', customerName: 'Laura Gómez' };
const FILE_NAME = 'Catálogo de año nuevo.pdf';
const FILE_CONTENT = Buffer.from('%PDF-1.4\nTortas y pandebonos');

interface OpenChat {
  conversation: Conversation;
  sendAsCustomer(message: Partial<CustomerMessage>): Promise<RecordedMessage>;
  /** What the provider passed on to customers, oldest first. */
  listReceived(): Promise<RecordedMessage[]>;
}

const test = baseTest.extend<{ chat: OpenChat }>({
  chat: async ({ page, owner, simulator, connectChannel }, use) => {
    const { account } = await connectChannel('whatsapp');
    const sendAsCustomer = (message: Partial<CustomerMessage>) =>
      simulator.sendAsCustomer(account, { ...CUSTOMER, ...message });
    await sendAsCustomer({ text: 'Buenas, ¿a cómo la torta?' });
    const conversation = await openChat(page, owner, CUSTOMER.customerName);
    await use({
      conversation,
      sendAsCustomer,
      listReceived: () => simulator.listSentMessages(account),
    });
  },
});

test('Attachment menu', async ({ page, chat }) => {
  await pickDocument(page, FILE_NAME, FILE_CONTENT);
  await getButton(page.getByRole('dialog'), 'Enviar').click();
  await expect.poll(() => chat.listReceived()).toHaveLength(1);

  await pressLong(getBubble(page, FILE_NAME).getByText(FILE_NAME));
  const downloadStarted = page.waitForEvent('download');
  await getButton(page, 'Descargar').click();

  const download = await downloadStarted;
  expect(download.suggestedFilename()).toBe(FILE_NAME);
  expect(await readFile(await download.path())).toEqual(FILE_CONTENT);
  await expect(page.getByText('Archivo guardado en tu celular')).toBeVisible();
});

test('Offline send', async ({ page, chat }) => {
  await setOffline(page);
  await sendText(page, 'Son $45.000');
  const bubble = getBubble(page, 'Son $45.000');
  await expect(bubble).toContainText('En cola');

  await setOffline(page, false);

  await expect(bubble.getByRole('img', { name: /Enviado|Entregado/ })).toBeVisible();
  expect(await chat.listReceived()).toMatchObject([{ text: 'Son $45.000' }]);
});

test('a file and a text queued offline are sent in order after a restart', async ({
  page,
  chat,
}) => {
  await setOffline(page);
  await pickDocument(page, FILE_NAME, FILE_CONTENT);
  await getButton(page.getByRole('dialog'), 'Enviar').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await sendText(page, 'Ahí va el catálogo');
  await expect(getBubble(page, 'En cola')).toHaveCount(2);

  await restartOffline(page);
  await setOffline(page, false);

  await expect
    .poll(() => chat.listReceived())
    .toMatchObject([{ file: { name: FILE_NAME } }, { text: 'Ahí va el catálogo' }]);
});

test('a send whose response is lost reaches the customer once', async ({ page, chat }) => {
  await page.route(
    '**/api/messages',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const retried = page.waitForResponse('**/api/messages');

  await sendText(page, 'Son $45.000');
  await retried;

  await expect(
    getBubble(page, 'Son $45.000').getByRole('img', { name: 'Entregado' }),
  ).toBeVisible();
  expect(await chat.listReceived()).toHaveLength(1);
});

test('a held microphone sends a voice note that WhatsApp can play', async ({ page, chat }) => {
  await holdMicrophone(page, '0:01');
  await page.mouse.up();

  await expect
    .poll(() => chat.listReceived())
    .toMatchObject([{ file: { mimeType: expect.stringContaining('audio/ogg') } }]);
});

test('sliding the microphone left discards the recording', async ({ page, chat }) => {
  const { x, y } = await holdMicrophone(page, '0:01');
  await page.mouse.move(x - 160, y, { steps: 8 });
  await page.mouse.up();
  await sendText(page, 'Mejor te escribo');

  await expect.poll(() => chat.listReceived()).toMatchObject([{ text: 'Mejor te escribo' }]);
});

test('sliding the microphone up keeps recording without a finger', async ({ page, chat }) => {
  const { x, y } = await holdMicrophone(page, '0:01');
  await page.mouse.move(x, y - 140, { steps: 8 });
  await page.mouse.up();

  await getButton(page, 'Enviar nota de voz').click();

  await expect.poll(() => chat.listReceived()).toHaveLength(1);
});

test("a customer's voice note plays", async ({ page, chat }) => {
  await chat.sendAsCustomer({ type: 'voice' });

  await getButton(page, 'Reproducir').click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /0:0[1-9]/);
});

test('an internal note does not reach the customer', async ({ page, chat }) => {
  await getButton(page, 'Adjuntar y más').click();
  await page.getByRole('button', { name: /^Nota interna/ }).click();
  await page.getByRole('textbox', { name: 'Nota para tu equipo' }).fill('Debe el pedido anterior');
  await getButton(page, 'Guardar nota').click();
  await getButton(page, 'Salir de la nota interna').click();
  await sendText(page, 'Vale $ 85.000');

  await expect.poll(() => chat.listReceived()).toMatchObject([{ text: 'Vale $ 85.000' }]);
  await expect(getBubble(page, 'Debe el pedido anterior')).toContainText('Nota interna');
});

test('a forwarded photo reaches the chosen chat', async ({ page, chat }) => {
  await chat.sendAsCustomer({
    customerId: '573005550101',
    customerName: 'Diego Torres',
    text: 'Hola',
  });
  await chat.sendAsCustomer({ type: 'image' });

  await pressLong(getButton(page, 'Foto'));
  await getButton(page, 'Reenviar').click();
  await page.getByRole('button', { name: /^Diego Torres WhatsApp$/ }).click();
  await getButton(page, 'Reenviar a Diego').click();

  await expect
    .poll(() => chat.listReceived())
    .toMatchObject([{ customerId: '573005550101', type: 'image' }]);
});

test('swiping a message quotes it in the reply', async ({ page, chat }) => {
  await chat.sendAsCustomer({ text: '¿Y el domicilio?' });
  await getBubble(page, '¿Y el domicilio?').hover();
  const box = await getBubble(page, '¿Y el domicilio?').boundingBox();
  await page.mouse.down();
  await page.mouse.move(300, (box?.y ?? 0) + (box?.height ?? 0) / 2, { steps: 10 });
  await page.mouse.up();
  await expect(getButton(page, 'Quitar el mensaje citado')).toBeVisible();

  await sendText(page, 'Vale $ 7.000');

  await expect(getBubble(page, 'Vale $ 7.000').getByRole('button')).toContainText(
    '¿Y el domicilio?',
  );
});

test('a draft survives a restart', async ({ page, chat }) => {
  await getMessageInput(page).fill('Te confirmo en un');

  await page.reload();
  await expect(page.getByText(CUSTOMER.customerName)).toBeVisible();
  await openLink(page, `chat/${chat.conversation.id}`);

  await expect(getMessageInput(page)).toHaveValue('Te confirmo en un');
});
