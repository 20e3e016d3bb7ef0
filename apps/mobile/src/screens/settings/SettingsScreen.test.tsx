import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMember, createSession } from '@test/factories';
import { createErrorResponse, createPage } from '@test/fakeApi';
import { createFakeNativeModules, renderRoute, renderWithProviders } from '@test/render';
import { BackgroundNotifications, NotificationSettings } from '@/settings';
import { updatePreferences, usePreferences } from '@/state';
import { settingsRoutes } from './routes';

const BACKGROUND_SWITCH = { name: 'Recibir en segundo plano' };

beforeEach(() => usePreferences.setState(usePreferences.getInitialState()));

it('stores the chosen theme', async () => {
  renderRoute(settingsRoutes, 'Settings');

  fireEvent.press(await screen.findByText('Oscuro'));

  await waitFor(() => expect(usePreferences.getState().themePreference).toBe('dark'));
});

it('starts the foreground service from its switch', async () => {
  const { native } = renderWithProviders(
    <>
      <NotificationSettings />
      <BackgroundNotifications />
    </>,
  );

  fireEvent.press(await screen.findByRole('switch', BACKGROUND_SWITCH));

  await waitFor(() => expect(native.device.isForegroundServiceRunning).toBe(true));
});

it('stops the foreground service when the signed-in app unmounts', async () => {
  updatePreferences({ backgroundNotificationsEnabled: true });
  const { native, view } = renderWithProviders(<BackgroundNotifications />);
  await waitFor(() => expect(native.device.isForegroundServiceRunning).toBe(true));

  view.unmount();

  await waitFor(() => expect(native.device.isForegroundServiceRunning).toBe(false));
});

it('hides the background switch on a phone without a foreground service', async () => {
  const native = createFakeNativeModules();
  native.foregroundService = { ...native.foregroundService, availability: 'unavailable' };

  renderWithProviders(<NotificationSettings />, { native });

  await screen.findByText(/solo mientras Alaorden está abierta/);
  expect(screen.queryByRole('switch', BACKGROUND_SWITCH)).toBeNull();
});

it('opens the system settings when notifications are blocked', async () => {
  const native = createFakeNativeModules();
  native.device.setPermission('notifications', 'blocked');
  renderWithProviders(<NotificationSettings />, { native });

  fireEvent.press(await screen.findByRole('button', { name: 'Permitir' }));

  expect(native.device.settingsOpenCount).toBe(1);
});

it('shows a wrong current password under its field', async () => {
  const refusal = createErrorResponse(422, 'validation_failed', {
    currentPassword: 'wrong_password',
  });
  renderRoute(settingsRoutes, 'ChangePassword', { handlers: { 'POST /me/password': refusal } });
  fireEvent.changeText(screen.getByLabelText('Contraseña actual'), 'incorrecta');
  fireEvent.changeText(screen.getByLabelText('Nueva contraseña'), 'almojabana456');

  fireEvent.press(screen.getByRole('button', { name: 'Guardar contraseña' }));

  expect(await screen.findByText('Esta no es tu contraseña actual.')).toBeOnTheScreen();
});

it('asks the last owner of a team to name another before deleting the account', async () => {
  const session = createSession();
  const members = createPage([session.member, createMember({ role: 'agent' })]);

  renderRoute(settingsRoutes, 'DeleteAccount', { session, handlers: { 'GET /members': members } });

  expect(await screen.findByText('Primero nombra a otro administrador')).toBeOnTheScreen();
});
