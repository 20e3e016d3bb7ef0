/** The business screens with names and amounts near their limits. */
import type { Appointment, Campaign, Contact } from '@/api/generated';
import { createAgent, openApp, openLink, openTab, test } from '../support';
import { captureWhenVisible, pickDateTime, pressButton } from '../support/controls';
import { createDeal } from '../support/pipeline';

const PERSON = 'María de los Ángeles Santodomingo Villaquirán';
const BUSINESS = 'Distribuidora de Alimentos y Panadería La Espiga Dorada del Norte S.A.S.';
const TITLE = 'Suministro anual de refrigerios para todas las sedes del distrito capital';
const TAG = 'Mayoristas de la sabana de occidente';
const CONTACT = {
  name: PERSON,
  phone: '3105550142',
  email: 'maria.santodomingo.villaquiran@distribuidoralaespiga.example',
  tags: [TAG, 'Frecuente'],
};
const DAY_MS = 24 * 60 * 60 * 1000;

test('long contact and deal', async ({ page, owner }) => {
  const contact = await owner.post<Contact>('/contacts', CONTACT);
  const deal = await createDeal(owner, 'Nuevo', {
    contactId: contact.id,
    title: TITLE,
    amountCOP: 985_000_000_000,
    expectedClose: '2026-12-24',
  });
  await openApp(page, owner);
  await openTab(page, 'Contactos');
  await captureWhenVisible(page, PERSON, 'contacts-long');
  await openTab(page, 'Ventas');
  await captureWhenVisible(page, TITLE, 'pipeline-long');
  await openLink(page, `deals/${deal.id}`);
  await captureWhenVisible(page, 'Historial de etapas', 'deal-long');
  await openLink(page, `contact/${contact.id}`);
  await captureWhenVisible(page, 'Negocios', 'contact-long');
});

test('long appointments', async ({ page, owner }) => {
  const contact = await owner.post<Contact>('/contacts', CONTACT);
  const day = new Date(Date.now() + 2 * DAY_MS).toISOString().slice(0, 10);
  const createAppointment = (time: string, durationMin: number) =>
    owner.post<Appointment>('/appointments', {
      contactId: contact.id,
      type: 'meeting',
      title: TITLE,
      start: `${day}T${time}:00-05:00`,
      durationMin,
    });
  const { id } = await createAppointment('09:00', 15);
  await createAppointment('09:30', 45);
  for (const time of ['10:30', '10:45', '11:00']) {
    await createAppointment(time, 90);
  }
  await openApp(page, owner);
  await openTab(page, 'Agenda');
  await pressButton(page, 'Ir a una fecha');
  await pickDateTime(page, day);
  await captureWhenVisible(page, TITLE, 'calendar-day-long');
  await openTab(page, 'Semana');
  await captureWhenVisible(page, '5 citas', 'calendar-week-long');
  await openLink(page, `appointments/${id}`);
  await captureWhenVisible(page, 'Reprogramar', 'appointment-long');
});

test('long business and team', async ({ page, owner }) => {
  await owner.patch('/workspaces/current', { name: BUSINESS });
  await owner.post('/branches', { name: BUSINESS, address: TITLE });
  await createAgent(owner, PERSON);
  await openApp(page, owner);
  await openTab(page, 'Más');
  await captureWhenVisible(page, BUSINESS, 'more-long');
  await openLink(page, 'company');
  await captureWhenVisible(page, TITLE, 'company-long');
  await openLink(page, 'team');
  await captureWhenVisible(page, PERSON, 'team-long');
});

test('long product and campaign', async ({ page, owner, connectChannel }) => {
  const { channel } = await connectChannel('telegram');
  await owner.post('/contacts', CONTACT);
  await owner.post('/assistant/products', { name: TITLE, priceCOP: 985_000_000 });
  const campaign = await owner.post<Campaign>('/campaigns', {
    name: TITLE,
    channelId: channel.id,
    segmentTags: CONTACT.tags,
    template: 'Hola {{name}}, hay tortas en {{business}}.',
  });
  await openApp(page, owner);
  await openLink(page, 'assistant/products');
  await captureWhenVisible(page, TITLE, 'products-long');
  await openLink(page, `campaigns/${campaign.id}`);
  await captureWhenVisible(page, 'Excluidos', 'campaign-long');
});
