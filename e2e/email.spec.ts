import type { Page } from '@playwright/test';
import { createEmailAddress, expect, openApp, openLink, setOffline, test } from './support';
import {
  addForwardingRule,
  bounceEmail,
  connectEmail,
  getEmailConversation,
  listMailbox,
  sendCustomerEmail,
  SMTP_HOST,
  SMTP_PASSWORD,
  SMTP_PORT,
  type MailboxEmail,
} from './support/mail';

const SUBJECT = 'Cotización refrigerios';
const PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

function createFile(sizeBytes: number): string {
  return Buffer.alloc(sizeBytes).toString('base64');
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function getInboxRow(page: Page) {
  return page.getByRole('button', { name: new RegExp(SUBJECT) });
}

async function writeReply(page: Page, action: string, body: string): Promise<void> {
  await pressButton(page, action);
  await page.getByLabel('Mensaje', { exact: true }).fill(body);
  await pressButton(page, 'Enviar');
}

async function waitForEmail(address: string) {
  await expect.poll(() => listMailbox(address)).toHaveLength(1);
  const [email] = await listMailbox(address);
  return email as MailboxEmail;
}

test('Email thread', async ({ page, owner }) => {
  const to = await connectEmail(owner);
  const first = await sendCustomerEmail({ to });
  const second = await sendCustomerEmail({ to, parentId: first.id, body: 'Mejor que sean 90.' });
  await sendCustomerEmail({
    to,
    parentId: second.id,
    body: 'Adjunto la orden y el RUT.',
    files: { 'Orden de compra.pdf': createFile(248 * 1024), 'RUT.pdf': createFile(1_150_000) },
  });
  await openApp(page, owner);

  await getInboxRow(page).click();

  await expect(page.getByTestId('collapsed-email')).toHaveText([
    /Paola León.*Necesitamos 80/,
    /Paola León.*Mejor que sean 90/,
  ]);
  await expect(page.getByTestId('expanded-email')).toHaveText([
    /Adjunto la orden y el RUT\..*Orden de compra\.pdf.*248\sKB.*RUT\.pdf.*1,1\sMB/,
  ]);
});

test('Email actions', async ({ page, owner }) => {
  await sendCustomerEmail({ to: await connectEmail(owner) });
  const getUnreadCount = async () => (await getEmailConversation(owner, SUBJECT)).unread;
  await openApp(page, owner);
  await getInboxRow(page).click();
  await expect.poll(getUnreadCount).toBe(0);

  await pressButton(page, 'Marcar como no leído');

  await expect(getInboxRow(page)).toHaveAccessibleName(/sin leer/);
  await expect.poll(getUnreadCount).toBe(1);
});

test('Email notification', async ({ page, owner }) => {
  const to = await connectEmail(owner);
  await sendCustomerEmail({ to });
  const { id, lastMessage } = await getEmailConversation(owner, SUBJECT);
  await openApp(page, owner);

  await page.evaluate(payload => window.alaordenPreview.openNotification(payload), {
    conversationId: id,
    messageId: lastMessage?.id ?? '',
  });

  await expect(page.getByRole('heading', { name: SUBJECT })).toBeVisible();
  await expect(page.getByTestId('expanded-email')).toContainText('Necesitamos 80 refrigerios.');
});

test('a starred email appears under the Inbox filter', async ({ page, owner }) => {
  const to = await connectEmail(owner);
  await sendCustomerEmail({ to });
  await sendCustomerEmail({ to, subject: 'Otro asunto' });
  await openApp(page, owner);
  await getInboxRow(page).click();

  await pressButton(page, 'Destacar');
  await pressButton(page, 'Volver');
  await pressButton(page, 'Destacados');

  await expect(page.getByText('Otro asunto')).toBeHidden();
  await expect(getInboxRow(page)).toBeVisible();
});

test('a reply to all reaches the customer and the copy, in the same thread', async ({
  page,
  owner,
}) => {
  const [from, cc] = [createEmailAddress(), createEmailAddress()];
  const original = await sendCustomerEmail({ from, cc, to: await connectEmail(owner) });
  await openApp(page, owner);
  await getInboxRow(page).click();

  await writeReply(page, 'Responder a todos', 'Valen $ 760.000.');

  await expect(page.getByTestId('expanded-email').last()).toContainText(/760\.000.*Enviado/);
  expect(await waitForEmail(from)).toMatchObject({
    recipients: [from, cc],
    subject: `Re: ${SUBJECT}`,
    headers: { 'in-reply-to': original.headers['message-id'] },
  });
});

test('a reply written offline waits in the queue and leaves on reconnecting', async ({
  page,
  owner,
}) => {
  const from = createEmailAddress();
  await sendCustomerEmail({ from, to: await connectEmail(owner) });
  await openApp(page, owner);
  await getInboxRow(page).click();
  await expect(page.getByTestId('expanded-email')).toBeVisible();
  await setOffline(page);
  await writeReply(page, 'Responder', 'Ya te cotizo.');
  await expect(page.getByTestId('unsent-email')).toContainText('En cola');

  await setOffline(page, false);

  await expect(page.getByTestId('expanded-email').last()).toContainText(/Ya te cotizo.*Enviado/);
  expect((await waitForEmail(from)).body).toContain('Ya te cotizo.');
});

test('a forward carries the original attachment and a new file', async ({ page, owner }) => {
  const accountant = createEmailAddress();
  await sendCustomerEmail({ to: await connectEmail(owner), files: { 'RUT.pdf': createFile(100) } });
  await openApp(page, owner);
  await getInboxRow(page).click();
  await pressButton(page, 'Reenviar');
  await page.getByLabel('Para', { exact: true }).fill(accountant);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Adjuntar archivos'),
  ]);
  await chooser.setFiles({
    name: 'Cotización.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF'),
  });
  await expect(page.getByText('Cotización.pdf')).toBeVisible();

  await pressButton(page, 'Enviar');

  expect((await waitForEmail(accountant)).fileNames.sort()).toEqual(['Cotización.pdf', 'RUT.pdf']);
});

test('a bounce shows the reply as failed', async ({ page, owner }) => {
  const from = createEmailAddress();
  await sendCustomerEmail({ from, to: await connectEmail(owner) });
  await openApp(page, owner);
  await getInboxRow(page).click();
  await writeReply(page, 'Responder', 'Con gusto.');

  await bounceEmail(await waitForEmail(from));

  await expect(page.getByRole('button', { name: 'Reintentar' })).toBeVisible();
});

test('an inline image is drawn inside the body', async ({ page, owner }) => {
  await sendCustomerEmail({
    to: await connectEmail(owner),
    html: '<p>Así la quiero:</p><img src="cid:foto1" alt="Torta">',
    inlineImages: { foto1: PIXEL_PNG },
  });
  await openApp(page, owner);

  await getInboxRow(page).click();

  const image = page.getByTitle('Contenido del correo').contentFrame().getByAltText('Torta');
  await expect(image).toHaveJSProperty('naturalWidth', 1);
});

test("connecting an account leads to Gmail's confirmation", async ({ page, owner }) => {
  const address = createEmailAddress();
  await openApp(page, owner);
  await openLink(page, 'channels/email');
  await page.getByLabel('Correo del negocio').fill(address);
  await pressButton(page, 'Otro');
  await page.getByLabel('Servidor SMTP').fill(SMTP_HOST);
  await page.getByLabel('Puerto').fill(String(SMTP_PORT));
  await page.getByLabel('Contraseña del correo').fill(SMTP_PASSWORD);
  await pressButton(page, 'Probar y conectar');

  await addForwardingRule(address, await page.getByTestId('forwarding-address').innerText());

  await expect(page.getByRole('button', { name: 'Confirmar en Gmail' })).toBeVisible();
});
