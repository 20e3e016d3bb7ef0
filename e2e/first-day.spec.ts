import type { Page } from '@playwright/test';
import { addWeeks, format } from 'date-fns';
import { createEmailAddress, expect, openMoreEntry, openTab, PASSWORD, test } from './support';
import { getBubble, sendText } from './support/chat';
import { pickDateTime, pressButton } from './support/controls';
import { DIEGO, getInboxRow, LAURA, SANDRA } from './support/inbox';
import { pickFile } from './support/pickFile';
import { dragCardToWon, getColumn } from './support/pipeline';
import type { ProviderAccount } from './support/simulator';

const UNKNOWN_QUESTION = '¿Alquilan manteles?';
const TEAM_ANSWER = 'Sí, a $9.000 el día.';
const FUTURE_DAY = format(addWeeks(new Date(), 1), 'yyyy-MM-dd');

async function createWorkspace(page: Page) {
  await page.goto('/');
  await pressButton(page, 'Crear mi negocio');
  await page.getByLabel('Nombre del negocio').fill('Dulce Hogar');
  await page.getByLabel('Tu nombre').fill('Paola León');
  await page.getByRole('textbox', { name: 'Correo' }).fill(createEmailAddress());
  await page.getByRole('textbox', { name: 'Contraseña' }).fill(PASSWORD);
  await pressButton(page, 'Crear mi negocio');
}

async function completeProfile(page: Page) {
  await page.getByLabel('Ciudad').fill('Bogotá');
  await pressButton(page, 'Continuar');
  await pressButton(page, 'Agregar sede');
  await page.getByLabel('Nombre de la sede').fill('Chapinero');
  await pressButton(page, 'Guardar sede');
  await expect(page.getByRole('button', { name: 'Editar Chapinero' })).toBeVisible();
  await pressButton(page, 'Continuar');
  await expect(page.getByText('Paso 3 de 4')).toBeVisible();
  await pressButton(page, 'Continuar');
  await page.getByLabel('Resumen del catálogo').fill('Pan y tortas');
  await pressButton(page, 'Terminar');
}

async function openFirstStep(page: Page, name: string) {
  await pressButton(page, /^Primeros pasos/);
  await page.getByRole('checkbox', { name }).click();
}

/** Presses Volver until the tab bar is on screen. */
async function returnToTabs(page: Page) {
  await expect(async () => {
    await page.getByRole('button', { name: 'Volver', exact: true }).click({ timeout: 2000 });
    await expect(page.getByRole('tab', { name: 'Más' })).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
}

async function connectTelegram(page: Page, bot: ProviderAccount) {
  await pressButton(page, 'Conectar un canal');
  await pressButton(page, /^Telegram,/);
  await pressButton(page, 'Conectar Telegram');
  await page.getByLabel('Token del bot').fill(bot.token);
  await pressButton(page, 'Conectar');
  await expect(page.getByText('Compartir el enlace de tu bot')).toBeVisible();
  await returnToTabs(page);
}

async function trainAssistant(page: Page) {
  await openFirstStep(page, 'asistente');

  await pressButton(page, /^Productos/);
  await pressButton(page, 'Agregar producto');
  await page.getByRole('textbox', { name: 'Nombre' }).fill('Torta de zanahoria');
  await page.getByRole('textbox', { name: 'Precio' }).fill('45000');
  await pressButton(page, 'Guardar');
  await expect(page.getByRole('button', { name: /^Torta de zanahoria/ })).toBeVisible();
  await pressButton(page, 'Volver');

  await pressButton(page, /^Preguntas frecuentes/);
  await pressButton(page, 'Agregar pregunta');
  await page.getByRole('textbox', { name: 'Pregunta' }).fill('¿Hacen domicilios?');
  await page.getByRole('textbox', { name: 'Respuesta' }).fill('Sí, en toda Bogotá.');
  await pressButton(page, 'Guardar');
  await expect(page.getByRole('button', { name: /^¿Hacen domicilios/ })).toBeVisible();
  await pressButton(page, 'Volver');

  await pressButton(page, /^Sobre el negocio/);
  await page.getByLabel('Lo que el asistente debe saber').fill('Recibimos efectivo y Nequi.');
  await pressButton(page, 'Guardar');

  await pressButton(page, /^Pasar a una persona/);
  await page.getByRole('textbox', { name: 'Palabras clave' }).fill('gerente');
  await pressButton(page, 'Guardar');

  await page.getByRole('switch', { name: 'El asistente responde los chats' }).click();
  await expect(page.getByText('El asistente ya responde tus chats.')).toBeVisible();
  await returnToTabs(page);
}

async function inviteAgent(page: Page) {
  await openFirstStep(page, 'Invita a tu equipo');
  await pressButton(page, 'Invitar a alguien');
  await page.getByLabel('¿A quién vas a invitar?').fill('Valentina');
  await pressButton(page, 'Crear invitación');
  await pressButton(page, 'Listo');
  await expect(page.getByText('Invitaciones pendientes')).toBeVisible();
  await returnToTabs(page);
}

async function importContacts(page: Page) {
  await openTab(page, 'Contactos');
  await pressButton(page, 'Importar contactos');
  await pickFile(page, page.getByRole('button', { name: 'Elegir archivo' }), {
    name: 'clientes.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Nombre;Teléfono\nHotel Altamira;3005550104\nLuz Díaz;3005550105\n'),
  });
  await pressButton(page, 'Importar 2 filas');
  await pressButton(page, 'Ver contactos');
  await expect(page.getByRole('button', { name: /^Hotel Altamira/ })).toBeVisible();
}

async function answerHandoff(page: Page) {
  await getInboxRow(page, LAURA.customerName).click();
  await expect(page.getByText(/Pasó a Paola León/).last()).toBeVisible();
  await sendText(page, TEAM_ANSWER);
  await expect(getBubble(page, TEAM_ANSWER)).toBeVisible();
}

async function createDealFromChat(page: Page) {
  await pressButton(page, 'Más opciones');
  await pressButton(page, 'Crear negocio');
  await page.getByRole('textbox', { name: 'Título' }).fill('Manteles para boda');
  await page.getByRole('textbox', { name: 'Valor' }).fill('180000');
  await pressButton(page, 'Crear negocio');
  await expect(page.getByRole('button', { name: /Manteles para boda/ })).toBeVisible();
}

async function bookAppointmentFromChat(page: Page) {
  await pressButton(page, 'Más opciones');
  await pressButton(page, 'Agendar cita');
  await pressButton(page, /^Fecha:/);
  await pickDateTime(page, FUTURE_DAY);
  await pressButton(page, 'Agendar cita');
  await expect(page.getByText('Cita agendada')).toBeVisible();
  await returnToTabs(page);

  await openTab(page, 'Agenda');
  await pressButton(page, 'Ir a una fecha');
  await pickDateTime(page, FUTURE_DAY);
  await expect(page.getByRole('button', { name: /^Reunión · Laura Gómez/ })).toBeAttached();
}

async function winDeal(page: Page) {
  await openTab(page, 'Ventas');
  await dragCardToWon(page, 'Manteles para boda');
  await expect(getColumn(page, 'Ganado')).toContainText('Manteles para boda');
  await expect(page.getByTestId('forecast-amount')).toContainText('$ 180.000');
}

async function approveLearnedFaq(page: Page) {
  await openMoreEntry(page, 'Asistente');
  await expect(page.getByText(UNKNOWN_QUESTION).filter({ visible: true })).toBeVisible();
  await pressButton(page, 'Aprobar');
  await expect(page.getByText('2 preguntas')).toBeVisible();
  await returnToTabs(page);
}

async function scheduleCampaign(page: Page) {
  await openMoreEntry(page, 'Campañas');
  await pressButton(page, 'Crear una campaña');
  await page.getByLabel('Nombre de la campaña').fill('Promo de tortas');
  await page.getByRole('textbox', { name: 'Mensaje' }).fill('Hola {{name}}, hay tortas.');
  await pressButton(page, /^Fecha y hora de envío/);
  await pickDateTime(page, `${FUTURE_DAY}T10:00`);
  await pressButton(page, 'Programar');
  await expect(page.getByText('¿Programar para 3 contactos?')).toBeVisible();
  await pressButton(page, 'Programar envío');
  await expect(page.getByText('Programada').filter({ visible: true })).toBeVisible();
}

test('A first day', async ({ page, simulator }) => {
  test.slow();
  const bot = await simulator.createAccount('telegram');

  async function expectReply(customer: typeof LAURA, text: string, expectedText: string) {
    await simulator.sendAsCustomer(bot, { ...customer, text });
    await expect
      .poll(async () => (await simulator.listSentMessages(bot)).at(-1)?.text)
      .toContain(expectedText);
  }

  await test.step('sign up', () => createWorkspace(page));
  await test.step('complete the profile', () => completeProfile(page));
  await test.step('connect a channel', () => connectTelegram(page, bot));
  await test.step('train the assistant', () => trainAssistant(page));
  await test.step('invite an agent', () => inviteAgent(page));
  await test.step('import contacts', () => importContacts(page));
  await test.step('the assistant answers from each source', async () => {
    await expectReply(LAURA, '¿A cómo la torta de zanahoria?', '45.000');
    await expectReply(LAURA, '¿Tienen domicilio?', 'toda Bogotá');
    await expectReply(LAURA, '¿Reciben Nequi?', 'efectivo y Nequi');
  });
  await test.step('the keyword hands a chat to the owner', async () => {
    await simulator.sendAsCustomer(bot, { ...DIEGO, text: 'Necesito al gerente' });
    await openTab(page, 'Bandeja');
    await getInboxRow(page, DIEGO.customerName).click();
    await expect(page.getByText(/escribió una palabra clave/).last()).toBeVisible();
    await returnToTabs(page);
  });
  await test.step('handle a handoff', async () => {
    await simulator.sendAsCustomer(bot, { ...LAURA, text: UNKNOWN_QUESTION });
    await answerHandoff(page);
  });
  await test.step('create a deal', () => createDealFromChat(page));
  await test.step('book an appointment', () => bookAppointmentFromChat(page));
  await test.step('win the deal', () => winDeal(page));
  await test.step('approve the learned FAQ', () => approveLearnedFaq(page));
  await test.step('the next customer gets the learned answer', () =>
    expectReply(SANDRA, UNKNOWN_QUESTION, TEAM_ANSWER));
  await test.step('schedule a campaign', () => scheduleCampaign(page));
});
