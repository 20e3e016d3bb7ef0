import {
  captureScreen,
  expect,
  failRequests,
  logInToDemo,
  openApp,
  openLink,
  stallRequests,
  test,
} from '../support';

test('calls log, detail and settings', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openLink(page, 'calls');
  const bookingCall = page.getByRole('button', { name: /^Laura Gómez, Cita/ });
  await expect(bookingCall).toBeVisible();
  await captureScreen(page, 'calls-list');

  await bookingCall.click();
  await expect(page.getByText('Transcripción')).toBeVisible();
  await captureScreen(page, 'calls-detail');

  await openLink(page, 'calls/settings');
  await expect(page.getByLabel('Número del negocio')).toBeVisible();
  await captureScreen(page, 'calls-settings');
});

test('calls empty', async ({ page, owner }) => {
  await openApp(page, owner);
  await openLink(page, 'calls');
  await expect(page.getByText('Contesta a toda hora')).toBeVisible();
  await captureScreen(page, 'calls-empty');
});

test('calls loading', async ({ page, owner }) => {
  await stallRequests(page, '/calls');
  await openApp(page, owner);
  await openLink(page, 'calls');
  await captureScreen(page, 'calls-loading');
});

test('calls error', async ({ page, owner }) => {
  await failRequests(page, '/calls');
  await openApp(page, owner);
  await openLink(page, 'calls');
  await expect(page.getByRole('button', { name: 'Reintentar' })).toBeVisible();
  await captureScreen(page, 'calls-error');
});
