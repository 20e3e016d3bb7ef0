import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getSession } from '@/state';
import { createTokenResponse } from '@test/factories';
import { createErrorResponse, NETWORK_FAILURE, type FakeHandler } from '@test/fakeApi';
import { renderRoute } from '@test/render';
import { authRoutes } from './routes';

const loginResponse = createTokenResponse();
const { member } = loginResponse;

function submitSignIn(loginHandler: FakeHandler, email = 'ventas@laespiga.example') {
  const environment = renderRoute(authRoutes, 'SignIn', {
    session: null,
    handlers: { 'POST /auth/login': loginHandler },
  });
  fireEvent.changeText(screen.getByLabelText('Correo'), email);
  fireEvent.changeText(screen.getByLabelText('Contraseña'), 'pandebono');
  fireEvent.press(screen.getByRole('button', { name: 'Ingresar' }));
  return environment;
}

it('starts a session with valid credentials', async () => {
  submitSignIn(loginResponse);

  await waitFor(() => expect(getSession()?.member).toEqual(member));
});

it('shows a malformed email under its field without a request', async () => {
  const { api } = submitSignIn(loginResponse, 'ventas');

  expect(await screen.findByText('Escribe un correo válido.')).toBeVisible();
  expect(api.requests).toEqual([]);
});

it('explains wrong credentials without offering a retry', async () => {
  submitSignIn(createErrorResponse(401, 'invalid_credentials'));

  expect(await screen.findByText('El correo o la contraseña no coinciden.')).toBeVisible();
  expect(screen.queryByText('Reintentar')).toBeNull();
});

it('retries with the same input after the server was unreachable', async () => {
  const { api } = submitSignIn(NETWORK_FAILURE);
  const retryButton = await screen.findByText('Reintentar');
  api.setHandler('POST /auth/login', loginResponse);

  fireEvent.press(retryButton);

  await waitFor(() => expect(getSession()?.member).toEqual(member));
});
