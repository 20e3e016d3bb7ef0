import { randomUUID } from 'node:crypto';
import {
  captureScreen,
  expect,
  logInToDemo,
  openApp,
  openLink,
  overrideResponses,
  setOffline,
  test,
} from '../support';
import { captureWhenVisible, pressButton } from '../support/controls';
import { defineStateScenario } from '../support/screenStates';

test('calls log, detail and settings', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openLink(page, 'calls');
  const bookingCall = page.getByRole('button', { name: /^Laura Gómez, Cita/ });
  await expect(bookingCall).toBeVisible();
  await captureScreen(page, 'calls-list');

  await setOffline(page);
  await captureScreen(page, 'calls-offline');
  await setOffline(page, false);

  await bookingCall.click();
  await expect(page.getByText('Transcripción')).toBeVisible();
  await captureScreen(page, 'calls-detail');

  await openLink(page, 'calls/settings');
  await expect(page.getByLabel('Número del negocio')).toBeVisible();
  await captureScreen(page, 'calls-settings');

  await page.getByRole('button', { name: 'Grabar el saludo con mi voz' }).click();
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'calls-settings-recording');
});

test('calls empty', async ({ page, owner }) => {
  await openApp(page, owner);
  await openLink(page, 'calls');
  await expect(page.getByText('Contesta a toda hora')).toBeVisible();
  await captureScreen(page, 'calls-empty');

  await openLink(page, `call/${randomUUID()}`);
  await expect(page.getByText('Esta llamada ya no está disponible')).toBeVisible();
  await captureScreen(page, 'calls-detail-not-found');
});

test('calls-settings-unassigned', async ({ page, owner }) => {
  await openApp(page, owner);
  await openLink(page, 'calls/settings');
  await captureWhenVisible(page, 'cuando la asigne', 'calls-settings-unassigned');

  // The development server accepts any free number.
  await page.route('**/api/calls/settings', route =>
    route.fulfill({
      status: 422,
      json: {
        code: 'validation_failed',
        message: 'Scripted refusal',
        fieldErrors: { phoneNumber: 'number_not_assigned' },
      },
    }),
  );
  await page.getByLabel('Número del negocio').fill('601 555 0100');
  await pressButton(page, 'Guardar');
  await captureWhenVisible(page, 'no está asignado', 'calls-settings-number-refused');
});

test('calls-settings-unavailable', async ({ page, owner }) => {
  await overrideResponses(page, '/calls/settings', { isAvailable: false });
  await openApp(page, owner);
  await openLink(page, 'calls/settings');
  await captureWhenVisible(page, 'aún no están disponibles', 'calls-settings-unavailable');
});

defineStateScenario('calls', '/calls', page => openLink(page, 'calls'));
defineStateScenario('calls-settings', '/calls', page => openLink(page, 'calls/settings'));
defineStateScenario('calls-detail', '/calls', page => openLink(page, `call/${randomUUID()}`));
