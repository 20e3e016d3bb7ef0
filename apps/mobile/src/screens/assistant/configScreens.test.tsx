import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { AssistantConfig } from '@/api/generated';
import type { RouteName } from '@/navigation';
import { createAssistantConfig } from '@test/assistantFactories';
import { pressButton } from '@test/controls';
import { renderRoute } from '@test/render';
import { assistantRoutes } from './routes';

function renderConfigScreen(name: RouteName, overrides: Partial<AssistantConfig> = {}) {
  const config = createAssistantConfig(overrides);
  const { api } = renderRoute(assistantRoutes, name, {
    params: { config },
    handlers: { 'PATCH /assistant': config },
  });
  return { getPatchBodies: () => api.getRequests('PATCH /assistant').map(({ body }) => body) };
}

describe('KnowledgeScreen', () => {
  it('saves the free text and no other setting', async () => {
    const { getPatchBodies } = renderConfigScreen('AssistantKnowledge');

    fireEvent.changeText(screen.getByLabelText('Lo que el asistente debe saber'), 'Hay wifi.');
    await pressButton('Guardar');

    await waitFor(() => expect(getPatchBodies()).toEqual([{ knowledge: 'Hay wifi.' }]));
  });
});

describe('HandoffScreen', () => {
  it('appends a keyword', async () => {
    const { getPatchBodies } = renderConfigScreen('AssistantHandoff', {
      handoffKeywords: ['asesor'],
    });

    await userEvent.type(screen.getByLabelText('Palabras clave'), 'factura');
    await pressButton('Guardar');

    await waitFor(() =>
      expect(getPatchBodies()).toEqual([{ handoffKeywords: ['asesor', 'factura'] }]),
    );
  });

  it('saves a keyword whose input is still focused', async () => {
    const { getPatchBodies } = renderConfigScreen('AssistantHandoff');

    await userEvent.type(screen.getByLabelText('Palabras clave'), 'factura', { skipBlur: true });
    await pressButton('Guardar');

    await waitFor(() => expect(getPatchBodies()).toEqual([{ handoffKeywords: ['factura'] }]));
  });

  it('keeps a keyword that is a prefix of the one being typed', async () => {
    const { getPatchBodies } = renderConfigScreen('AssistantHandoff', {
      handoffKeywords: ['asesor'],
    });

    await userEvent.type(screen.getByLabelText('Palabras clave'), 'asesora', { skipBlur: true });
    await pressButton('Guardar');

    await waitFor(() =>
      expect(getPatchBodies()).toEqual([{ handoffKeywords: ['asesor', 'asesora'] }]),
    );
  });

  it('removes a keyword', async () => {
    const { getPatchBodies } = renderConfigScreen('AssistantHandoff', {
      handoffKeywords: ['asesor', 'factura'],
    });

    await pressButton('Quitar asesor');
    await pressButton('Guardar');

    await waitFor(() => expect(getPatchBodies()).toEqual([{ handoffKeywords: ['factura'] }]));
  });
});

describe('VocabularyScreen', () => {
  it('saves a synonym', async () => {
    const { getPatchBodies } = renderConfigScreen('AssistantVocabulary');

    await pressButton('Agregar palabra');
    fireEvent.changeText(screen.getByLabelText('Si dicen'), 'ponqué');
    fireEvent.changeText(screen.getByLabelText('Significa'), 'torta');
    await pressButton('Guardar');

    await waitFor(() =>
      expect(getPatchBodies()).toEqual([{ synonyms: [{ word: 'ponqué', meaning: 'torta' }] }]),
    );
  });

  it('rejects a synonym without a meaning', async () => {
    const { getPatchBodies } = renderConfigScreen('AssistantVocabulary');

    await pressButton('Agregar palabra');
    fireEvent.changeText(screen.getByLabelText('Si dicen'), 'ponqué');
    await pressButton('Guardar');
    await screen.findByText('Revisa los datos señalados.');

    expect(getPatchBodies()).toEqual([]);
  });
});
