import type { Deal, Forecast, Stage } from '@/api/generated';
import { createId } from './factories';

export function createStage(overrides: Partial<Stage> = {}): Stage {
  return { id: createId(), name: 'Nuevo', order: 0, probability: 10, kind: 'open', ...overrides };
}

export function createDeal(overrides: Partial<Deal> = {}): Deal {
  return {
    id: createId(),
    contactId: createId(),
    contact: { name: 'Natalia Bernal', phone: null, email: null },
    title: 'Torta',
    amountCOP: 1_000_000,
    stageId: createId(),
    expectedClose: null,
    ownerId: createId(),
    notes: '',
    stageEnteredAt: '2027-02-09T15:00:00Z',
    createdAt: '2027-02-09T15:00:00Z',
    ...overrides,
  };
}

export function createForecast(overrides: Partial<Forecast> = {}): Forecast {
  return { forecastCOP: 0, wonCOP: 0, openCOP: 0, stageTotals: [], trend: [], ...overrides };
}
