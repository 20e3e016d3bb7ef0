import {
  captureScreen,
  createOwner,
  logInToDemo,
  openApp,
  openLink,
  signUp,
  test,
} from '../support';
import { captureWhenVisible, pickDateTime, pressButton } from '../support/controls';

test('wizard', async ({ page }) => {
  const owner = await signUp();
  await openApp(page, owner);
  await captureWhenVisible(page, 'Ciudad', 'wizard-business');
  await page.getByLabel('NIT (opcional)').fill('900123456');
  await page.getByLabel('DV').fill('1');
  await pressButton(page, 'Continuar');
  await captureWhenVisible(page, /no coinciden/, 'wizard-invalid');
  await page.getByLabel('DV').fill('8');
  await pressButton(page, 'Continuar');
  await captureWhenVisible(page, 'Agrega tu primera sede', 'wizard-empty');
  await owner.post('/branches', { name: 'Chapinero', address: 'Calle 57 # 9-24' });
  await owner.post('/branches', {
    name: 'Usaquén',
    address: 'Centro Comercial Hacienda Santa Bárbara, Carrera 7 # 115-60, local D-214',
  });
  await captureWhenVisible(page, 'Usaquén', 'wizard-branches');
  await pressButton(page, 'Continuar');
  await captureWhenVisible(page, '¿Cuándo atiendes?', 'wizard-hours');
  await pressButton(page, 'Opciones del lunes');
  await captureWhenVisible(page, 'Abierto 24 horas', 'wizard-day-menu');
  await page.getByRole('dialog').getByText('Agregar pausa de almuerzo').click();
  await pressButton(page, /^Cierre del martes/);
  await pickDateTime(page, '10:30');
  await pressButton(page, /^Cierre del viernes/);
  await pickDateTime(page, '02:00');
  await captureWhenVisible(page, 'Cierra al día siguiente', 'wizard-split-hours');
  await pressButton(page, 'Seguir con Usaquén');
  await pressButton(page, 'Continuar');
  await captureWhenVisible(page, '¿Qué vendes?', 'wizard-catalog');
  await pressButton(page, 'Seguir después');
  await openLink(page, 'company');
  await captureWhenVisible(page, /Te falta/, 'company-incomplete');
});

test('company', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openLink(page, 'company');
  await captureWhenVisible(page, 'Calle 57 # 9-24', 'company-loaded');
  await pressButton(page, 'Editar Chapinero');
  await captureWhenVisible(page, 'Eliminar sede', 'branch-form');
  await pressButton(page, 'Eliminar sede');
  await captureWhenVisible(page, '¿Eliminar Chapinero?', 'branch-deletion');
  await pressButton(page, 'Cancelar');
  await pressButton(page, 'Volver');
  await pressButton(page, /^Lun a/);
  await captureWhenVisible(page, 'Cerrar los festivos', 'company-hours-form');
});

test('team', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openLink(page, 'team');
  await captureWhenVisible(page, 'Valentina Ruiz', 'team-loaded');
  await pressButton(page, /Valentina Ruiz/);
  await captureWhenVisible(page, 'Copiar código', 'team-invitation');
  await pressButton(page, 'Anular invitación');
  await pressButton(page, 'Conservarla');
  await pressButton(page, /Andrés Rojas.*Agente/);
  await captureWhenVisible(page, 'Quitar del equipo', 'team-member');
});

test('invite', async ({ page }) => {
  await openApp(page, await createOwner());
  await openLink(page, 'team');
  await captureWhenVisible(page, /Invita a quienes/, 'team-empty');
  await pressButton(page, 'Invitar a alguien');
  await page.getByLabel('¿A quién vas a invitar?').fill('Mateo');
  await captureScreen(page, 'invite-form');
  await pressButton(page, 'Crear invitación');
  await captureWhenVisible(page, 'Copiar código', 'invite-created');
  await openLink(page, 'settings/deletion');
  await captureWhenVisible(page, /única persona/, 'account-deletion-form');
});

test('settings', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openLink(page, 'settings');
  await captureWhenVisible(page, 'Automático', 'settings-loaded');
  await openLink(page, 'settings/name');
  await captureWhenVisible(page, /Así te ve/, 'account-name-form');
  await openLink(page, 'settings/password');
  await captureWhenVisible(page, 'Contraseña actual', 'password-form');
  await openLink(page, 'settings/deletion');
  await captureWhenVisible(page, 'Ir a Equipo', 'account-deletion-refused');
});

test('join and password reset', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Tengo un código de invitación');
  await captureWhenVisible(page, 'Únete a tu equipo', 'join-form');
  await pressButton(page, 'Volver');
  await pressButton(page, 'Olvidé mi contraseña');
  await page.getByRole('textbox', { name: 'Correo' }).fill('ventas@laespiga.example');
  await captureScreen(page, 'forgot-password-form');
  await pressButton(page, 'Enviar código');
  await captureWhenVisible(page, 'Revisa tu correo', 'reset-password-form');
});
