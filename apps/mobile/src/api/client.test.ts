import { z } from 'zod';
import { getSession, setSession } from '@/state/sessionStore';
import { createSession, createTokenResponse, REFRESHED_ACCESS_TOKEN } from '@test/factories';
import {
  createErrorResponse,
  installFakeApi,
  NETWORK_FAILURE,
  type FakeHandler,
  type FakeRequest,
} from '@test/fakeApi';
import { api } from './client';
import { getErrorMessage, getFieldErrorMessage } from './errors';
import { getFreshSession } from './tokens';

const schema = z.object({ name: z.string() });
const unauthorized = createErrorResponse(401, 'unauthorized');
const fetchContact = () => api.get('/contact', schema);

function installExpiredToken(refreshHandler: FakeHandler = createTokenResponse()) {
  return installFakeApi({
    'GET /contact': (request: FakeRequest) =>
      request.authorization === `Bearer ${REFRESHED_ACCESS_TOKEN}`
        ? { name: 'Laura' }
        : unauthorized,
    'POST /auth/refresh': refreshHandler,
  });
}

beforeEach(() => setSession(createSession()));

it('rejects a response that does not match its schema', async () => {
  installFakeApi({ 'GET /contact': { name: 7 } });

  await expect(fetchContact()).rejects.toMatchObject({ code: 'invalid_response' });
});

it('exposes the code and field errors of a refusal', async () => {
  const fieldErrors = { name: 'required' };
  installFakeApi({ 'GET /contact': createErrorResponse(422, 'validation_failed', fieldErrors) });

  await expect(fetchContact()).rejects.toMatchObject({ code: 'validation_failed', fieldErrors });
});

it('shares one refresh among concurrent requests that get 401', async () => {
  const fakeApi = installExpiredToken();

  const contacts = await Promise.all(Array.from({ length: 4 }, fetchContact));

  expect(contacts).toEqual(Array(4).fill({ name: 'Laura' }));
  expect(fakeApi.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('ends the session when the refresh token is refused', async () => {
  installExpiredToken(unauthorized);

  await expect(fetchContact()).rejects.toMatchObject({ status: 401 });
  expect(getSession()).toBeNull();
});

it('keeps the session when the refresh request gets no response', async () => {
  installExpiredToken(NETWORK_FAILURE);

  await expect(fetchContact()).rejects.toMatchObject({ code: 'network_error' });
  expect(getSession()).not.toBeNull();
});

it("does not repeat a request with the next member's token", async () => {
  const fakeApi = installFakeApi({
    'GET /contact': () => {
      setSession(createSession());
      return unauthorized;
    },
  });

  await expect(fetchContact()).rejects.toMatchObject({ status: 401 });
  expect(fakeApi.requests).toHaveLength(1);
});

it('does not sign in again when a refresh completes after sign-out', async () => {
  installExpiredToken(() => {
    setSession(null);
    return createTokenResponse();
  });

  await expect(fetchContact()).rejects.toMatchObject({ status: 401 });
  expect(getSession()).toBeNull();
});

it('refreshes an expired token before giving it to a native module', async () => {
  const session = createSession();
  setSession({ ...session, tokens: { ...session.tokens, expiresAt: Date.now() } });
  installExpiredToken();

  expect((await getFreshSession()).tokens.accessToken).toBe(REFRESHED_ACCESS_TOKEN);
});

it("translates an error code from an area's namespace", async () => {
  installFakeApi({ 'GET /contact': createErrorResponse(403, 'invalid_credentials') });

  const message = await fetchContact().catch(getErrorMessage);

  expect(message).toBe('El correo o la contraseña no coinciden.');
});

it('never shows an unknown code or a technical message', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Algo salió mal. Inténtalo de nuevo.',
  );
  expect(getFieldErrorMessage('new_code')).toBe('Revisa este dato.');
});
