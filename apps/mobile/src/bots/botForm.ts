import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { getFieldErrorMessage } from '@/api/errors';
import type { Bot, BotStep } from '@/api/generated';
import { zBotInput, zBotStepInput } from '@/api/generated/zod.gen';

export const CHANNEL_KINDS = zBotInput.shape.channelKinds.element.options;
export const STEP_TYPES = zBotStepInput.shape.type.options;
export const MAX_STEP_COUNT = 20;

// The server checks which fields each type of step needs, and where a condition may jump.
const stepSchema = zBotStepInput.required({ keywords: true });

export const botSchema = zBotInput
  .required()
  .extend({ steps: z.array(stepSchema).min(1).max(MAX_STEP_COUNT) })
  .superRefine(({ active, steps }, context) => {
    steps.forEach(({ type, assigneeId }, index) => {
      if (active && type === 'assign' && assigneeId === null) {
        const message = getFieldErrorMessage('assignee_required', 'bots');
        context.addIssue({ code: 'custom', path: ['steps', index, 'assigneeId'], message });
      }
    });
  });

export type BotFormValues = z.input<typeof botSchema>;
export type BotFormControl = Control<BotFormValues, unknown, z.output<typeof botSchema>>;

export function createStep(type: BotStep['type']): BotFormValues['steps'][number] {
  return {
    key: Math.random().toString(36).slice(2),
    type,
    text: '',
    endsBot: false,
    answerName: '',
    keywords: [],
    targetKey: null,
    assigneeId: null,
  };
}

export function getBotFormValues(bot: Bot | undefined): BotFormValues {
  if (!bot) {
    return {
      name: '',
      active: true,
      trigger: 'first_message',
      keywords: [],
      channelKinds: CHANNEL_KINDS.filter(kind => kind !== 'email'),
      steps: [createStep('message')],
    };
  }
  const { id, steps, ...values } = bot;
  return { ...values, steps: steps.map(({ order, isValid, ...step }) => step) };
}
