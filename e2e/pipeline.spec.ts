import type { Page } from '@playwright/test';
import type { Deal, DealDetail, DealPage } from '@/api/generated';
import { expect, failRequests, openApp, openLink, openTab, test } from './support';
import { getCenter, startTouch } from './support/drag';
import { createDeal, dragCardToWon, findStage, getColumn, liftCard } from './support/pipeline';

function getForecast(page: Page) {
  return page.getByTestId('forecast-amount');
}

test('Forecast', async ({ page, owner }) => {
  await createDeal(owner, 'Cotizado', { amountCOP: 1_000_000 });
  await createDeal(owner, 'Nuevo', { amountCOP: 2_000_000 });
  await openApp(page, owner);

  await openTab(page, 'Ventas');

  await expect(getForecast(page)).toHaveText(/^\$\s700\.000\s*COP$/);
});

test('Stage move', async ({ page, owner }) => {
  const deal = await createDeal(owner, 'Nuevo', { amountCOP: 2_000_000 });
  await openApp(page, owner);
  await openTab(page, 'Ventas');
  await expect(getForecast(page)).toContainText('$ 200.000');

  await dragCardToWon(page, 'Torta');

  await expect(getForecast(page)).toContainText('$ 2.000.000');
  await expect(getColumn(page, 'Ganado')).toContainText('Torta');
  const { stageId } = await owner.get<Deal>(`/deals/${deal.id}`);
  expect(stageId).toBe((await findStage(owner, 'Ganado')).id);
});

test('Deshacer returns a dropped deal to its stage', async ({ page, owner }) => {
  const deal = await createDeal(owner, 'Nuevo');
  await openApp(page, owner);
  await openTab(page, 'Ventas');
  await dragCardToWon(page, 'Torta');

  await page.getByRole('button', { name: 'Deshacer' }).click();

  await expect(getColumn(page, 'Nuevo')).toContainText('Torta');
  await expect
    .poll(async () => (await owner.get<Deal>(`/deals/${deal.id}`)).stageId)
    .toBe(deal.stageId);
});

test('a failed move puts the card back and says why', async ({ page, owner }) => {
  await createDeal(owner, 'Nuevo');
  await openApp(page, owner);
  await openTab(page, 'Ventas');
  await expect(getColumn(page, 'Nuevo')).toContainText('Torta');
  await failRequests(page, '/deals');

  await dragCardToWon(page, 'Torta');

  await expect(page.getByText('No pudimos mover «Torta»')).toBeVisible();
  await expect(getColumn(page, 'Nuevo')).toContainText('Torta');
});

test('a card held at the edge scrolls the board to a later stage', async ({ page, owner }) => {
  await createDeal(owner, 'Nuevo');
  await openApp(page, owner);
  await openTab(page, 'Ventas');
  const touch = await liftCard(page, 'Torta');

  await touch.moveTo({ x: 380, y: 500 });
  await expect(getColumn(page, 'Perdido')).toBeInViewport({ ratio: 0.95 });
  await touch.moveTo({ x: 200, y: 500 });
  await touch.release();

  await expect(page.getByText('Negocio movido a Perdido')).toBeVisible();
});

test('a swipe that starts on a card scrolls the board', async ({ page, owner }) => {
  await createDeal(owner, 'Nuevo');
  await openApp(page, owner);
  await openTab(page, 'Ventas');
  const start = await getCenter(page.getByRole('button', { name: 'Torta' }));

  const touch = await startTouch(page, { x: 290, y: start.y });
  await touch.moveTo({ x: 20, y: start.y });
  await touch.release();

  await expect(getColumn(page, 'Nuevo')).not.toBeInViewport({ ratio: 0.2 });
});

test("a teammate's move appears without a refresh", async ({ page, owner }) => {
  const deal = await createDeal(owner, 'Nuevo');
  await openApp(page, owner);
  await openTab(page, 'Ventas');
  await expect(getColumn(page, 'Nuevo')).toContainText('Torta');

  await owner.patch(`/deals/${deal.id}`, { stageId: (await findStage(owner, 'Contactado')).id });

  await expect(getColumn(page, 'Contactado')).toContainText('Torta');
});

test('a deal is created with an amount that is formatted while typed', async ({ page, owner }) => {
  await owner.post('/contacts', { name: 'Hotel Altamira' });
  await openApp(page, owner);
  await openTab(page, 'Ventas');
  await page.getByRole('button', { name: 'Nuevo negocio' }).click();

  await page.getByRole('button', { name: /^Contacto:/ }).click();
  await page.getByRole('button', { name: /Hotel Altamira/ }).click();
  await page.getByLabel('Título').fill('Contrato anual');
  await page.getByLabel('Valor').pressSequentially('12500000000');
  await expect(page.getByLabel('Valor')).toHaveValue('12.500.000.000');
  await page.getByRole('button', { name: 'Crear negocio' }).click();

  await expect(getColumn(page, 'Nuevo')).toContainText('Contrato anual');
  expect((await owner.get<DealPage>('/deals')).items[0]?.amountCOP).toBe(12_500_000_000);
});

test('a close date picked late in the evening keeps its day through two saves', async ({
  page,
  owner,
}) => {
  const deal = await createDeal(owner, 'Nuevo');
  await page.clock.setFixedTime('2027-04-01T21:00:00-05:00');
  await openApp(page, owner);
  await openTab(page, 'Ventas');
  await page.getByRole('button', { name: 'Torta' }).click();
  const editButton = page.getByRole('button', { name: 'Editar negocio' });
  const saveButton = page.getByRole('button', { name: 'Guardar' });

  await editButton.click();
  await page.getByRole('button', { name: /^Cierre esperado:/ }).click();
  await page.getByTestId('date-time-confirm').click();
  await saveButton.click();
  for (let saveCount = 0; saveCount < 2; saveCount += 1) {
    await editButton.click();
    await expect(page.getByRole('button', { name: 'Cierre esperado: Hoy' })).toBeVisible();
    await saveButton.click();
  }
  await expect(editButton).toBeVisible();
  await page.getByRole('button', { name: 'Volver' }).click();

  await expect(getColumn(page, 'Nuevo')).toContainText('1 abr');
  expect((await owner.get<Deal>(`/deals/${deal.id}`)).expectedClose).toBe('2027-04-01');
});

test('deleting a stage with deals first asks where they go', async ({ page, owner }) => {
  const deal = await createDeal(owner, 'Cotizado');
  await openApp(page, owner);
  await openLink(page, 'stages');
  await page.getByRole('button', { name: /^Cotizado.*1 negocio/ }).click();

  await page.getByRole('button', { name: 'Eliminar etapa' }).click();
  await page.getByRole('radio', { name: 'Negociación' }).click();

  await expect(page.getByText('Etapa eliminada')).toBeVisible();
  const { history } = await owner.get<DealDetail>(`/deals/${deal.id}`);
  expect(history[0]?.stageName).toBe('Negociación');
});
