import { pressButton } from '@test/controls';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createId, createMember, createSession } from '@test/factories';
import { createErrorResponse, createPage, NETWORK_FAILURE, type FakeHandler } from '@test/fakeApi';
import { renderRoute } from '@test/render';
import { teamRoutes } from './routes';

const session = createSession();
const agent = createMember({ displayName: 'Andrés Rojas', role: 'agent' });
const invitation = {
  id: createId(),
  code: '7KQ2M9XWRT',
  name: 'Valentina',
  role: 'agent',
  expiresAt: '2027-02-18T15:00:00Z',
};

function renderTeam(handlers: Record<string, FakeHandler> = {}) {
  return renderRoute(teamRoutes, 'Team', {
    session,
    handlers: {
      'GET /members': createPage([session.member, agent]),
      'GET /invitations': createPage([invitation]),
      ...handlers,
    },
  });
}

it('removes a member after a confirmation that names the consequence', async () => {
  const { api } = renderTeam({ [`DELETE /members/${agent.id}`]: '' });
  await pressButton(/Andrés Rojas/);
  await pressButton('Quitar del equipo');
  await screen.findByText(/Pierde el acceso de inmediato/);

  await pressButton('Quitar del equipo');

  await screen.findByText('Andrés Rojas ya no está en el equipo.');
  expect(api.getRequests(`DELETE /members/${agent.id}`)).toHaveLength(1);
});

it('disables the demotion of the last owner', async () => {
  renderTeam();

  await pressButton(/\(tú\)/);

  expect(await screen.findByRole('button', { name: /Cambiar a agente/ })).toBeDisabled();
});

it('shares the code of a pending invitation again', async () => {
  const { native } = renderTeam();
  await pressButton(/Valentina/);

  await pressButton('Compartir invitación');

  await waitFor(() => expect(native.device.sharedTexts[0]).toContain('7KQ2M-9XWRT'));
});

it('leaves the visibility switch off when the change fails', async () => {
  renderTeam({ 'PATCH /workspaces/current': NETWORK_FAILURE });

  fireEvent.press(await screen.findByRole('switch'));

  await screen.findByText(/No pudimos conectarnos/);
  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
});

it('explains a refused invitation code under its field', async () => {
  const refusal = createErrorResponse(422, 'validation_failed', { code: 'invalid_invitation' });
  renderRoute(teamRoutes, 'Join', {
    session: null,
    params: { code: invitation.code },
    handlers: { 'POST /auth/join': refusal },
  });
  fireEvent.changeText(screen.getByLabelText('Tu nombre'), 'Valentina');
  fireEvent.changeText(screen.getByLabelText('Correo'), 'valentina@example.com');
  fireEvent.changeText(screen.getByLabelText('Contraseña'), 'pandebono123');

  await pressButton('Unirme al equipo');

  expect(await screen.findByText(/ya se usó o venció/)).toBeOnTheScreen();
});
