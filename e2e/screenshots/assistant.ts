import {
  captureScreen,
  createAgent,
  createOwner,
  expect,
  logInToDemo,
  openApp,
  openLink,
  test,
} from '../support';
import { captureWhenVisible, getButton, pressButton } from '../support/controls';
import { pickFile } from '../support/pickFile';

test('assistant training', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openLink(page, 'assistant');
  await captureWhenVisible(page, 'Aprobar', 'assistant-loaded');
  const forms = {
    knowledge: /^Sobre el negocio/,
    style: /^Tono y horario/,
    handoff: /^Pasar a una persona/,
    vocabulary: /^Palabras propias/,
    faq: 'Editar',
  };
  for (const [name, button] of Object.entries(forms)) {
    await pressButton(page, button);
    await captureScreen(page, `assistant-${name}-form`);
    await pressButton(page, 'Volver');
  }
});

test('assistant lists and test chat', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openLink(page, 'assistant/faqs');
  await captureWhenVisible(page, /^¿.*domicilio/i, 'faqs-loaded');
  await openLink(page, 'assistant/products');
  await captureWhenVisible(page, /^Almoj/, 'products-loaded');
  await pressButton(page, /^Almoj/);
  await captureWhenVisible(page, 'Eliminar producto', 'product-form');
  await openLink(page, 'assistant/test');
  await captureScreen(page, 'assistant-test-empty');
  await pressButton(page, '¿A qué hora abren?');
  await expect(page.getByText(/^Sede:/).first()).toBeVisible();
  await page.getByLabel('Escribe como un cliente').fill('¿Venden bicicletas?');
  await pressButton(page, 'Enviar');
  await captureWhenVisible(page, /Pasaría a tu equipo/, 'assistant-test-loaded');
});

test('bots', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openLink(page, 'bots');
  await captureWhenVisible(page, 'Cotizar eventos', 'bots-loaded');
  await pressButton(page, /^Cotizar eventos/);
  await captureWhenVisible(page, 'Empieza con', 'bot-form');
  await page.getByTestId('bot-step').nth(1).scrollIntoViewIfNeeded();
  await captureScreen(page, 'bot-steps');
});

test('assistant of a new workspace', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, owner);
  await openLink(page, 'assistant');
  await captureWhenVisible(page, /está apagado/, 'assistant-empty');
  await openLink(page, 'assistant/faqs');
  await captureWhenVisible(page, '¿Qué te preguntan siempre?', 'faqs-empty');
  await openLink(page, 'assistant/products');
  await captureWhenVisible(page, 'Enséñale qué vendes', 'products-empty');
  await openLink(page, 'assistant/products/import');
  await captureWhenVisible(page, 'Trae tu lista de precios', 'product-import-start');
  const buffer = Buffer.from('Nombre;Precio\nPandebono;2800\nTorta;$ 45.000\nRoscón;consultar\n');
  await pickFile(page, getButton(page, 'Elegir archivo'), {
    name: 'precios.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await captureWhenVisible(page, 'Primeras filas', 'product-import-preview');
  await openLink(page, 'bots');
  await captureWhenVisible(page, 'Automatiza lo repetitivo', 'bots-empty');
  const assigneeId = (await createAgent(owner)).session.member.id;
  const steps = [{ key: 'assign', type: 'assign', assigneeId }];
  const channelKinds = ['whatsapp'];
  await owner.post('/bots', { name: 'Bienvenida', trigger: 'first_message', channelKinds, steps });
  await owner.delete(`/members/${assigneeId}`);
  await captureWhenVisible(page, /no tiene agente/, 'bots-invalid');
});
