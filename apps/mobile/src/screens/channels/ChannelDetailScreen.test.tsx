import { pressButton } from '@test/controls';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { Channel } from '@/api/generated';
import { createChannel, createId } from '@test/factories';
import { createErrorResponse, createPage } from '@test/fakeApi';
import { renderRoute } from '@test/render';
import { channelsRoutes } from './routes';

const LOGIN_URL = 'https://www.facebook.com/dialog/oauth?state=abc';
const attemptId = createId();

function renderChannel(overrides: Partial<Channel> = {}, authorizationKinds = ['facebook']) {
  const channel = createChannel({ kind: 'facebook', status: 'disconnected', ...overrides });
  const authorizationPath = `/channels/${channel.id}/authorization`;
  const environment = renderRoute(channelsRoutes, 'ChannelDetail', {
    params: { kind: channel.kind },
    handlers: {
      'GET /channels': createPage([channel]),
      'GET /channels/setup': { authorizationKinds, webhookUrl: null, verifyToken: null },
      [`POST ${authorizationPath}`]: { id: attemptId, url: LOGIN_URL },
      [`GET ${authorizationPath}`]: { id: attemptId, status: 'pending', error: null },
      [`DELETE ${authorizationPath}`]: null,
    },
  });
  return { ...environment, authorizationPath };
}

afterEach(() => jest.restoreAllMocks());

it('opens the authorisation in the webview on iOS', async () => {
  renderChannel();
  await pressButton('Conectar Facebook');

  expect(await screen.findByTestId('authorization-web-view')).toHaveProp('url', LOGIN_URL);
});

it('opens the authorisation in the system browser on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { native } = renderChannel();
  await pressButton('Conectar Facebook');

  expect(await screen.findByText('Termina en la ventana de Facebook')).toBeVisible();
  expect(native.device.openedUrls).toEqual([LOGIN_URL]);
});

it('offers the browser when the webview fails to load', async () => {
  renderChannel();
  await pressButton('Conectar Facebook');
  fireEvent(await screen.findByTestId('authorization-web-view'), 'error');

  expect(screen.getByText('La página no cargó aquí.')).toBeVisible();
});

it('shows why changing the account of a connected channel failed', async () => {
  const { api, authorizationPath } = renderChannel({ status: 'connected' });
  const failure = { id: attemptId, status: 'failed', error: 'account_in_use' };
  api.setHandler(`GET ${authorizationPath}`, failure);
  await pressButton(/Cambiar de cuenta/);

  expect(await screen.findByText(/está conectada a otro negocio/)).toBeVisible();
});

it('cancels an attempt that was started before a restart', async () => {
  const { api, authorizationPath } = renderChannel({ status: 'connecting' });
  await pressButton('Cancelar');

  await waitFor(() => expect(api.getRequests(`DELETE ${authorizationPath}`)).toHaveLength(1));
});

it('asks for a token when the server has no authorisation flow', async () => {
  renderChannel({}, []);
  await pressButton('Conectar Facebook');

  expect(await screen.findByLabelText('Token de acceso')).toBeVisible();
});

it('shows a refused token under its field', async () => {
  const { api } = renderChannel({ kind: 'telegram' });
  const refusal = createErrorResponse(422, 'validation_failed', { botToken: 'token_rejected' });
  api.setHandler('POST /channels/telegram', refusal);
  await pressButton('Conectar Telegram');
  fireEvent.changeText(await screen.findByLabelText('Token del bot'), '123:AAF');
  await pressButton('Conectar');

  expect(await screen.findByText(/Este token no sirve/)).toBeVisible();
});
