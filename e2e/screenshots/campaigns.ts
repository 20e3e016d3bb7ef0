import { captureScreen, expect, logInToDemo, openApp, openMoreEntry, test } from '../support';
import { getButton } from '../support/controls';

test('campaigns-results', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openMoreEntry(page, 'Campañas');
  await expect(getButton(page, /^2x1/)).toBeVisible();
  await captureScreen(page, 'campaigns-list');

  await getButton(page, /^2x1/).click();
  await expect(page.getByText('3 negocios')).toBeVisible();
  await captureScreen(page, 'campaign-done');
  await getButton(page, /^Fallidos/).click();
  await expect(page.getByText('No usa este canal')).toBeVisible();
  await captureScreen(page, 'campaign-failures');
  await getButton(page, 'Volver').click();
  await getButton(page, /^Ventas ganadas/).click();
  await expect(page.getByText('Pandebono x 24')).toBeVisible();
  await captureScreen(page, 'campaign-sales');
  await getButton(page, 'Volver').click();
  await getButton(page, 'Volver').click();

  await getButton(page, /^Fin de semana/).click();
  await expect(getButton(page, 'Reanudar envío')).toBeVisible();
  await captureScreen(page, 'campaign-paused');
});

test('campaigns-editor', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openMoreEntry(page, 'Campañas');
  await getButton(page, /^Tortas de temporada/).click();
  await expect(page.getByText('la van a recibir')).toBeVisible();
  await captureScreen(page, 'campaign-scheduled');

  await getButton(page, 'Editar campaña').click();
  await expect(page.getByText('Plantilla aprobada')).toBeVisible();
  await captureScreen(page, 'campaign-editor-audience');
  await page.getByText('Si el contacto no tiene nombre').scrollIntoViewIfNeeded();
  await captureScreen(page, 'campaign-editor-template');
  await page.getByText('Una cuenta nueva llega').scrollIntoViewIfNeeded();
  await captureScreen(page, 'campaign-editor-schedule');
  await getButton(page, 'Enviarme una prueba').click();
  await expect(page.getByLabel('Tu número de WhatsApp')).toBeVisible();
  await captureScreen(page, 'campaign-trial');
});

test('campaigns-email', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openMoreEntry(page, 'Campañas');
  await getButton(page, /^Novedades/).click();
  await getButton(page, 'Revisar y enviar').click();
  await page.getByText('Archivo (opcional)').scrollIntoViewIfNeeded();
  await captureScreen(page, 'campaign-editor-email');
  await getButton(page, 'Enviar').click();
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
