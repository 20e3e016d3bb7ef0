import type { Page } from '@playwright/test';
import type { Appointment, AppointmentPage, Contact } from '@/api/generated';
import { expect, openApp, openLink, openTab, test, type TestAccount } from './support';
import { connectGoogleCalendar, createSimultaneousAppointments } from './support/calendar';
import { pickDateTime } from './support/controls';
import { startTouch } from './support/drag';

/** A Friday that is far enough ahead for both reminders. */
const DAY = '2035-03-16';

function createContact(owner: TestAccount): Promise<Contact> {
  return owner.post('/contacts', { name: 'Natalia Bernal', phone: '3105550142' });
}

async function createAppointment(owner: TestAccount): Promise<Appointment> {
  return owner.post('/appointments', {
    contactId: (await createContact(owner)).id,
    type: 'meeting',
    title: 'Degustación',
    start: `${DAY}T10:00:00-05:00`,
    durationMin: 90,
    remind: true,
  });
}

async function openDay(page: Page, owner: TestAccount, day = DAY): Promise<void> {
  await openApp(page, owner);
  await openTab(page, 'Agenda');
  await page.getByRole('button', { name: 'Ir a una fecha' }).click();
  await pickDateTime(page, day);
}

async function startBooking(page: Page, time: RegExp): Promise<void> {
  await page.getByRole('button', { name: time }).click({ position: { x: 40, y: 60 } });
  await page.getByRole('button', { name: /^Contacto:/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Natalia Bernal/ })
    .click();
}

test.describe('on a device in another time zone', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("a tapped slot is booked at that hour in the workspace's zone", async ({ page, owner }) => {
    await createContact(owner);
    await openDay(page, owner);

    await startBooking(page, /^Agendar.*3:00\sp/);
    await page.getByRole('button', { name: 'Agendar cita' }).click();

    await expect(page.getByRole('button', { name: /^Reunión · Natalia.*3:00\sp/ })).toBeVisible();
    const { items } = await owner.get<AppointmentPage>('/appointments');
    expect(items[0]?.start).toBe(`${DAY}T20:00:00+00:00`);
  });
});

test('an overlap is named and can still be saved', async ({ page, owner }) => {
  await createAppointment(owner);
  await openDay(page, owner);

  await startBooking(page, /^Agendar.*11:00\sa/);
  await expect(page.getByText('ya tiene «Degustación · Natalia Bernal»')).toBeVisible();
  await page.getByRole('button', { name: 'Guardar de todos modos' }).click();

  await expect(page.getByRole('button', { name: /· Natalia Bernal/ })).toHaveCount(2);
});

test('an appointment of a crowded hour opens from the list behind "+N"', async ({
  page,
  owner,
}) => {
  const contactNames = ['Ana', 'Beto', 'Carla', 'Darío', 'Elena', 'Fabio'];
  await createSimultaneousAppointments(owner, `${DAY}T10:00:00-05:00`, contactNames);
  await openDay(page, owner);

  await page.getByRole('button', { name: 'Ver 3 eventos más' }).click();
  await expect(page.getByRole('dialog').getByRole('button')).toHaveCount(6);
  await page.getByRole('dialog').getByRole('button', { name: /Fabio/ }).click();

  await expect(page.getByRole('button', { name: 'Editar cita' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the form says beforehand that a reminder cannot be sent', async ({ page, owner }) => {
  await createContact(owner);
  await openDay(page, owner);

  await startBooking(page, /^Agendar.*3:00\sp/);

  await expect(page.getByText('WhatsApp no está conectado')).toBeVisible();
});

test('rescheduling moves the reminders', async ({ page, owner }) => {
  const appointment = await createAppointment(owner);
  await openApp(page, owner);
  await openLink(page, `appointments/${appointment.id}`);

  await page.getByRole('button', { name: 'Reprogramar' }).click();
  await pickDateTime(page, `${DAY}T15:30`);
  await page.getByRole('button', { name: 'Guardar' }).click();

  await expect(page.getByText('15 mar 2035, 3:30 p. m.')).toBeVisible();
  await expect(page.getByText('16 mar 2035, 2:30 p. m.')).toBeVisible();
});

test('a cancelled appointment leaves the agenda', async ({ page, owner }) => {
  await createAppointment(owner);
  await openDay(page, owner);
  await page.getByRole('button', { name: /^Degustación/ }).click();

  await page.getByRole('button', { name: 'Cancelar cita' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancelar cita' }).click();

  await expect(page.getByText('Sin citas. Toca una hora para agendar.')).toBeVisible();
});

test('a swipe to the left shows the next day', async ({ page, owner }) => {
  await createAppointment(owner);
  await openDay(page, owner, '2035-03-15');

  const touch = await startTouch(page, { x: 320, y: 500 });
  await touch.moveTo({ x: 80, y: 500 });
  await touch.release();

  await expect(page.getByRole('button', { name: /^Degustación/ })).toBeInViewport();
});

test('the week view opens an appointment of the next week', async ({ page, owner }) => {
  await createAppointment(owner);
  await openDay(page, owner, '2035-03-07');

  await page.getByRole('tab', { name: 'Semana' }).click();
  await page.getByRole('button', { name: 'Semana siguiente' }).click();
  await page.getByRole('button', { name: /^Degustación/ }).click();

  await expect(page.getByText('Viernes 16 de marzo')).toBeVisible();
});

test('a free day of the week view starts an appointment on that day', async ({ page, owner }) => {
  await openDay(page, owner);

  await page.getByRole('tab', { name: 'Semana' }).click();
  await page.getByRole('button', { name: 'Agendar: Martes 13 de marzo' }).click();

  await expect(page.getByRole('button', { name: /^Fecha: Mar 13\smar/ })).toBeVisible();
});

test('connecting Google Calendar sends it the upcoming appointments', async ({ page, owner }) => {
  const appointment = await createAppointment(owner);
  await openApp(page, owner);
  await openLink(page, 'google-calendar');

  await connectGoogleCalendar(page);

  await openLink(page, `appointments/${appointment.id}`);
  await expect(page.getByText('En Google Calendar')).toBeVisible();
});
