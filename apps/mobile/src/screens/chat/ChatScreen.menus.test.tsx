import { pressButton } from '@test/controls';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CONVERSATION_ID, createChatMessage, renderChat } from '@test/chat';
import type { FakeRequest } from '@test/fakeApi';
import type { Conversation } from '@/api/generated';

const UPDATE_ROUTE = `PATCH /conversations/${CONVERSATION_ID}`;

// A toast's undo button disappears after a time.
beforeEach(() => jest.useFakeTimers());

describe('message menu', () => {
  const messages = [createChatMessage({ body: 'Calle 93 # 11-27' })];

  it('copies the text', async () => {
    const { native } = await renderChat({ messages });
    fireEvent(screen.getByText('Calle 93 # 11-27'), 'longPress');

    await pressButton('Copiar');

    expect(native.device.clipboardText).toBe('Calle 93 # 11-27');
  });

  it('opens from a tap', async () => {
    await renderChat({ messages });

    fireEvent.press(screen.getByText('Calle 93 # 11-27'));

    expect(screen.getByRole('button', { name: 'Copiar' })).toBeOnTheScreen();
  });

  it("shows the message without WhatsApp's markers", async () => {
    await renderChat({ messages: [createChatMessage({ body: 'Para *hoy*' })] });

    fireEvent.press(screen.getByText('hoy'));

    expect(screen.getAllByText('Para hoy')).toHaveLength(2);
  });

  it("quotes the message without WhatsApp's markers", async () => {
    await renderChat({ messages: [createChatMessage({ body: 'Para *hoy*' })] });
    fireEvent.press(screen.getByText('hoy'));

    await pressButton('Responder');

    expect(screen.getAllByText('Para hoy')).toHaveLength(2);
  });

  it('opens from a screen reader action on the time', async () => {
    await renderChat({ messages });

    fireEvent(screen.getByText(/\d:\d\d/), 'accessibilityAction');

    expect(screen.getByRole('button', { name: 'Copiar' })).toBeOnTheScreen();
  });
});

describe('status menu', () => {
  async function openMenu(status: Conversation['status']) {
    const { api, conversation } = await renderChat({ conversation: { status } });
    api.setHandler(UPDATE_ROUTE, ({ body }: FakeRequest) => ({
      ...conversation,
      ...(body as Partial<Conversation>),
    }));
    await pressButton('Más opciones');
    return { getUpdates: () => api.getRequests(UPDATE_ROUTE).map(request => request.body) };
  }

  it.each([
    ['open', 'pending', 'Dejar pendiente'],
    ['open', 'closed', 'Cerrar chat'],
    ['closed', 'open', 'Reabrir chat'],
  ] as const)('changes the status from %s to %s', async (initialStatus, status, label) => {
    const { getUpdates } = await openMenu(initialStatus);

    await pressButton(label);

    await waitFor(() => expect(getUpdates()).toEqual([{ status }]));
  });

  it('omits the current status', async () => {
    await openMenu('pending');

    expect(screen.getByText('Cerrar chat')).toBeOnTheScreen();
    expect(screen.queryByText('Dejar pendiente')).toBeNull();
  });

  it('restores the previous status on undo', async () => {
    const { getUpdates } = await openMenu('pending');
    await pressButton('Cerrar chat');

    await pressButton('Deshacer');

    await waitFor(() =>
      expect(getUpdates()).toEqual([{ status: 'closed' }, { status: 'pending' }]),
    );
  });
});
