import { createEmail, createEmailAttachment, createEmailChannel } from '@test/emailFactories';
import { createChannel, createId } from '@test/factories';
import { createPage } from '@test/fakeApi';
import { renderRoute } from '@test/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ComposeSource } from '@/email';
import { getOutboxItems, useOutboxStore } from '@/outbox/store';

import { emailRoutes } from './routes';

function renderScreen(params?: ComposeSource, channel = createEmailChannel()) {
  return renderRoute(emailRoutes, 'EmailCompose', {
    params,
    handlers: {
      'GET /channels': createPage([channel]),
      'GET /contacts': createPage([]),
      'GET /quick-replies': createPage([
        { id: createId(), shortcut: 'hola', body: '¡Hola, {{name}}!' },
      ]),
    },
  });
}

function pressSend() {
  fireEvent.press(screen.getByRole('button', { name: 'Enviar' }));
}

beforeEach(() => useOutboxStore.setState({ items: [] }));

describe('EmailComposeScreen', () => {
  it("queues a reply in its parent's conversation", async () => {
    const parent = createEmail();
    renderScreen({ mode: 'reply', parent });

    fireEvent.changeText(await screen.findByLabelText('Mensaje'), 'Confirmado');
    pressSend();

    await waitFor(() =>
      expect(getOutboxItems()).toMatchObject([
        {
          conversationId: parent.conversationId,
          body: 'Confirmado',
          email: { mode: 'reply', to: ['paola@example.com'], subject: 'Re: Cotización' },
        },
      ]),
    );
  });

  it('forwards only the attachments that were not removed', async () => {
    const [order, taxRecord] = [
      createEmailAttachment('Orden.pdf'),
      createEmailAttachment('RUT.pdf'),
    ];
    renderScreen({ mode: 'forward', parent: createEmail({ attachments: [order, taxRecord] }) });

    fireEvent.changeText(await screen.findByLabelText('Para'), 'luis@example.com,');
    fireEvent.press(screen.getByRole('button', { name: 'Quitar RUT.pdf' }));
    pressSend();

    await waitFor(() =>
      expect(getOutboxItems()[0]?.email?.forwardedAttachmentIds).toEqual([order.id]),
    );
  });

  it("inserts a quick reply with the sender's name", async () => {
    renderScreen({ mode: 'reply', parent: createEmail() });

    fireEvent.press(await screen.findByRole('button', { name: 'Respuestas rápidas' }));
    fireEvent.press(await screen.findByText('/hola'));

    expect(await screen.findByDisplayValue('¡Hola, Paola!')).toBeTruthy();
  });

  it('refuses files that together exceed 25 MB', async () => {
    const attachments = ['A.pdf', 'B.pdf'].map(name => ({
      ...createEmailAttachment(name),
      sizeBytes: 14_000_000,
    }));
    renderScreen({ mode: 'forward', parent: createEmail({ attachments }) });

    fireEvent.changeText(await screen.findByLabelText('Para'), 'luis@example.com,');
    pressSend();

    expect(await screen.findByText(/más de 25 MB en total/)).toBeTruthy();
  });

  it('names an invalid recipient and queues nothing', async () => {
    renderScreen({ mode: 'new', address: 'ana@example.com, luis@' });

    fireEvent.changeText(await screen.findByLabelText('Mensaje'), 'Hola');
    pressSend();

    expect(await screen.findByText('Revisa «luis@»: no es un correo válido.')).toBeTruthy();
    expect(getOutboxItems()).toEqual([]);
  });

  it('offers to connect the channel when it is disconnected', async () => {
    renderScreen(
      undefined,
      createChannel({ kind: 'email', status: 'disconnected', displayName: null }),
    );

    expect(await screen.findByRole('button', { name: 'Conectar correo' })).toBeTruthy();
  });
});
