import type { AssistantConfig, AssistantSummary, Bot, BotStep } from '@/api/generated';
import { createId } from './factories';

export function createAssistantConfig(overrides: Partial<AssistantConfig> = {}): AssistantConfig {
  return {
    enabled: true,
    tone: 'warm',
    addressForm: 'tu',
    knowledge: '',
    activeAlways: true,
    activeWindow: null,
    handoffKeywords: [],
    synonyms: [],
    bookingEnabled: false,
    appointmentDurationMin: 30,
    ...overrides,
  };
}

export function createAssistantSummary(
  overrides: Partial<AssistantSummary> = {},
): AssistantSummary {
  return {
    lastWeek: { replies: 0, handoffs: 0, bookings: 0, orders: 0, days: [] },
    faqCount: 0,
    productCount: 0,
    suggestionCount: 0,
    usesLanguageModel: false,
    ...overrides,
  };
}

export function createBotStep(overrides: Partial<BotStep> = {}): BotStep {
  return {
    order: 0,
    key: 'greeting',
    type: 'message',
    text: 'Hola, bienvenido',
    endsBot: false,
    answerName: '',
    keywords: [],
    targetKey: null,
    assigneeId: null,
    isValid: true,
    ...overrides,
  };
}

export function createBot(overrides: Partial<Bot> = {}): Bot {
  return {
    id: createId(),
    name: 'Bienvenida',
    active: true,
    trigger: 'first_message',
    keywords: [],
    channelKinds: ['whatsapp'],
    steps: [createBotStep()],
    ...overrides,
  };
}
