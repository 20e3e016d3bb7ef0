import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { Bot } from '@/api/generated';
import { createBot, createBotStep } from '@test/assistantFactories';
import { pressButton } from '@test/controls';
import { createMember } from '@test/factories';
import { createPage } from '@test/fakeApi';
import { renderRoute } from '@test/render';
import { botsRoutes } from './routes';

const AGENT = createMember();
const ASSIGN_STEP = createBotStep({
  order: 1,
  key: 'assign',
  type: 'assign',
  text: '',
  assigneeId: AGENT.id,
});
const VALID_BOT = createBot({ active: false, steps: [createBotStep(), ASSIGN_STEP] });
const INVALID_BOT = {
  ...VALID_BOT,
  steps: [createBotStep(), { ...ASSIGN_STEP, assigneeId: null, isValid: false }],
};
const UPDATE_ROUTE = `PATCH /bots/${VALID_BOT.id}`;

async function renderBots(bot: Bot) {
  const { api } = renderRoute(botsRoutes, 'Bots', {
    handlers: {
      'GET /bots': createPage([bot]),
      'GET /members': createPage([createMember({ displayName: 'Paula Díaz' }), AGENT]),
      [UPDATE_ROUTE]: bot,
    },
  });
  await screen.findByText(bot.name);
  return api;
}

function pressSwitch(name: string): Promise<void> {
  return userEvent.press(screen.getByRole('switch', { name }));
}

it('activates a valid bot from the list', async () => {
  const api = await renderBots(VALID_BOT);

  await pressSwitch('Activar Bienvenida');

  await waitFor(() =>
    expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { active: true } }]),
  );
});

it('disables the switch of a bot with an invalid step', async () => {
  await renderBots(INVALID_BOT);

  expect(screen.getByRole('switch', { name: 'Activar Bienvenida' })).toBeDisabled();
});

it("keeps an assign step's agent when the bot is edited", async () => {
  const api = await renderBots(VALID_BOT);

  await pressButton(/^Bienvenida/);
  await screen.findByText(AGENT.displayName);
  fireEvent.changeText(screen.getByLabelText('Texto del mensaje'), 'Buenas');
  await pressButton('Guardar');

  await waitFor(() =>
    expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([
      { body: { steps: [{ text: 'Buenas' }, { type: 'assign', assigneeId: AGENT.id }] } },
    ]),
  );
});

it("keeps an assign step's agent when the step is moved", async () => {
  const api = await renderBots(VALID_BOT);

  await pressButton(/^Bienvenida/);
  await pressButton('Subir el paso 2');
  await pressButton('Guardar');

  await waitFor(() =>
    expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([
      { body: { steps: [{ type: 'assign', assigneeId: AGENT.id }, { type: 'message' }] } },
    ]),
  );
});

it('rejects activation in the form while an assign step has no agent', async () => {
  const api = await renderBots(INVALID_BOT);

  await pressButton('Corregir');
  await pressSwitch('Activo');
  await pressButton('Guardar');
  await screen.findByText('Elige un agente para poder activar el bot.');

  expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
});

it('activates a bot once its assign step has an agent', async () => {
  const api = await renderBots(INVALID_BOT);

  await pressButton('Corregir');
  await pressButton(/^Agente/);
  await userEvent.press(await screen.findByText(AGENT.displayName));
  await pressSwitch('Activo');
  await pressButton('Guardar');

  await waitFor(() =>
    expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([
      { body: { active: true, steps: [{ type: 'message' }, { assigneeId: AGENT.id }] } },
    ]),
  );
});
