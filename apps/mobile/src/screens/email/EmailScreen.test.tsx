import { createEmail, createEmailChannel, createEmailContent } from '@test/emailFactories';
import { createConversation, createId } from '@test/factories';
import { createErrorResponse, createPage, type FakeHandler } from '@test/fakeApi';
import { renderRoute } from '@test/render';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Message } from '@/api/generated';

import { emailRoutes } from './routes';

const conversationId = createId();
const earlier = createEmail({ conversationId, body: 'Necesitamos 80 refrigerios' });
const latest = createEmail({ conversationId, body: 'Nos quedamos con la opción 2' });

interface ScreenOptions {
  last?: Message;
  content?: FakeHandler;
  messageId?: string;
}

function renderScreen({
  last = latest,
  content = createEmailContent(),
  messageId,
}: ScreenOptions = {}) {
  return renderRoute(emailRoutes, 'Email', {
    params: { conversationId, messageId },
    handlers: {
      [`GET /conversations/${conversationId}`]: createConversation(
        { channelKind: 'email', subject: 'Cotización' },
        last,
      ),
      'GET /messages': { ...createPage([last, earlier]), newerCursor: null },
      'GET /channels': createPage([createEmailChannel()]),
      'GET /members': createPage([]),
      [`GET /emails/${earlier.id}/content`]: createEmailContent(),
      [`GET /emails/${last.id}/content`]: content,
    },
  });
}

describe('EmailScreen', () => {
  it('expands an earlier email when it is pressed', async () => {
    renderScreen();

    fireEvent.press(await screen.findByTestId('collapsed-email'));

    await waitFor(() => expect(screen.getAllByTestId('expanded-email')).toHaveLength(2));
  });

  it('expands the email that a notification points to', async () => {
    renderScreen({ messageId: earlier.id });

    await waitFor(() => expect(screen.getAllByTestId('expanded-email')).toHaveLength(2));
  });

  it('folds the quoted history until it is requested', async () => {
    renderScreen({ content: createEmailContent({ quotedText: '> Dos opciones' }) });
    const toggle = await screen.findByRole('button', { name: 'Mostrar texto citado' });
    expect(screen.queryByText('> Dos opciones')).toBeNull();

    fireEvent.press(toggle);

    expect(screen.getByText('> Dos opciones')).toBeTruthy();
  });

  it('requests remote images only after the user asks', async () => {
    const { api } = renderScreen({
      content: createEmailContent({ html: '<img>', hasRemoteImages: true }),
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Mostrar' }));

    await waitFor(() =>
      expect(
        api.getRequests(`GET /emails/${latest.id}/content`).map(({ params }) => params),
      ).toEqual([{ remoteImages: false }, { remoteImages: true }]),
    );
  });

  it('keeps the text when the HTML fails to load', async () => {
    renderScreen({ content: createErrorResponse(500, 'internal_error') });

    await screen.findByText(/No pudimos cargar el formato/);

    expect(screen.getByText(latest.body)).toBeTruthy();
  });

  it('says that a thread which the member can no longer see is unavailable', async () => {
    const { api, queryClient } = renderScreen();
    await screen.findByTestId('expanded-email');
    api.setHandler(`GET /conversations/${conversationId}`, createErrorResponse(404, 'not_found'));

    await act(() => queryClient.invalidateQueries());

    expect(await screen.findByText('Este chat ya no está disponible')).toBeOnTheScreen();
  });

  it('offers to retry an email that bounced', async () => {
    renderScreen({
      last: { ...latest, direction: 'out', sendState: 'failed', failureReason: 'bounced' },
    });

    expect(await screen.findByRole('button', { name: 'Reintentar' })).toBeTruthy();
  });
});
