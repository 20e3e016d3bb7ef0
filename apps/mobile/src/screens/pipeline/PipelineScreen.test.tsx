import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createSession } from '@test/factories';
import { createPage, type FakeRequest } from '@test/fakeApi';
import { renderWithProviders, type RenderOptions } from '@test/render';
import { createDeal, createForecast, createStage } from '@test/salesFactories';
import { PipelineScreen } from './PipelineScreen';
import { pipelineRoutes } from './routes';

const newStage = createStage({ name: 'Nuevo' });
const wonStage = createStage({ name: 'Ganado', kind: 'won', probability: 100 });
const deals = Array.from({ length: 20 }, (_, index) =>
  createDeal({ title: `Pedido ${index}`, stageId: newStage.id, amountCOP: 1000 }),
);

beforeAll(() => {
  // Reanimated's `useScrollOffset` requires a native view tag, which the ScrollView mock lacks.
  jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
});

/** A board whose first stage has 10,000 deals. A move's request never gets a response. */
async function renderBoard(options: RenderOptions = {}) {
  const stageTotals = [{ stageId: newStage.id, dealCount: 10_000, totalCOP: 10_000_000 }];
  const environment = renderWithProviders(<PipelineScreen />, {
    areas: [pipelineRoutes],
    handlers: {
      'GET /stages': createPage([newStage, wonStage]),
      'GET /deals/forecast': createForecast({ stageTotals }),
      'GET /deals': ({ params }: FakeRequest) =>
        params.stageId === newStage.id ? createPage(deals, 'next') : createPage([]),
      [`PATCH /deals/${deals[0]?.id}`]: () => new Promise(() => {}),
    },
    ...options,
  });
  const layout = { width: 390, height: 500 };
  fireEvent(await screen.findByTestId('board'), 'layout', { nativeEvent: { layout } });
  await screen.findByText('Pedido 0');
  return environment;
}

it('loads one page per column of a board with 10,000 deals', async () => {
  const { api } = await renderBoard();

  expect(screen.getByLabelText(/^Nuevo, 10\.000 negocios/)).toBeVisible();
  expect(api.getRequests('GET /deals').map(request => request.params)).toEqual([
    { stageId: newStage.id, limit: 20 },
    { stageId: wonStage.id, limit: 20 },
  ]);
});

it("moves a deal through the screen reader's action before the server answers", async () => {
  await renderBoard();
  const card = screen.getByRole('button', { name: /^Pedido 0,/ });

  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'move' } });
  fireEvent.press(await screen.findByRole('radio', { name: /Ganado/ }));

  expect(await within(screen.getByLabelText('Ganado')).findByText('Pedido 0')).toBeVisible();
  expect(screen.getByLabelText(/^Nuevo, 9\.999 negocios/)).toBeVisible();
});

it('applies a filter to the forecast and to the columns', async () => {
  const { api } = await renderBoard();

  fireEvent.press(screen.getByRole('button', { name: 'Filtrar negocios' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Este mes' }));

  const filter = { closeFrom: expect.stringMatching(/-01$/) };
  await waitFor(() => expect(api.getRequests('GET /deals').pop()?.params).toMatchObject(filter));
  expect(api.getRequests('GET /deals/forecast').pop()?.params).toMatchObject(filter);
});

it('offers an agent no stage settings', async () => {
  await renderBoard({ session: createSession('agent') });

  expect(screen.queryByRole('button', { name: 'Etapas' })).toBeNull();
});
