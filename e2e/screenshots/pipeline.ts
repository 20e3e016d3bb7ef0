import { captureScreen, expect, logInToDemo, openApp, openTab, test } from '../support';
import { getCenter } from '../support/drag';
import { getColumn, liftCard } from '../support/pipeline';

test('board', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openTab(page, 'Ventas');
  await expect(getColumn(page, 'Cotizado')).toContainText('Refrigerios del mes');
  await getColumn(page, 'Cotizado').evaluate(column => column.scrollIntoView({ inline: 'start' }));
  await captureScreen(page, 'pipeline-default');

  const touch = await liftCard(page, 'Desayunos sorpresa');
  await touch.moveTo({ x: 250, y: 580 });
  await captureScreen(page, 'pipeline-dragging');
  await touch.moveTo(await getCenter(page.getByTestId('drop-target-won')));
  await captureScreen(page, 'pipeline-dropping');
  await touch.moveTo({ x: 160, y: 100 });
  await touch.release();

  await page.getByRole('button', { name: 'Filtrar negocios' }).click();
  await captureScreen(page, 'pipeline-filters');
  await page.getByRole('button', { name: 'Este mes' }).click();
  await page.getByRole('button', { name: 'Ver negocios' }).click();
  await captureScreen(page, 'pipeline-filtered');
});

test('deal', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openTab(page, 'Ventas');
  await page.getByRole('button', { name: 'Refrigerios del mes' }).click();
  await expect(page.getByText('Historial de etapas')).toBeVisible();
  await captureScreen(page, 'deal-default');

  await page.getByRole('button', { name: 'Editar negocio' }).click();
  await captureScreen(page, 'deal-form-default');
  await page.getByRole('button', { name: 'Volver' }).click();
  await page.getByRole('button', { name: 'Mover a…' }).click();
  await captureScreen(page, 'deal-move');
});

test('stages', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openTab(page, 'Ventas');
  await page.getByRole('button', { name: 'Etapas' }).click();
  await captureScreen(page, 'stages-default');

  await page.getByRole('button', { name: /^Cotizado/ }).click();
  await captureScreen(page, 'stage-form-default');
  await page.getByRole('button', { name: 'Eliminar etapa' }).click();
  await captureScreen(page, 'stage-form-delete');
});

test('new workspace', async ({ page, owner }) => {
  await openApp(page, owner);
  await openTab(page, 'Ventas');
  await expect(page.getByText('Aquí verás crecer tus ventas')).toBeVisible();
  await captureScreen(page, 'pipeline-empty');

  await page.getByRole('button', { name: 'Nuevo negocio' }).click();
  await page.getByRole('button', { name: 'Crear negocio' }).click();
  await captureScreen(page, 'deal-form-invalid');
});
