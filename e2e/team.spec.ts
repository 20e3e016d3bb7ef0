import {
  createAgent,
  createEmailAddress,
  expect,
  logIn,
  openApp,
  openMoreEntry,
  openTab,
  PASSWORD,
  PROVIDERS_URL,
  requestJson,
  test,
} from './support';

async function readResetCode(address: string): Promise<string> {
  const url = `${PROVIDERS_URL}/mail/emails?address=${encodeURIComponent(address)}`;
  const { items } = await requestJson<{ items: { body: string }[] }>('GET', url);
  return items.at(-1)?.body.match(/\d{8}/)?.[0] ?? '';
}

test('an invited person joins with the shared code', async ({ page, browser, owner }) => {
  await openApp(page, owner);
  await openMoreEntry(page, 'Equipo');
  await page.getByRole('button', { name: 'Invitar a alguien' }).click();
  await page.getByLabel('¿A quién vas a invitar?').fill('Valentina');
  await page.getByRole('button', { name: 'Crear invitación' }).click();
  await page.getByRole('button', { name: 'Compartir invitación' }).click();
  const sharedText = await page.evaluate(() => window.alaordenPreview.sharedTexts.join());
  await page.getByRole('button', { name: 'Listo' }).click();

  const agentPage = await browser.newPage();
  await agentPage.goto('/');
  await agentPage.getByRole('button', { name: 'Tengo un código de invitación' }).click();
  await agentPage
    .getByLabel('Código de invitación', { exact: true })
    .fill(sharedText.match(/código: (\S+)/)?.[1] ?? '');
  await agentPage.getByLabel('Tu nombre').fill('Valentina Ruiz');
  await agentPage.getByRole('textbox', { name: 'Correo' }).fill(createEmailAddress());
  await agentPage.getByRole('textbox', { name: 'Contraseña' }).fill(PASSWORD);
  await agentPage.getByRole('button', { name: 'Unirme al equipo' }).click();

  await expect(agentPage.getByRole('heading', { name: 'Bandeja' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Valentina Ruiz/ })).toContainText('Agente');
  await expect(page.getByText('Invitaciones pendientes')).toBeHidden();
  await agentPage.close();
});

test('a removed member returns to sign-in without touching the app', async ({ page, owner }) => {
  const agent = await createAgent(owner);
  await openApp(page, agent);
  await expect(page.getByRole('heading', { name: 'Bandeja' })).toBeVisible();

  await owner.delete(`/members/${agent.session.member.id}`);

  await expect(page.getByRole('button', { name: 'Ingresar' })).toBeVisible();
});

test('a promoted agent sees the owner tools without a restart', async ({ page, owner }) => {
  const agent = await createAgent(owner);
  await openApp(page, agent);
  await openTab(page, 'Más');
  await expect(page.getByRole('button', { name: /^Ajustes/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Equipo/ })).toBeHidden();

  await owner.patch(`/members/${agent.session.member.id}`, { role: 'owner' });

  await expect(page.getByRole('button', { name: /^Equipo/ })).toBeVisible();
});

test('a forgotten password is reset with the emailed code', async ({ page, owner }) => {
  const email = owner.session.member.email ?? '';
  await page.goto('/');
  await page.getByRole('button', { name: 'Olvidé mi contraseña' }).click();
  await page.getByRole('textbox', { name: 'Correo' }).fill(email);
  await page.getByRole('button', { name: 'Enviar código' }).click();
  await expect.poll(() => readResetCode(email)).not.toBe('');

  await page.getByLabel('Código de 8 dígitos').fill(await readResetCode(email));
  await page.getByRole('textbox', { name: 'Nueva contraseña' }).fill('almojabana456');
  await page.getByRole('button', { name: 'Guardar e ingresar' }).click();

  await expect(page.getByRole('heading', { name: 'Bandeja' })).toBeVisible();
  expect((await logIn(email, 'almojabana456')).session.member.id).toBe(owner.session.member.id);
});

test('signing out leaves nothing of the account on the device', async ({ page, owner }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await owner.post('/branches', { name: 'Chapinero' });
  await openApp(page, owner);
  await openMoreEntry(page, 'Mi negocio');
  await expect.poll(readStorage).toContain('Chapinero');
  await page.getByRole('button', { name: 'Volver' }).click();
  await openMoreEntry(page, 'Ajustes');

  await page.getByRole('button', { name: 'Cerrar sesión' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cerrar sesión' }).click();

  await expect(page.getByRole('button', { name: 'Ingresar' })).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/Chapinero|Carolina|accessToken/);
});

test('the only member deletes their account and the business', async ({ page, owner }) => {
  await openApp(page, owner);
  await openMoreEntry(page, 'Ajustes');
  await page.getByRole('button', { name: 'Eliminar mi cuenta' }).click();

  await page.getByRole('textbox', { name: /tu contraseña/ }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Eliminar mi cuenta y el negocio' }).click();
  await page.getByRole('button', { name: 'Eliminar para siempre' }).click();

  await expect(page.getByRole('button', { name: 'Ingresar' })).toBeVisible();
  await expect(logIn(owner.session.member.email ?? '', PASSWORD)).rejects.toThrow('401');
});
