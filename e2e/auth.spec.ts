import type { Page } from '@playwright/test';
import {
  createEmailAddress,
  createOwner,
  expect,
  findConversation,
  openApp,
  openLink,
  openTab,
  PASSWORD,
  test,
  TestAccount,
} from './support';
import { getBubble } from './support/chat';
import { getInboxRow, LAURA, waitForSocket } from './support/inbox';

async function signIn(page: Page, { session }: TestAccount) {
  await page.getByLabel('Correo').fill(session.member.email ?? '');
  await page.getByLabel('Contraseña', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Ingresar' }).click();
}

function readStoredText(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('Empty workspace', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Crear mi negocio' }).click();
  await page.getByLabel('Nombre del negocio').fill('Dulce Hogar');
  await page.getByLabel('Tu nombre').fill('Paola León');
  await page.getByRole('textbox', { name: 'Correo' }).fill(createEmailAddress());
  await page.getByRole('textbox', { name: 'Contraseña' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Crear mi negocio' }).click();

  await page.getByRole('button', { name: 'Seguir después' }).click();

  await expect(page.getByText('Conecta un canal para empezar a recibir mensajes.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Conectar un canal' })).toBeVisible();
});

test('a refused access token is refreshed once for all requests and the socket', async ({
  page,
  owner,
}) => {
  let refreshCount = 0;
  page.on('request', request => (refreshCount += Number(request.url().endsWith('/auth/refresh'))));
  const socketReady = waitForSocket(page);

  await openApp(page, new TestAccount({ ...owner.session, accessToken: 'expired' }));

  await socketReady;
  await expect(page.getByText('Aquí llegan tus chats')).toBeVisible();
  expect(refreshCount).toBe(1);
});

test('a revoked session returns to sign-in with an explanation', async ({ page, owner }) => {
  await openApp(page, owner);

  await owner.post('/auth/logout');
  await page.reload();

  await expect(page.getByText(/Tu sesión terminó/)).toBeVisible();
});

test("the next account sees nothing of the previous one's data", async ({
  page,
  owner,
  simulator,
  connectChannel,
}) => {
  await simulator.sendAsCustomer((await connectChannel('whatsapp')).account, {
    ...LAURA,
    text: 'Buenas',
  });
  await openApp(page, owner);
  await expect.poll(() => readStoredText(page)).toContain(LAURA.customerName);

  await openTab(page, 'Más');
  await page.getByRole('button', { name: 'Cerrar sesión' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cerrar sesión' }).click();
  await signIn(page, await createOwner());

  await expect(page.getByText('Aquí llegan tus chats')).toBeVisible();
  await expect(getInboxRow(page, LAURA.customerName)).toHaveCount(0);
  expect(await readStoredText(page)).not.toContain(LAURA.customerName);
});

test('a chat link opened while signed out opens after sign-in', async ({
  page,
  owner,
  simulator,
  connectChannel,
}) => {
  await simulator.sendAsCustomer((await connectChannel('whatsapp')).account, {
    ...LAURA,
    text: 'Buenas',
  });
  const { id } = await findConversation(owner, LAURA.customerName);
  await page.goto('/');
  await expect(page.getByLabel('Correo')).toBeVisible();

  await openLink(page, `chat/${id}`);
  await signIn(page, owner);

  await expect(getBubble(page, 'Buenas')).toBeVisible();
});
