import { pressButton } from '@test/controls';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createId } from '@test/factories';
import { createErrorResponse, createPage } from '@test/fakeApi';
import { renderRoute } from '@test/render';
import { assistantRoutes } from './routes';

const FAQ_INPUT = { question: '¿Hacen domicilios?', answer: 'Sí, en toda Bogotá.' };
const FAQ = { id: createId(), ...FAQ_INPUT };

async function submitFaq() {
  fireEvent.changeText(screen.getByLabelText('Pregunta'), FAQ.question);
  fireEvent.changeText(screen.getByLabelText('Respuesta'), FAQ.answer);
  await pressButton('Guardar');
}

it('creates a FAQ', async () => {
  const { api } = renderRoute(assistantRoutes, 'FaqForm', {
    handlers: { 'POST /assistant/faqs': FAQ },
  });

  await submitFaq();

  await waitFor(() =>
    expect(api.getRequests('POST /assistant/faqs')).toMatchObject([{ body: FAQ_INPUT }]),
  );
});

it('shows an edited FAQ in the list after saving', async () => {
  const savedFaq = { ...FAQ, answer: 'Solo en Chapinero.' };
  const { api } = renderRoute(assistantRoutes, 'Faqs', {
    handlers: {
      'GET /assistant/faqs': createPage([FAQ]),
      [`PATCH /assistant/faqs/${FAQ.id}`]: savedFaq,
    },
  });
  await screen.findByText(FAQ.question);
  api.setHandler('GET /assistant/faqs', createPage([savedFaq]));

  await pressButton(/Hacen domicilios/);
  fireEvent.changeText(screen.getByLabelText('Respuesta'), savedFaq.answer);
  await pressButton('Guardar');

  expect(await screen.findByText(savedFaq.answer)).toBeOnTheScreen();
});

it('keeps the input when saving fails', async () => {
  renderRoute(assistantRoutes, 'FaqForm', {
    handlers: { 'POST /assistant/faqs': createErrorResponse(409, 'limit_reached') },
  });

  await submitFaq();
  await screen.findByText(/Llegaste al máximo/);

  expect(screen.getByLabelText('Respuesta')).toHaveDisplayValue(FAQ.answer);
});
