import { captureScreen, expect, logInToDemo, openApp, openMoreEntry, test } from '../support';

test('campaigns-results', async ({ page }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await openApp(page, await logInToDemo());
  await openMoreEntry(page, 'Campañas');
  await expect(getButton(/^2x1/)).toBeVisible();
  await captureScreen(page, 'campaigns-list');

  await getButton(/^2x1/).click();
  await expect(page.getByText('3 negocios')).toBeVisible();
  await captureScreen(page, 'campaign-done');
  await getButton(/^Fallidos/).click();
  await expect(page.getByText('No usa este canal')).toBeVisible();
  await captureScreen(page, 'campaign-failures');
  await getButton('Volver').click();
  await getButton(/^Ventas ganadas/).click();
  await expect(page.getByText('Pandebono x 24')).toBeVisible();
  await captureScreen(page, 'campaign-sales');
  await getButton('Volver').click();
  await getButton('Volver').click();

  await getButton(/^Fin de semana/).click();
  await expect(getButton('Reanudar envío')).toBeVisible();
  await captureScreen(page, 'campaign-paused');
});

test('campaigns-editor', async ({ page }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await openApp(page, await logInToDemo());
  await openMoreEntry(page, 'Campañas');
  await getButton(/^Tortas de temporada/).click();
  await expect(page.getByText('la van a recibir')).toBeVisible();
  await captureScreen(page, 'campaign-scheduled');

  await getButton('Editar campaña').click();
  await expect(page.getByText('Plantilla aprobada')).toBeVisible();
  await captureScreen(page, 'campaign-editor-audience');
  await page.getByText('Si el contacto no tiene nombre').scrollIntoViewIfNeeded();
  await captureScreen(page, 'campaign-editor-template');
  await page.getByText('Una cuenta nueva llega').scrollIntoViewIfNeeded();
  await captureScreen(page, 'campaign-editor-schedule');
  await getButton('Enviarme una prueba').click();
  await expect(page.getByLabel('Tu número de WhatsApp')).toBeVisible();
  await captureScreen(page, 'campaign-trial');
});

test('campaigns-email', async ({ page }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await openApp(page, await logInToDemo());
  await openMoreEntry(page, 'Campañas');
  await getButton(/^Novedades/).click();
  await getButton('Revisar y enviar').click();
  await page.getByText('Archivo (opcional)').scrollIntoViewIfNeeded();
  await captureScreen(page, 'campaign-editor-email');
  await getButton('Enviar').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'campaign-confirm');
});

test('campaigns-empty', async ({ page, owner }) => {
  await openApp(page, owner);
  await openMoreEntry(page, 'Campañas');
  await expect(page.getByText('Cuéntales tus promociones')).toBeVisible();
  await captureScreen(page, 'campaigns-empty');
  await page.getByRole('button', { name: 'Crear una campaña' }).click();
  await expect(page.getByText('Primero conecta un canal')).toBeVisible();
  await captureScreen(page, 'campaign-editor-no-channel');
});
