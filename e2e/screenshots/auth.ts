import { captureScreen, expect, test } from '../support';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Ingresar' })).toBeVisible();
  await captureScreen(page, 'sign-in-default');

  await page.route('**/api/auth/login', route => route.abort());
  await page.getByLabel('Correo').fill('ventas@laespiga.example');
  await page.getByLabel('Contraseña', { exact: true }).fill('pandebono');
  await page.getByRole('button', { name: 'Ingresar' }).click();
  await expect(page.getByText('Reintentar')).toBeVisible();
  await captureScreen(page, 'sign-in-error');
});

test('sign-up', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Crear mi negocio' }).click();
  await captureScreen(page, 'sign-up-default');

  await page.getByRole('button', { name: 'Crear mi negocio' }).click();
  await captureScreen(page, 'sign-up-invalid');
});
