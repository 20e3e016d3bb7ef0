import { z } from 'zod';
import { getFieldErrorMessage } from '@/api/errors';
import { zTemplateCreate } from '@/api/generated/zod.gen';
import { normalizeForSearch } from '@/format';
import type { LocalFile } from '@/native';
import { listVariables } from './variables';

const { name, category, body, footer } = zTemplateCreate.shape;

/** `¡Promo día de la Madre!` becomes `promo_dia_de_la_madre`, since Meta allows no other characters. */
export function convertToTemplateName(text: string): string {
  // Dropping the tilde would turn "año" into another word.
  const transliterated = text.replace(/ñ/gi, 'ni');
  return (normalizeForSearch(transliterated).match(/[a-z0-9]+/g) ?? []).join('_');
}

export const templateFormSchema = z
  .object({
    name: z.string().transform(convertToTemplateName).pipe(name),
    category,
    body: z.string().trim().pipe(body),
    footer,
    examples: z.record(z.string(), z.string().optional()),
    headerFile: z.custom<LocalFile | null>(),
  })
  .superRefine((values, context) => {
    for (const variable of listVariables(values.body)) {
      if (!values.examples[variable]?.trim()) {
        const message = getFieldErrorMessage('required');
        context.addIssue({ code: 'custom', path: ['examples', variable], message });
      }
    }
  });

export type TemplateFormValues = z.output<typeof templateFormSchema>;
export type TemplateFormInput = z.input<typeof templateFormSchema>;
