import { z } from 'zod';
import { api } from '@/api/client';
import type { ServerFrame } from '@/api/generated';
import { setApiUrl } from '@/api/http';
import { getSession, setSession } from '@/state/sessionStore';
import {
  createId,
  createSession,
  createTokenResponse,
  REFRESHED_ACCESS_TOKEN,
} from '@test/factories';
import { createErrorResponse, installFakeApi, type FakeRequest } from '@test/fakeApi';
import { FakeSocket, installFakeSocket } from '@test/fakeSocket';
import { IDLE_TIMEOUT_MS, RealtimeClient } from './RealtimeClient';

const listener = { onFrame: jest.fn(), onResync: jest.fn(), onResume: jest.fn() };
let client: RealtimeClient;

function createEvent(sequence: number): ServerFrame {
  return { type: 'conversation.removed', conversationId: createId(), sequence };
}

async function acceptSocket(delayMs = 0): Promise<FakeSocket> {
  await jest.advanceTimersByTimeAsync(delayMs);
  const socket = FakeSocket.getLatest();
  socket.accept();
  return socket;
}

async function connectClient(): Promise<FakeSocket> {
  client.ensureConnected();
  const socket = await acceptSocket();
  socket.emitFrame({ type: 'ready', sequence: 10, resync: false });
  return socket;
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  installFakeSocket();
  setApiUrl('https://api.example.com');
  setSession(createSession());
  client = new RealtimeClient(listener);
});

afterEach(() => client.disconnect());

it('sends the token in the first frame and not in the URL', async () => {
  const socket = await connectClient();

  expect(socket.url).toBe('wss://api.example.com/ws');
  expect(socket.sentFrames).toEqual([{ type: 'auth', token: 'access-1', lastSequence: null }]);
});

it('resumes from the last event after the connection drops', async () => {
  const socket = await connectClient();
  socket.emitFrame(createEvent(11));

  socket.emitClose();

  expect((await acceptSocket(500)).sentFrames).toMatchObject([{ lastSequence: 11 }]);
});

it('acknowledges a burst of events once', async () => {
  const socket = await connectClient();

  [11, 12, 13].forEach(sequence => socket.emitFrame(createEvent(sequence)));
  await jest.advanceTimersByTimeAsync(1000);

  expect(socket.sentFrames.slice(1)).toEqual([{ type: 'ack', sequence: 13 }]);
});

it('asks for a refetch when the missed events are no longer available', async () => {
  client.ensureConnected();

  (await acceptSocket()).emitFrame({ type: 'ready', sequence: 9000, resync: true });

  expect(listener.onResync).toHaveBeenCalledTimes(1);
});

it('acknowledges a frame of an unknown type without handling it', async () => {
  const socket = await connectClient();

  socket.emitFrame({ type: 'poll.created', sequence: 11 } as unknown as ServerFrame);
  await jest.advanceTimersByTimeAsync(1000);

  expect(listener.onFrame).not.toHaveBeenCalled();
  expect(socket.sentFrames.at(-1)).toEqual({ type: 'ack', sequence: 11 });
});

it('waits longer after each failed attempt', async () => {
  await connectClient();
  for (const delayMs of [500, 1000, 2000]) {
    FakeSocket.getLatest().emitClose();
    await jest.advanceTimersByTimeAsync(delayMs);
  }

  FakeSocket.getLatest().emitClose();
  await jest.advanceTimersByTimeAsync(1999);

  expect(FakeSocket.instances).toHaveLength(4);
});

it('replaces a socket that has gone silent', async () => {
  await connectClient();

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(FakeSocket.instances).toHaveLength(2);
});

it('replaces a socket at once when the app resumes from suspension', async () => {
  await connectClient();
  jest.setSystemTime(Date.now() + 2 * IDLE_TIMEOUT_MS);

  client.ensureConnected();
  await jest.advanceTimersByTimeAsync(0);

  expect(FakeSocket.instances).toHaveLength(2);
});

it('stays closed after disconnect', async () => {
  client.ensureConnected();

  client.disconnect();
  await jest.advanceTimersByTimeAsync(10 * IDLE_TIMEOUT_MS);

  expect(FakeSocket.instances).toEqual([]);
});

it('shares one refresh between the socket and four requests when the token has expired', async () => {
  const fakeApi = installFakeApi({
    'GET /status': ({ authorization }: FakeRequest) =>
      authorization === 'Bearer access-1' ? createErrorResponse(401, 'unauthorized') : 'ok',
    'POST /auth/refresh': () =>
      new Promise(resolve => setTimeout(() => resolve(createTokenResponse()), 2000)),
  });
  (await connectClient()).emitClose(4401);

  const responses = Promise.all([1, 2, 3, 4].map(() => api.get('/status', z.string())));
  const socket = await acceptSocket(3000);

  expect(await responses).toEqual(['ok', 'ok', 'ok', 'ok']);
  expect(socket.sentFrames).toMatchObject([{ token: REFRESHED_ACCESS_TOKEN }]);
  expect(fakeApi.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(getSession()).not.toBeNull();
});
