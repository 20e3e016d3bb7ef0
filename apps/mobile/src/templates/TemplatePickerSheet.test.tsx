import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Template } from '@/api/generated';
import { createConversation, createId, createMessage, createSession } from '@test/factories';
import { createErrorResponse, createPage, NETWORK_FAILURE, type FakeHandler } from '@test/fakeApi';
import { renderWithProviders } from '@test/render';
import { TemplatePickerSheet } from './TemplatePickerSheet';

const greeting: Template = {
  id: createId(),
  name: 'saludo',
  language: 'es_CO',
  category: 'utility',
  status: 'approved',
  rejectionReason: null,
  canSend: true,
  headerText: null,
  headerMediaKind: null,
  headerAttachmentId: null,
  body: 'Hola {{name}}, ya abrimos.',
  footer: null,
  buttonLabels: [],
  variables: ['name'],
  examples: {},
};
const SEND_ROUTE = `POST /templates/${greeting.id}/messages`;

function renderPicker(
  overrides: Partial<Template> = {},
  sendHandler: FakeHandler = createMessage(),
) {
  const onClose = jest.fn();
  const conversation = createConversation({ contactName: 'Laura Gómez' });
  const { api } = renderWithProviders(
    <TemplatePickerSheet isOpen onClose={onClose} conversation={conversation} />,
    {
      session: createSession('agent'),
      handlers: {
        'GET /templates': createPage([{ ...greeting, ...overrides }]),
        'GET /channels': createPage([]),
        [SEND_ROUTE]: sendHandler,
      },
    },
  );
  return { onClose, listSentBodies: () => api.getRequests(SEND_ROUTE).map(({ body }) => body) };
}

function pressSend() {
  fireEvent.press(screen.getByRole('button', { name: 'Enviar plantilla' }));
}

async function sendGreeting() {
  fireEvent.press(await screen.findByText('Saludo'));
  pressSend();
}

it("fills in the customer's first name and closes after sending", async () => {
  const { onClose, listSentBodies } = renderPicker();
  await sendGreeting();

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(listSentBodies()).toMatchObject([{ values: { name: 'Laura' } }]);
});

it('does not offer a template that is in review', async () => {
  renderPicker({ status: 'pending', canSend: false });

  expect(await screen.findByText('No hay plantillas aprobadas')).toBeVisible();
});

it.each<[string, Partial<Template>]>([
  ['a value', { body: 'Tu pedido {{1}} salió.', variables: ['1'] }],
  ['the header file', { headerMediaKind: 'image' }],
])('does not send without %s', async (_, overrides) => {
  const { listSentBodies } = renderPicker(overrides);
  await sendGreeting();

  expect(await screen.findByText('Este dato es obligatorio.')).toBeVisible();
  expect(listSentBodies()).toEqual([]);
});

it('repeats the client ID when sending again after a lost response', async () => {
  const { listSentBodies } = renderPicker({}, NETWORK_FAILURE);
  await sendGreeting();
  await screen.findByText(/No pudimos conectarnos/);
  pressSend();

  await waitFor(() => expect(listSentBodies()).toHaveLength(2));
  expect(listSentBodies()[1]).toEqual(listSentBodies()[0]);
});

it('says when the template is no longer approved', async () => {
  renderPicker(
    {},
    createErrorResponse(422, 'validation_failed', { templateId: 'template_not_approved' }),
  );
  await sendGreeting();

  expect(await screen.findByText(/ya no está aprobada/)).toBeVisible();
});
