import type { Page } from '@playwright/test';
import type { BranchPage, CompanyProfile } from '@/api/generated';
import { expect, openApp, openMoreEntry, signUp, test } from './support';
import { pickDateTime, pressButton } from './support/controls';

async function addBranch(page: Page, name: string) {
  await pressButton(page, /^Agregar (otra )?sede$/);
  await page.getByLabel('Nombre de la sede').fill(name);
  await pressButton(page, 'Guardar sede');
  await expect(page.getByRole('button', { name: `Editar ${name}` })).toBeVisible();
}

test('Profile resume', async ({ page }) => {
  await openApp(page, await signUp());
  await page.getByLabel('Ciudad').fill('Bogotá');
  await pressButton(page, 'Continuar');
  await expect(page.getByText('Paso 2 de 4')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Paso 2 de 4')).toBeVisible();
  await expect(page.getByRole('heading', { name: '¿Dónde atiendes?' })).toBeVisible();
});

test('Branch removal', async ({ page, owner }) => {
  const closingTimes = { A: '17:00', B: '18:00', C: '19:00' };
  for (const [letter, closes] of Object.entries(closingTimes)) {
    const hours = [{ weekday: 1, opens: '08:00', closes }];
    await owner.post('/branches', { name: `Sede ${letter}`, hours });
  }
  await openApp(page, owner);
  await openMoreEntry(page, 'Mi negocio');

  await pressButton(page, 'Editar Sede B');
  await pressButton(page, 'Eliminar sede');
  await pressButton(page, 'Eliminar');

  await expect(page.getByTestId('branch-summary')).toHaveText([
    /^Sede A.*5:00\sp\.\sm\.$/,
    /^Sede C.*7:00\sp\.\sm\.$/,
  ]);
});

test('an owner completes the four steps of the profile', async ({ page }) => {
  const owner = await signUp();
  await openApp(page, owner);

  await page.getByLabel('NIT (opcional)').fill('900123456');
  await page.getByLabel('DV').fill('8');
  await pressButton(page, 'Continuar');
  await addBranch(page, 'Chapinero');
  await addBranch(page, 'Usaquén');
  await pressButton(page, 'Continuar');
  await pressButton(page, /^Apertura del lunes/);
  await pickDateTime(page, '07:00');
  await pressButton(page, 'Seguir con Usaquén');
  await pressButton(page, 'Agregar pausa de almuerzo');
  await pressButton(page, 'Continuar');
  await page.getByLabel('Resumen del catálogo').fill('Pan y tortas');
  await pressButton(page, 'Terminar');

  await expect(page.getByRole('heading', { name: 'Bandeja' })).toBeVisible();
  expect(await owner.get<CompanyProfile>('/workspaces/current/profile')).toMatchObject({
    nit: '900123456-8',
    catalogSummary: 'Pan y tortas',
  });
  const { items } = await owner.get<BranchPage>('/branches');
  const mondays = items.map(({ hours }) =>
    hours.filter(({ weekday }) => weekday === 1).map(({ opens, closes }) => `${opens}-${closes}`),
  );
  expect(mondays).toEqual([['07:00-18:00'], ['07:00-12:00', '14:00-18:00']]);
});

test('"Seguir después" saves the step and opens the Inbox', async ({ page }) => {
  const owner = await signUp();
  await openApp(page, owner);
  await page.getByLabel('Ciudad').fill('Cali');

  await pressButton(page, 'Seguir después');

  await expect(page.getByRole('heading', { name: 'Bandeja' })).toBeVisible();
  expect(await owner.get('/workspaces/current/profile')).toMatchObject({ city: 'Cali' });
});
