import { pressButton } from '@test/controls';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { CONVERSATION_ID, createChatMessage, createSentMessage, renderChat } from '@test/chat';
import { createId, createMember, createSession } from '@test/factories';
import { createErrorResponse, createPage, NETWORK_FAILURE, type FakeRequest } from '@test/fakeApi';
import type { Message, MessageCreate } from '@/api/generated';
import { messageKeys, storeConversation, storeMessage } from '@/conversations';
import * as textSpans from '@/conversations/textSpans';
import { showTyping } from '@/realtime/typing';

const HOUR_MS = 60 * 60 * 1000;
const OUTBOUND = { direction: 'out', author: 'agent', sendState: 'delivered' } as const;
const CONVERSATION_PATH = `/conversations/${CONVERSATION_ID}`;

const getTimeFromNow = (offsetMs: number) => new Date(Date.now() + offsetMs).toISOString();
const typeText = (text: string, label = 'Mensaje') =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const pressLong = (text: string) => fireEvent(screen.getByText(text), 'longPress');

// Toasts, typing marks and list rendering depend on timers.
beforeEach(() => jest.useFakeTimers());

describe('messages', () => {
  it.each<[string, Partial<Message>, string | RegExp]>([
    [
      'a location',
      {
        details: {
          location: { latitude: 4.6, longitude: -74, name: 'Parque de la 93', address: null },
        },
      },
      'Parque de la 93',
    ],
    [
      'a contact card',
      { details: { contactCards: [{ name: 'Marta', phones: ['+573155550177'] }] } },
      '315 555 0177',
    ],
    [
      'the ad that it came from',
      { details: { referral: { source: 'ad', headline: null, body: null, url: null } } },
      'Llegó por un anuncio',
    ],
    [
      'an order',
      { details: { orderItems: [{ productId: 'pan', quantity: 3, unitPrice: 2000 }] } },
      '3 × pan',
    ],
    ['a button reply', { kind: 'button_reply' }, 'Eligió una opción'],
    ['an unsupported type', { kind: 'unsupported' }, /solo se puede ver en WhatsApp/],
    ['an edit', { editedAt: '2027-02-18T15:01:00+00:00' }, /Editado/],
    ['a deletion', { deletedAt: '2027-02-18T15:01:00+00:00' }, 'Se eliminó este mensaje'],
    ['a reaction', { reaction: '❤️' }, '❤️'],
    ["the assistant's reply", { ...OUTBOUND, author: 'ai' }, 'Asistente'],
    ["a reply from the provider's app", OUTBOUND, 'Enviado desde WhatsApp'],
    [
      'a notice of an unknown code',
      { details: { notice: { code: 'future_code', values: {} } } },
      'Hubo una novedad en este chat',
    ],
  ])('shows %s', async (_name, overrides, expectedText) => {
    await renderChat({ messages: [createChatMessage(overrides)] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('renders only the new row when a message arrives in a chat of 10,000', async () => {
    const messages = Array.from({ length: 10_000 }, (_, index) =>
      createChatMessage({
        body: `Mensaje ${index}`,
        createdAt: getTimeFromNow(-(index + 1) * 1000),
      }),
    );
    const { queryClient, conversation } = await renderChat({ messages });
    await act(() => jest.advanceTimersByTimeAsync(500));
    const renderText = jest.spyOn(textSpans, 'splitTextSpans');

    await act(async () => {
      storeMessage(queryClient, createChatMessage({ body: 'Nuevo', createdAt: getTimeFromNow(0) }));
      storeConversation(queryClient, { ...conversation, lastMessageAt: getTimeFromNow(0) });
    });
    await screen.findByText('Nuevo');

    expect(renderText.mock.calls.map(([text]) => text)).toEqual(['Nuevo']);
  });

  it('shows a queued message in a chat that was never loaded and is offline', async () => {
    const { native, queryClient, conversation } = await renderChat();
    act(() => native.device.setOnline(false));
    typeText('Ya sale');
    await pressButton('Enviar');

    act(
      () => void queryClient.resetQueries({ queryKey: messageKeys.getHistoryKey(conversation.id) }),
    );

    await waitFor(() =>
      expect(screen.queryByText(conversation.lastMessage?.snippet ?? '')).toBeNull(),
    );
    expect(screen.getByText('Ya sale')).toBeOnTheScreen();
  });

  it('marks the chat as read', async () => {
    const { api } = await renderChat({ conversation: { unread: 1 } });

    await waitFor(() => expect(api.getRequests(`POST ${CONVERSATION_PATH}/read`)).toHaveLength(1));
  });

  it('says that a chat which the member can no longer see is unavailable', async () => {
    const { api, queryClient } = await renderChat();
    api.setHandler(`GET ${CONVERSATION_PATH}`, createErrorResponse(404, 'not_found'));

    await act(() => queryClient.invalidateQueries());

    expect(await screen.findByText('Este chat ya no está disponible')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('explains a refusal under its bubble, with no toast over it', async () => {
    await renderChat({ handlers: { 'POST /messages': createErrorResponse(403, 'forbidden') } });
    typeText('Son $45.000');

    await pressButton('Enviar');

    expect(await screen.findByText(/No tienes permiso/)).toBeOnTheScreen();
    expect(screen.queryByText('Un mensaje no se pudo enviar.')).toBeNull();
  });

  it('shows one bubble when the socket delivers a message whose response was lost', async () => {
    const { api, queryClient } = await renderChat({
      handlers: { 'POST /messages': NETWORK_FAILURE },
    });
    typeText('Son $45.000');
    await pressButton('Enviar');

    const [committed] = api
      .getRequests('POST /messages')
      .map(request => createSentMessage(request));
    await act(async () => committed && storeMessage(queryClient, committed));

    expect(await screen.findByLabelText('Enviado')).toBeOnTheScreen();
    expect(screen.getAllByText('Son $45.000')).toHaveLength(1);
  });

  it('retries a failed message', async () => {
    const message = createChatMessage({
      ...OUTBOUND,
      sendState: 'failed',
      failureReason: 'provider_unavailable',
    });
    const { api } = await renderChat({ messages: [message] });

    await pressButton('Reintentar');

    expect(api.getRequests(`POST /messages/${message.id}/retry`)).toHaveLength(1);
  });

  it('offers no retry for a failed message that was deleted', async () => {
    const deletedAt = '2027-02-18T15:01:00+00:00';
    await renderChat({
      messages: [createChatMessage({ ...OUTBOUND, sendState: 'failed', deletedAt })],
    });

    await screen.findByText('Se eliminó este mensaje');
    expect(screen.queryByRole('button', { name: 'Reintentar' })).toBeNull();
  });

  it('sends a quote with the reply', async () => {
    const question = createChatMessage({ body: '¿Hay envío?' });
    const { api } = await renderChat({ messages: [question] });
    pressLong('¿Hay envío?');
    await pressButton('Responder');
    typeText('Sí');

    await pressButton('Enviar');

    expect(api.getRequests('POST /messages')).toMatchObject([{ body: { replyToId: question.id } }]);
  });

  it("refuses a text over the channel's limit before sending", async () => {
    await renderChat();

    typeText('a'.repeat(4100));

    expect(await screen.findByText(/te sobran 4 caracteres/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enviar' })).toBeDisabled();
  });

  it('inserts a quick reply with its placeholders filled', async () => {
    const reply = { id: createId(), shortcut: 'hola', body: 'Hola {{name}}, somos {{business}}' };
    await renderChat({ handlers: { 'GET /quick-replies': createPage([reply]) } });
    typeText('/ho');

    await userEvent.press(await screen.findByText('/hola'));

    expect(screen.getByLabelText('Mensaje')).toHaveDisplayValue('Hola Laura, somos La Espiga');
  });
});

describe('notes', () => {
  async function writeNote(text: string) {
    await pressButton('Adjuntar y más');
    await pressButton(/Nota interna/);
    typeText(text, 'Nota para tu equipo');
  }

  it('reopens a draft note as a note after a restart', async () => {
    const session = createSession();
    const { native, view } = await renderChat({ session });
    await writeNote('Debe plata');
    view.unmount();

    const { api } = await renderChat({ session, native });
    await pressButton('Guardar nota');

    const bodies = api.getRequests('POST /messages').map(({ body }) => body as MessageCreate);
    expect(bodies).toMatchObject([{ body: 'Debe plata', isNote: true }]);
  });

  it("does not carry a note's text into a message", async () => {
    await renderChat();
    await writeNote('Debe plata');

    await pressButton('Salir de la nota interna');
    await pressButton('Descartar');

    expect(screen.getByLabelText('Mensaje')).toHaveDisplayValue('');
  });

  it('does not offer to quote a note', async () => {
    await renderChat({
      messages: [
        createChatMessage({ ...OUTBOUND, kind: 'note', sendState: null, body: 'Debe plata' }),
      ],
    });

    pressLong('Debe plata');

    expect(screen.getByRole('button', { name: 'Copiar' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Responder' })).toBeNull();
  });
});

describe('reply window', () => {
  it('shows the time left', async () => {
    await renderChat({ conversation: { windowEndsAt: getTimeFromNow(2.5 * HOUR_MS) } });

    expect(screen.getByText('Tienes 2 h para responder')).toBeOnTheScreen();
  });

  it('offers templates instead of the text field a minute after it closes', async () => {
    await renderChat({ conversation: { windowEndsAt: getTimeFromNow(-60_000) } });

    expect(await screen.findByRole('button', { name: 'Elegir plantilla' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Mensaje')).toBeNull();
  });

  it('shows a queued text that reached the server too late as failed, with the reason', async () => {
    const failSend = (request: FakeRequest) =>
      createSentMessage(request, { sendState: 'failed', failureReason: 'window_closed' });
    const { native } = await renderChat({ handlers: { 'POST /messages': failSend } });
    act(() => native.device.setOnline(false));
    typeText('¿Sigues interesada?');
    await pressButton('Enviar');

    act(() => native.device.setOnline(true));

    expect(await screen.findByText(/Se cerró el plazo para responderle/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Enviado')).toBeNull();
  });
});

describe('teamwork', () => {
  it('assigns the chat to a teammate', async () => {
    const teammate = createMember();
    const { api } = await renderChat({ handlers: { 'GET /members': createPage([teammate]) } });
    await pressButton(/Responsable/);

    await userEvent.press(await screen.findByRole('radio', { name: /Andrés Rojas/ }));

    expect(api.getRequests(`PATCH ${CONVERSATION_PATH}`)).toMatchObject([
      { body: { assigneeId: teammate.id } },
    ]);
  });

  it('shows that a teammate is typing', async () => {
    const teammate = createMember();
    await renderChat({ handlers: { 'GET /members': createPage([teammate]) } });

    act(() => showTyping(CONVERSATION_ID, teammate.id));

    expect(await screen.findByText('Andrés está escribiendo…')).toBeOnTheScreen();
  });

  it('turns the AI on', async () => {
    const { api } = await renderChat();

    await userEvent.press(screen.getByRole('switch'));

    expect(api.getRequests(`PATCH ${CONVERSATION_PATH}`)).toMatchObject([
      { body: { aiEnabled: true } },
    ]);
  });
});
