import notifee, { EventType } from '@notifee/react-native';
import { requestNotifications } from '@test/mocks/permissions';
import { mockAndroid } from '@test/mocks/platform';

import { createFakeNativeModules } from '../../../../../dev/testing/native';
import { createForegroundService, createPushService } from './push';

jest.mock('react-native-permissions', () => jest.requireActual<object>('@test/mocks/permissions'));
jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);

const payload = { conversationId: 'conversation-1', messageId: 'message-1' };
const initialNotification = { notification: { data: payload }, pressAction: { id: 'default' } };

const createService = () => createPushService(createFakeNativeModules().storage);
const flushPromises = () => new Promise<void>(resolve => setImmediate(resolve));

async function pressInBackground(data?: typeof payload) {
  const handler = jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0];
  await handler?.({ type: EventType.PRESS, detail: { notification: { data } } });
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  jest.mocked(notifee.displayNotification).mockClear();
});

it('delivers a tap that precedes the first listener', async () => {
  const push = createService();
  const listener = jest.fn();
  await pressInBackground(payload);

  push.onOpen(listener);

  expect(listener).toHaveBeenCalledWith(payload);
});

it('delivers the notification that launched the app', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(initialNotification);
  const listener = jest.fn();

  createService().onOpen(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledWith(payload);
});

it('delivers once a tap that is reported twice', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(initialNotification);
  const listener = jest.fn();
  createService().onOpen(listener);

  await pressInBackground(payload);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers a tap on a later notification about the same message', async () => {
  const push = createService();
  const listener = jest.fn();
  push.onOpen(listener);
  await pressInBackground(payload);

  await push.show({ title: 'Ana', body: 'Te asignaron este chat.', payload });
  await pressInBackground(payload);

  expect(listener).toHaveBeenCalledTimes(2);
});

it('ignores a tap on a notification without a conversation', async () => {
  const listener = jest.fn();
  createService().onOpen(listener);

  await pressInBackground();

  expect(listener).not.toHaveBeenCalled();
});

it('emits the same token on each registration', async () => {
  requestNotifications.mockResolvedValue({ status: 'granted' });
  const push = createService();
  const tokens: string[] = [];
  push.onToken(token => tokens.push(token));

  await push.register();
  await push.register();

  expect(tokens).toEqual([expect.any(String), tokens[0]]);
});

it('emits no token when notifications are blocked', async () => {
  requestNotifications.mockResolvedValue({ status: 'blocked' });
  const push = createService();
  const listener = jest.fn();
  push.onToken(listener);

  expect(await push.register()).toBe('blocked');
  expect(listener).not.toHaveBeenCalled();
});

it("shows a customer's markup as text on Android", async () => {
  mockAndroid(35);

  await createService().show({ title: 'Ana', body: 'talla <b>M', payload });

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ body: 'talla &lt;b&gt;M', data: payload }),
  );
});

it('starts the foreground service on Android', async () => {
  mockAndroid(35);

  await createForegroundService().start({ title: 'Alaorden', body: 'Conectado' });

  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0].android).toMatchObject({
    asForegroundService: true,
  });
});

it('has no foreground service on iOS', () => {
  expect(createForegroundService().availability).toBe('unavailable');
});
