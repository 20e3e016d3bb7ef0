import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createId, createSession } from '@test/factories';
import { createErrorResponse, createPage, NETWORK_FAILURE, type FakeHandler } from '@test/fakeApi';
import { renderRoute } from '@test/render';
import type { Branch, CompanyProfile } from '@/api/generated';
import { pressButton } from '@test/controls';
import { companyRoutes } from './routes';

const SAVE_PROFILE = 'PATCH /workspaces/current/profile';
const SAVE_STEP = 'PATCH /workspaces/current';

const profile: CompanyProfile = {
  name: 'La Espiga',
  description: '',
  city: '',
  catalogSummary: '',
  nit: null,
  phone: null,
  email: null,
  website: null,
};

function createBranch(name: string, hours: Branch['hours'] = []): Branch {
  return {
    id: createId(),
    name,
    hours,
    address: '',
    phone: null,
    order: 0,
    closedOnHolidays: false,
  };
}

const chapinero = createBranch('Chapinero', [{ weekday: 1, opens: '07:00', closes: '20:00' }]);
const usaquen = createBranch('Usaquén');

function renderWizard(profileStep: number, handlers: Record<string, FakeHandler> = {}) {
  const session = createSession();
  const workspace = { ...session.workspace, profileStep };
  return renderRoute(companyRoutes, 'ProfileWizard', {
    session: { ...session, workspace },
    handlers: {
      'GET /workspaces/current/profile': profile,
      'GET /branches': createPage([chapinero, usaquen]),
      [`PATCH /branches/${chapinero.id}`]: chapinero,
      [`PATCH /branches/${usaquen.id}`]: usaquen,
      [SAVE_PROFILE]: profile,
      [SAVE_STEP]: workspace,
      ...handlers,
    },
  });
}

it('sends empty optional fields as null', async () => {
  const { api } = renderWizard(0);

  await pressButton('Continuar');

  await screen.findByText('Paso 2 de 4');
  expect(api.getRequests(SAVE_PROFILE)[0]?.body).toMatchObject({ nit: null, email: null });
});

it('asks for the check digit of a NIT', async () => {
  renderWizard(0);
  fireEvent.changeText(await screen.findByLabelText('NIT (opcional)'), '900123456');

  await pressButton('Continuar');

  expect(await screen.findByText(/su dígito de verificación/)).toBeOnTheScreen();
});

it('keeps the step and its text when saving fails', async () => {
  const { api } = renderWizard(0, { [SAVE_PROFILE]: NETWORK_FAILURE });
  fireEvent.changeText(await screen.findByLabelText('Ciudad'), 'Bogotá');

  await pressButton('Continuar');

  await screen.findByText(/No pudimos conectarnos/);
  expect(screen.getByLabelText('Ciudad')).toHaveDisplayValue('Bogotá');
  expect(api.getRequests(SAVE_STEP)).toEqual([]);
});

it('offers no Continuar until there is a branch', async () => {
  renderWizard(1, { 'GET /branches': createPage([]) });

  await screen.findByText('Agrega tu primera sede');

  expect(screen.queryByRole('button', { name: 'Continuar' })).toBeNull();
});

it('sends the new order when a branch moves', async () => {
  const { api } = renderWizard(1, { 'PUT /branches/order': createPage([usaquen, chapinero]) });

  await pressButton('Subir Usaquén');

  await waitFor(() =>
    expect(api.getRequests('PUT /branches/order')[0]?.body).toEqual({
      branchIds: [usaquen.id, chapinero.id],
    }),
  );
});

it('returns to the previous step on the system back action', async () => {
  const { navigation } = renderWizard(1);
  await screen.findByText('Chapinero');

  act(() => navigation.goBack());

  expect(await screen.findByText('Paso 1 de 4')).toBeOnTheScreen();
});

it("suggests the previous branch's hours for a branch without any", async () => {
  const { api } = renderWizard(2);

  await pressButton('Seguir con Usaquén');
  await pressButton('Continuar');

  await screen.findByText('Paso 4 de 4');
  expect(api.getRequests(`PATCH /branches/${usaquen.id}`)[0]?.body).toMatchObject({
    hours: chapinero.hours,
  });
});

it('saves a day that was switched off as closed', async () => {
  const { api } = renderWizard(2, { 'GET /branches': createPage([chapinero]) });

  fireEvent.press(await screen.findByRole('switch', { name: 'Lunes' }));
  await pressButton('Continuar');

  await screen.findByText('Paso 4 de 4');
  expect(api.getRequests(`PATCH /branches/${chapinero.id}`)[0]?.body).toMatchObject({ hours: [] });
});

it('returns to the branch whose hours overlap', async () => {
  const overlap = createErrorResponse(422, 'validation_failed', { hours: 'hours_overlap:1' });
  renderWizard(2, { [`PATCH /branches/${chapinero.id}`]: overlap });

  await pressButton('Seguir con Usaquén');
  await pressButton('Continuar');

  expect(await screen.findByText(/se cruza con el turno anterior/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Chapinero' })).toBeSelected();
});
