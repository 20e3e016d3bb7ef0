import { createId, createSession } from '@test/factories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage, NETWORK_FAILURE, type FakeHandler } from '@test/fakeApi';
import { renderRoute } from '@test/render';
import { createDeal, createStage } from '@test/salesFactories';
import { pipelineRoutes } from './routes';

const stage = createStage();
const deal = { ...createDeal({ stageId: stage.id, expectedClose: '2027-04-01' }), history: [] };
const patchRoute = `PATCH /deals/${deal.id}`;

async function saveTitle(title: string, patchHandler: FakeHandler = deal) {
  const environment = renderRoute(pipelineRoutes, 'DealForm', {
    params: { dealId: deal.id },
    handlers: {
      'GET /stages': createPage([stage]),
      [`GET /deals/${deal.id}`]: deal,
      [patchRoute]: patchHandler,
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Título'), title);
  fireEvent.press(screen.getByRole('button', { name: 'Guardar' }));
  return environment;
}

it('sends only the fields that changed', async () => {
  const { api } = await saveTitle('Torta de tres pisos');

  await waitFor(() =>
    expect(api.getRequests(patchRoute)[0]?.body).toEqual({ title: 'Torta de tres pisos' }),
  );
});

it('refuses a blank title without a request', async () => {
  const { api } = await saveTitle('   ');

  expect(await screen.findByText('Este dato es obligatorio.')).toBeVisible();
  expect(api.getRequests(patchRoute)).toEqual([]);
});

it('keeps the input and offers a retry when the server is unreachable', async () => {
  await saveTitle('Torta de tres pisos', NETWORK_FAILURE);

  expect(await screen.findByText('Reintentar')).toBeVisible();
  expect(screen.getByLabelText('Título')).toHaveDisplayValue('Torta de tres pisos');
});

it('leaves the detail screen too when a restricted agent gives the deal to a teammate', async () => {
  const session = createSession('agent');
  const { navigation } = renderRoute(pipelineRoutes, 'DealDetail', {
    params: { dealId: deal.id },
    session: { ...session, workspace: { ...session.workspace, restrictAgents: true } },
    handlers: {
      'GET /stages': createPage([stage]),
      [`GET /deals/${deal.id}`]: { ...deal, ownerId: session.member.id },
      [patchRoute]: { ...deal, ownerId: createId() },
    },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Editar negocio' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Guardar' }));

  await waitFor(() => expect(navigation.getRootState()?.routes).toHaveLength(1));
});
