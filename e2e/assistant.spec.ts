import type { BotPage, Conversation } from '@/api/generated';
import {
  createAgent,
  expect,
  findConversation,
  openApp,
  openLink,
  openMoreEntry,
  test,
} from './support';
import { getButton, pressButton } from './support/controls';
import { pickFile } from './support/pickFile';

const CUSTOMER = { customerId: '573005550171', customerName: 'Laura Gómez' };

function buildAssigningBot(assigneeId: string) {
  return {
    name: 'Pedidos',
    active: true,
    trigger: 'keyword',
    keywords: ['pedido'],
    channelKinds: ['whatsapp'],
    steps: [{ key: 'assign', type: 'assign', assigneeId }],
  };
}

test('AI handoff', async ({ page, owner, simulator, connectChannel }) => {
  const { account } = await connectChannel('whatsapp');
  const agentId = (await createAgent(owner)).session.member.id;
  await owner.post('/bots', buildAssigningBot(agentId));
  await owner.patch('/assistant', { enabled: true, handoffKeywords: ['gerente'] });
  await openApp(page, owner);

  await simulator.sendAsCustomer(account, { ...CUSTOMER, text: 'Necesito al gerente' });

  await pressButton(page, /Laura Gómez/);
  await expect(page.getByText(/Pasó a Mateo Gil/).last()).toBeVisible();
  await expect(page.getByRole('switch', { name: 'La IA responde este chat' })).not.toBeChecked();
  expect(await findConversation(owner, CUSTOMER.customerName)).toMatchObject({
    assigneeId: agentId,
    aiEnabled: false,
  } satisfies Partial<Conversation>);
});

test('a bot built in the app greets and asks', async ({
  page,
  owner,
  simulator,
  connectChannel,
}) => {
  const { account } = await connectChannel('whatsapp');
  await openApp(page, owner);
  await openMoreEntry(page, 'Asistente');
  await pressButton(page, /^Bots/);
  await pressButton(page, 'Crear bot');
  await page.getByLabel('Nombre del bot').fill('Bienvenida');
  await pressButton(page, 'Agregar paso');
  await pressButton(page, /^Pregunta.*Espera/);
  await page.getByLabel('Texto de la pregunta').fill('¿En qué barrio estás?');
  await page.getByLabel('Guardar la respuesta como').fill('Barrio');
  await page.getByLabel('Texto del mensaje').fill('Hola, {{name}}');
  await pressButton(page, 'Guardar');
  await expect(page.getByRole('switch', { name: 'Activar Bienvenida' })).toBeChecked();

  await simulator.sendAsCustomer(account, { ...CUSTOMER, text: 'Buenas' });

  await expect
    .poll(async () => (await simulator.listSentMessages(account)).map(({ text }) => text))
    .toEqual(['Hola, Laura Gómez', '¿En qué barrio estás?']);
});

test('editing a bot keeps the agent of its assign step', async ({ page, owner }) => {
  const assigneeId = (await createAgent(owner)).session.member.id;
  await owner.post('/bots', buildAssigningBot(assigneeId));
  await openApp(page, owner);
  await openLink(page, 'bots');
  await pressButton(page, /^Pedidos/);

  await page.getByLabel('Nombre del bot').fill('Encargos');
  await pressButton(page, 'Guardar');

  await expect(page.getByRole('switch', { name: 'Activar Encargos' })).toBeVisible();
  expect((await owner.get<BotPage>('/bots')).items).toMatchObject([{ steps: [{ assigneeId }] }]);
});

test('the test chat quotes an imported price and its source', async ({ page, owner }) => {
  await openApp(page, owner);
  await openLink(page, 'assistant/products/import');
  const buffer = Buffer.from('Nombre;Precio\nTorta de zanahoria;$ 45.000\n');
  await pickFile(page, getButton(page, 'Elegir archivo'), {
    name: 'precios.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await pressButton(page, 'Importar 1 producto');
  await expect(page.getByText('Importamos 1 producto.')).toBeVisible();
  await openLink(page, 'assistant/test');

  await page.getByLabel('Escribe como un cliente').fill('¿A cómo la torta de zanahoria?');
  await pressButton(page, 'Enviar');

  await expect(page.getByText(/45\.000/)).toBeVisible();
  await expect(page.getByText('Producto: Torta de zanahoria')).toBeVisible();
});

test('tone and hours are saved', async ({ page, owner }) => {
  await openApp(page, owner);
  await openLink(page, 'assistant');
  await pressButton(page, /^Tono y horario/);

  await page.getByText('Formal', { exact: true }).click();
  await page.getByText('Usted', { exact: true }).click();
  await pressButton(page, 'Guardar');

  await expect(page.getByText(/^Formal, de usted/)).toBeVisible();
});
