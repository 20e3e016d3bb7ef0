import { FakeSocket, installFakeSocket } from '@test/fakeSocket';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Channel, Conversation } from '@/api/generated';
import { createAssistantConfig } from '@test/assistantFactories';
import { createChannel, createConversation, createMessage, createSession } from '@test/factories';
import { createErrorResponse, createPage, type FakeHandler } from '@test/fakeApi';
import { renderWithProviders } from '@test/render';
import { RealtimeConnection } from '@/realtime';
import { InboxScreen } from './InboxScreen';

const HOUR_MS = 60 * 60 * 1000;

interface InboxData {
  conversations?: Conversation[];
  channels?: Channel[];
  role?: 'owner' | 'agent';
  handlers?: Record<string, FakeHandler>;
}

function renderInbox({
  conversations = [],
  channels = [createChannel()],
  role,
  handlers,
}: InboxData) {
  const session = createSession(role);
  return renderWithProviders(
    <>
      <RealtimeConnection />
      <InboxScreen />
    </>,
    {
      session,
      handlers: {
        'GET /conversations': createPage(conversations),
        'GET /conversations/counts': { all: 5, mine: 3, unassigned: 2, ai: 0, unread: 1 },
        'GET /channels': createPage(channels),
        'GET /members': createPage([session.member]),
        'GET /assistant': createAssistantConfig({ enabled: false }),
        ...handlers,
      },
    },
  );
}

async function chooseMenuAction(label: string) {
  fireEvent.press(await screen.findByLabelText('Opciones del chat'));
  fireEvent.press(await screen.findByText(label));
}

beforeEach(() => {
  jest.useFakeTimers();
  installFakeSocket();
});

it('tells an agent without channels to ask an owner', async () => {
  renderInbox({ channels: [], role: 'agent' });

  expect(await screen.findByText(/Pídele a un administrador/)).toBeVisible();
  expect(screen.queryByText('Conectar un canal')).toBeNull();
});

it('shows a banner for a channel in error', async () => {
  renderInbox({ channels: [createChannel({ kind: 'facebook', status: 'error' })] });

  expect(await screen.findByText('Facebook se desconectó')).toBeVisible();
});

it('requests the conversations of the chosen filter', async () => {
  const { api } = renderInbox({});

  fireEvent.press(await screen.findByText('Míos'));

  await screen.findByText('Sin resultados');
  expect(api.getRequests('GET /conversations').at(-1)?.params).toEqual({
    status: 'open',
    assignee: 'mine',
  });
});

it('shows a new message without requesting the list again', async () => {
  const { api } = renderInbox({});
  await screen.findByText('Estás al día');
  const message = createMessage({ body: '¿Abren hoy?' });
  const conversation = createConversation({}, message);

  FakeSocket.getLatest().emitFrame({ type: 'message.new', sequence: 1, message, conversation });
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.getByText('¿Abren hoy?')).toBeVisible();
  expect(api.getRequests('GET /conversations')).toHaveLength(1);
});

it('titles a contact without a name by their number', async () => {
  renderInbox({ conversations: [createConversation({ contactName: '' })] });

  expect(await screen.findByText('310 555 0142')).toBeVisible();
});

it.each([
  [2.5, 'Quedan 2 h'],
  [1.5, 'Queda 1 h'],
])('warns when the reply window ends in %d hours', async (hours, expectedText) => {
  const windowEndsAt = new Date(Date.now() + hours * HOUR_MS).toISOString();
  renderInbox({ conversations: [createConversation({ windowEndsAt })] });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it.each([20, -1])('shows no warning for a reply window that ends in %d hours', async hours => {
  const windowEndsAt = new Date(Date.now() + hours * HOUR_MS).toISOString();
  renderInbox({ conversations: [createConversation({ windowEndsAt })] });

  await screen.findByText('Laura Gómez');

  expect(screen.queryByText(/^Queda/)).toBeNull();
});

it('removes a closed chat before the server answers', async () => {
  const conversation = createConversation();
  const handlers = { [`PATCH /conversations/${conversation.id}`]: () => new Promise(() => {}) };
  renderInbox({ conversations: [conversation], handlers });

  await chooseMenuAction('Cerrar chat');

  expect(await screen.findByText('Estás al día')).toBeVisible();
});

it('restores the chat and explains when closing it fails', async () => {
  const conversation = createConversation();
  const handlers = {
    [`PATCH /conversations/${conversation.id}`]: createErrorResponse(403, 'forbidden'),
  };
  renderInbox({ conversations: [conversation], handlers });

  await chooseMenuAction('Cerrar chat');

  expect(await screen.findByText('No tienes permiso para hacer esto.')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Opciones del chat')).toBeVisible();
});

it("counts an owner's finished first steps", async () => {
  renderInbox({ channels: [] });

  expect(await screen.findByText(/^1 de /)).toBeVisible();
});
