import { z } from 'zod';
import type { AssistantConfig } from '@/api/generated';
import { zAssistantConfigInput, zProductInput } from '@/api/generated/zod.gen';
import { i18n } from '@/i18n';

export { zFaqInput as faqSchema } from '@/api/generated/zod.gen';

const configSchema = zAssistantConfigInput.required();

export const knowledgeSchema = configSchema.pick({ knowledge: true });
export const handoffSchema = configSchema.pick({ handoffKeywords: true });
export const vocabularySchema = configSchema.pick({ synonyms: true });

export const productSchema = zProductInput
  .required()
  .extend({ priceCOP: z.number().nullable().pipe(zProductInput.shape.priceCOP) });

export const SCHEDULES = ['always', 'closed', 'window'] as const;

export const styleSchema = configSchema
  .pick({ tone: true, addressForm: true, bookingEnabled: true, appointmentDurationMin: true })
  .extend({ schedule: z.enum(SCHEDULES), start: z.string(), end: z.string() })
  .refine(({ schedule, start, end }) => schedule !== 'window' || start !== end, {
    path: ['end'],
    error: () => i18n.t('assistant:style.sameTimes'),
  })
  .transform(({ schedule, start, end, ...values }) => ({
    ...values,
    activeAlways: schedule === 'always',
    activeWindow: schedule === 'window' ? { start, end } : null,
  }));

export function getSchedule(config: AssistantConfig): (typeof SCHEDULES)[number] {
  if (config.activeAlways) {
    return 'always';
  }
  return config.activeWindow ? 'window' : 'closed';
}

export function getStyleFormValues(config: AssistantConfig): z.input<typeof styleSchema> {
  const { tone, addressForm, bookingEnabled, appointmentDurationMin, activeWindow } = config;
  return {
    tone,
    addressForm,
    bookingEnabled,
    appointmentDurationMin,
    schedule: getSchedule(config),
    start: activeWindow?.start ?? '18:00',
    end: activeWindow?.end ?? '08:00',
  };
}
