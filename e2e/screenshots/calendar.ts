import type { AppointmentPage } from '@/api/generated';
import {
  captureScreen,
  expect,
  logInToDemo,
  openApp,
  openLink,
  openTab,
  overrideResponses,
  test,
} from '../support';
import { connectGoogleCalendar, createSimultaneousAppointments } from '../support/calendar';
import { captureWhenVisible, pickDateTime, pressButton } from '../support/controls';

test('agenda', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openTab(page, 'Agenda');
  await expect(page.getByRole('button', { name: /^Degustación/ })).toBeAttached();
  await captureScreen(page, 'calendar-day');

  await page.getByRole('tab', { name: 'Semana' }).click();
  await captureScreen(page, 'calendar-week');

  await page.getByRole('tab', { name: 'Día' }).click();
  await page.getByRole('button', { name: 'Ir a una fecha' }).click();
  await pickDateTime(page, '2035-07-20');
  await expect(page.getByText('Festivo')).toBeVisible();
  await captureScreen(page, 'calendar-empty');

  await page.getByRole('tab', { name: 'Semana' }).click();
  await captureScreen(page, 'calendar-week-empty');
});

test('appointment', async ({ page }) => {
  const owner = await logInToDemo();
  const { items } = await owner.get<AppointmentPage>('/appointments');
  await openApp(page, owner);
  await openLink(page, `appointments/${items[0]?.id}`);
  await expect(page.getByText('24 horas antes')).toBeVisible();
  await captureScreen(page, 'appointment-default');

  await page.getByRole('button', { name: 'Editar cita' }).click();
  await captureScreen(page, 'appointment-form-default');

  await page.getByRole('button', { name: /^Fecha:/ }).click();
  await pickDateTime(page, items[2]?.start.slice(0, 10) ?? '');
  await page.getByRole('button', { name: /^Hora:/ }).click();
  await pickDateTime(page, '10:30');
  await expect(page.getByText('ya tiene')).toBeVisible();
  await captureScreen(page, 'appointment-form-overlap');
});

test('Google Calendar', async ({ page, owner }) => {
  await openApp(page, owner);
  await openLink(page, 'google-calendar');
  await expect(page.getByText('Tus citas, también en Google')).toBeVisible();
  await captureScreen(page, 'google-calendar-disconnected');

  await connectGoogleCalendar(page, 'carolina@example.com');
  await captureScreen(page, 'google-calendar-connected');
});

for (const status of ['failing', 'revoked']) {
  test(`google-calendar-${status}`, async ({ page, owner }) => {
    await overrideResponses(page, '/google-calendar', {
      status,
      accountEmail: 'carolina@example.com',
      lastSyncedAt: status === 'revoked' ? null : new Date().toISOString(),
    });
    await openApp(page, owner);
    await openLink(page, 'google-calendar');
    await captureWhenVisible(page, 'Tu cuenta', `google-calendar-${status}`);
  });
}

test('google-calendar-revoked in the agenda', async ({ page, owner }) => {
  await overrideResponses(page, '/google-calendar', { status: 'revoked' });
  await openApp(page, owner);
  await openTab(page, 'Agenda');
  await captureWhenVisible(page, 'retiró el permiso', 'calendar-google-revoked');
});

test('google-calendar-unavailable', async ({ page, owner }) => {
  await overrideResponses(page, '/google-calendar', { isAvailable: false });
  await openApp(page, owner);
  await openLink(page, 'google-calendar');
  await captureWhenVisible(page, 'no está disponible', 'google-calendar-unavailable');
});

test('calendar-crowded', async ({ page, owner }) => {
  await createSimultaneousAppointments(owner, '2035-03-16T10:00:00-05:00', [
    'Natalia Bernal',
    'Diego Torres',
    'Marcela Pardo',
    'Yeison Mosquera',
    'Luz Dary Rojas',
    'Hernán Duarte',
    'Begoña Ibáñez',
  ]);
  await openApp(page, owner);
  await openTab(page, 'Agenda');
  await pressButton(page, 'Ir a una fecha');
  await pickDateTime(page, '2035-03-16');
  await captureWhenVisible(page, '+4', 'calendar-crowded');

  await pressButton(page, 'Ver 4 eventos más');
  await captureWhenVisible(page, 'se cruzan', 'calendar-crowded-list');
});
