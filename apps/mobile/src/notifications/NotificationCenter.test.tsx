import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { Conversation, Message } from '@/api/generated';
import type { AreaRoutes } from '@/navigation';
import { RealtimeConnection } from '@/realtime';
import { updatePreferences } from '@/state';
import { createConversation, createId, createMessage, createSession } from '@test/factories';
import { createPage } from '@test/fakeApi';
import { FakeSocket, installFakeSocket } from '@test/fakeSocket';
import { renderWithProviders } from '@test/render';
import { NotificationCenter } from './NotificationCenter';

const session = createSession('agent');
const memberId = session.member.id;
const EmptyScreen = () => null;
const area: AreaRoutes = {
  screens: { Chat: { component: EmptyScreen }, Email: { component: EmptyScreen } },
};
const message = createMessage({ body: '¿Tienen talla M?' });
const conversation = createConversation({ unread: 1 }, message);
const payload = { conversationId: conversation.id, messageId: message.id };

async function renderCenter(handlers = {}) {
  const environment = renderWithProviders(
    <>
      <RealtimeConnection />
      <NotificationCenter />
    </>,
    {
      session,
      areas: [area],
      handlers: {
        'GET /conversations': createPage([]),
        'GET /channels': createPage([]),
        ...handlers,
      },
    },
  );
  await waitFor(() => expect(environment.queryClient.isFetching()).toBe(0));
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { ...environment, showSpy: jest.spyOn(environment.native.push, 'show') };
}

function emitMessage(changes: Partial<Conversation> = {}, messageChanges: Partial<Message> = {}) {
  FakeSocket.getLatest().emitFrame({
    type: 'message.new',
    sequence: 1,
    message: { ...message, ...messageChanges },
    conversation: { ...conversation, ...changes },
  });
}

function emitUpdate(changes: Partial<Conversation>) {
  const updated = { ...conversation, ...changes };
  FakeSocket.getLatest().emitFrame({
    type: 'conversation.updated',
    sequence: 2,
    conversation: updated,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  installFakeSocket();
  updatePreferences({ notificationsEnabled: true });
  AppState.currentState = 'active';
});

it("notifies without WhatsApp's markers", async () => {
  const { native } = await renderCenter();

  emitMessage({}, { body: 'Para *hoy*' });

  expect(native.device.notifications).toMatchObject([{ body: 'Para hoy' }]);
});

it.each([
  ['nobody', null],
  ['the member', memberId],
])('notifies of a message in a chat assigned to %s', async (_name, assigneeId) => {
  const { native } = await renderCenter();

  emitMessage({ assigneeId });

  expect(native.device.notifications).toEqual([
    { title: 'Laura Gómez', body: '¿Tienen talla M?', payload },
  ]);
});

it("does not notify of a message in a teammate's chat", async () => {
  const { showSpy } = await renderCenter();

  emitMessage({ assigneeId: createId() });

  expect(showSpy).not.toHaveBeenCalled();
});

it('does not notify of a replayed message that was already read', async () => {
  const { showSpy } = await renderCenter();

  emitMessage({ unread: 0 }, { read: true });

  expect(showSpy).not.toHaveBeenCalled();
});

it('does not notify when notifications are turned off', async () => {
  updatePreferences({ notificationsEnabled: false });
  const { showSpy } = await renderCenter();

  emitMessage();

  expect(showSpy).not.toHaveBeenCalled();
});

it.each([
  ['active', 0],
  ['background', 1],
] as const)('with the chat open and the app %s, shows %i', async (appState, expectedCount) => {
  const { navigation, showSpy } = await renderCenter();
  act(() => navigation.navigate('Chat', { conversationId: conversation.id }));
  AppState.currentState = appState;

  emitMessage();

  expect(showSpy).toHaveBeenCalledTimes(expectedCount);
});

it('notifies the member who is assigned a chat', async () => {
  const { native } = await renderCenter();

  emitUpdate({ assigneeId: memberId });

  expect(native.device.notifications).toMatchObject([{ body: 'Te asignaron este chat.' }]);
});

it('notifies once of a handoff', async () => {
  const { queryClient, showSpy } = await renderCenter();
  queryClient.setQueryData(['conversations', 'detail', conversation.id], {
    ...conversation,
    aiEnabled: true,
  });
  const notice = { code: 'handoff_keyword', values: {} };

  emitUpdate({ assigneeId: memberId });
  emitMessage({ assigneeId: memberId }, { direction: 'out', kind: 'notice', details: { notice } });

  expect(showSpy.mock.calls).toMatchObject([[{ body: 'La IA te pasó este chat.' }]]);
});

it('removes the notification when the chat is read on another phone', async () => {
  const { native } = await renderCenter();
  emitMessage({ assigneeId: memberId });

  emitUpdate({ assigneeId: memberId, unread: 0 });

  expect(native.device.notifications).toEqual([]);
});

it.each([
  ['whatsapp', 'Chat'],
  ['email', 'Email'],
])('opens a tapped %s notification in %s', async (channelKind, routeName) => {
  const { native, navigation } = await renderCenter({
    [`GET /conversations/${conversation.id}`]: { ...conversation, channelKind },
  });

  await act(async () => native.device.openNotification(payload));

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: routeName,
      params: { conversationId: conversation.id },
    }),
  );
});
