import { randomUUID } from 'node:crypto';
import {
  captureScreen,
  expect,
  logInToDemo,
  openApp,
  openLink,
  setOffline,
  test,
} from '../support';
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

defineStateScenario('calls', '/calls', page => openLink(page, 'calls'));
defineStateScenario('calls-settings', '/calls', page => openLink(page, 'calls/settings'));
defineStateScenario('calls-detail', '/calls', page => openLink(page, `call/${randomUUID()}`));
