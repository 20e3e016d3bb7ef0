import { pressButton } from '@test/controls';
import { fireEvent, screen } from '@testing-library/react-native';
import { createId } from '@test/factories';
import { createErrorResponse, type FakeHandler } from '@test/fakeApi';
import { renderRoute } from '@test/render';
import { chatRoutes } from './routes';

const REPLY = { id: createId(), shortcut: 'pagos', body: 'Recibimos Nequi' };

async function submitReply(shortcut: string, response: FakeHandler = REPLY) {
  const { api } = renderRoute(chatRoutes, 'QuickReplyForm', {
    handlers: { 'POST /quick-replies': response },
  });
  fireEvent.changeText(screen.getByLabelText('Atajo'), shortcut);
  fireEvent.changeText(screen.getByLabelText('Mensaje'), REPLY.body);
  await pressButton('Guardar');
  return api;
}

it('creates a reply', async () => {
  const api = await submitReply('pagos');

  expect(api.getRequests('POST /quick-replies')).toMatchObject([
    { body: { shortcut: 'pagos', body: REPLY.body } },
  ]);
});

it('refuses a shortcut with a space', async () => {
  await submitReply('medios de pago');

  expect(await screen.findByText(/Usa una sola palabra/)).toBeOnTheScreen();
});

it('shows under its field that a shortcut is taken', async () => {
  await submitReply(
    'pagos',
    createErrorResponse(422, 'validation_failed', { shortcut: 'shortcut_taken' }),
  );

  expect(await screen.findByText('Ya tienes una respuesta con este atajo.')).toBeOnTheScreen();
});

it('asks before leaving with unsaved input', async () => {
  renderRoute(chatRoutes, 'QuickReplyForm');
  fireEvent.changeText(screen.getByLabelText('Mensaje'), 'Hola');

  await pressButton('Volver');

  expect(screen.getByText('¿Salir sin guardar?')).toBeOnTheScreen();
});

it('deletes a reply after a confirmation', async () => {
  const route = `DELETE /quick-replies/${REPLY.id}`;
  const { api } = renderRoute(chatRoutes, 'QuickReplyForm', {
    params: { quickReply: REPLY },
    handlers: { [route]: null },
  });

  await pressButton('Eliminar respuesta');
  await pressButton('Eliminar');

  expect(api.getRequests(route)).toHaveLength(1);
});
