import { z } from 'zod';
import { NativeError, type Files } from '@/native';
import { setSession } from '@/state/sessionStore';
import { createSession, createTokenResponse, REFRESHED_ACCESS_TOKEN } from '@test/factories';
import { installFakeApi } from '@test/fakeApi';
import { downloadFile, uploadFile } from './transfers';

const file = {
  uri: 'file:///menu.pdf',
  name: 'menu.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 9,
};

function hasRefreshedToken(headers: Record<string, string>): boolean {
  return headers.Authorization === `Bearer ${REFRESHED_ACCESS_TOKEN}`;
}

function createFiles(methods: Partial<Files>): Files {
  return methods as Files;
}

beforeEach(() => setSession(createSession()));

it('repeats an upload with a refreshed token after a 401', async () => {
  installFakeApi({ 'POST /auth/refresh': createTokenResponse() });
  const files = createFiles({
    upload: async ({ headers }) =>
      hasRefreshedToken(headers)
        ? { status: 201, body: '"stored"' }
        : { status: 401, body: JSON.stringify({ code: 'unauthorized', message: 'Expired' }) },
  });

  expect(await uploadFile(files, '/attachments', z.string(), { file })).toBe('stored');
});

it('repeats a download with a refreshed token after a 401', async () => {
  installFakeApi({ 'POST /auth/refresh': createTokenResponse() });
  const files = createFiles({
    async download({ headers }) {
      if (!hasRefreshedToken(headers)) {
        throw new NativeError('http_error', 'Status 401', 401);
      }
      return file;
    },
  });

  expect(await downloadFile(files, '/attachments/1', file)).toBe(file);
});

it('returns a cached file without refreshing an expired token', async () => {
  const fakeApi = installFakeApi({ 'POST /auth/refresh': createTokenResponse() });
  const session = createSession();
  setSession({ ...session, tokens: { ...session.tokens, expiresAt: 0 } });

  await downloadFile(createFiles({ download: async () => file }), '/attachments/1', file);

  expect(fakeApi.getRequests('POST /auth/refresh')).toEqual([]);
});
