import { fireEvent, screen } from '@testing-library/react-native';
import type { SuggestedFaq } from '@/api/generated';
import { createAssistantConfig, createAssistantSummary } from '@test/assistantFactories';
import { pressButton } from '@test/controls';
import { createId } from '@test/factories';
import { createErrorResponse, createPage } from '@test/fakeApi';
import { renderRoute } from '@test/render';
import { assistantRoutes } from './routes';

const SUGGESTION: SuggestedFaq = {
  id: createId(),
  question: '¿Tienen tortas sin azúcar?',
  answer: 'Sí, por encargo.',
  conversationId: createId(),
  answeredAt: '2027-02-18T15:00:00+00:00',
};
const NEXT_SUGGESTION = { ...SUGGESTION, id: createId(), question: '¿Venden velas?' };
const APPROVE_ROUTE = `POST /assistant/suggestions/${SUGGESTION.id}/approve`;
const DISMISS_ROUTE = `DELETE /assistant/suggestions/${SUGGESTION.id}`;

/** Renders `SUGGESTION`. Later requests for the list get only `NEXT_SUGGESTION`. */
async function renderSuggestion() {
  const { api } = renderRoute(assistantRoutes, 'Assistant', {
    handlers: {
      'GET /assistant': createAssistantConfig(),
      'GET /assistant/summary': createAssistantSummary({ suggestionCount: 2 }),
      'GET /assistant/suggestions': createPage([SUGGESTION, NEXT_SUGGESTION]),
      'GET /bots': createPage([]),
      [APPROVE_ROUTE]: { id: createId(), question: SUGGESTION.question, answer: SUGGESTION.answer },
      [DISMISS_ROUTE]: null,
    },
  });
  await screen.findByText(SUGGESTION.question);
  api.setHandler('GET /assistant/suggestions', createPage([NEXT_SUGGESTION]));
  return api;
}

it('approves a suggestion as written', async () => {
  const api = await renderSuggestion();

  await pressButton('Aprobar');
  await screen.findByText(NEXT_SUGGESTION.question);

  expect(api.getRequests(APPROVE_ROUTE)).toMatchObject([
    { body: { question: SUGGESTION.question, answer: SUGGESTION.answer } },
  ]);
});

it('approves a suggestion with an edited answer', async () => {
  const api = await renderSuggestion();

  await pressButton('Editar');
  fireEvent.changeText(screen.getByLabelText('Respuesta'), 'Sí, con dos días de anticipación.');
  await pressButton('Aprobar');
  await screen.findByText(NEXT_SUGGESTION.question);

  expect(api.getRequests(APPROVE_ROUTE)).toMatchObject([
    { body: { question: SUGGESTION.question, answer: 'Sí, con dos días de anticipación.' } },
  ]);
});

it('dismisses a suggestion', async () => {
  const api = await renderSuggestion();

  await pressButton('Descartar sugerencia');
  await screen.findByText(NEXT_SUGGESTION.question);

  expect(api.getRequests(DISMISS_ROUTE)).toHaveLength(1);
});

it('shows why an approval was rejected', async () => {
  const api = await renderSuggestion();
  api.setHandler(APPROVE_ROUTE, createErrorResponse(409, 'limit_reached'));

  await pressButton('Aprobar');

  expect(await screen.findByText(/Llegaste al máximo/)).toBeOnTheScreen();
});
