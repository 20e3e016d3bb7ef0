import { expect, openApp, openLink, test } from './support';
import { getBubble, openChat } from './support/chat';
import { getButton } from './support/controls';

const DAY_MS = 24 * 60 * 60 * 1000;

test('an owner creates a template and sees it approved', async ({
  page,
  owner,
  connectChannel,
}) => {
  await connectChannel('whatsapp');
  await openApp(page, owner);
  await openLink(page, 'templates');
  await getButton(page, 'Crear plantilla').click();
  await page.getByRole('textbox', { name: 'Nombre', exact: true }).fill('Pedido listo');
  const body = page.getByRole('textbox', { name: 'Mensaje', exact: true });
  await body.fill('Hola ');
  await getButton(page, 'Agregar Nombre del cliente').click();
  await body.press('End');
  await body.pressSequentially(', tu pedido está listo.');
  await getButton(page, 'Enviar a revisión').click();

  const card = page.getByRole('button', { name: /^Pedido listo/ });
  await expect(card).toContainText('Hola [Nombre del cliente], tu pedido está listo.');
  await expect(card).toContainText('Aprobada');
});

test('a closed WhatsApp window is reopened with a template', async ({
  page,
  owner,
  simulator,
  connectChannel,
}) => {
  const { account } = await connectChannel('whatsapp');
  await simulator.sendAsCustomer(account, {
    customerId: '573105550142',
    customerName: 'Laura Gómez',
    text: '¿Hacen tortas?',
    sentAt: new Date(Date.now() - 2 * DAY_MS).toISOString(),
  });
  await openChat(page, owner, 'Laura Gómez');
  await getButton(page, 'Elegir plantilla').click();
  await page.getByRole('button', { name: /^Retomar conversación/ }).click();
  await getButton(page, 'Enviar plantilla').click();

  const text = 'Hola Laura, te escribimos de Panadería La Espiga';
  await expect(getBubble(page, text)).toBeVisible();
  await expect
    .poll(() => simulator.listSentMessages(account))
    .toMatchObject([{ type: 'template', text: expect.stringContaining(text) }]);
});
