import { z } from 'zod';
import { zDealCreate, zStageCreate } from '@/api/generated/zod.gen';

/** The server's rules, with text trimmed first and numbers that are null while a field is empty. */
export const dealFormSchema = zDealCreate.extend({
  title: z.string().trim().pipe(zDealCreate.shape.title),
  amountCOP: z.number().nullable().pipe(zDealCreate.shape.amountCOP),
});

export const stageFormSchema = z.object({
  name: z.string().trim().pipe(zStageCreate.shape.name),
  probability: z.number().nullable().pipe(zStageCreate.shape.probability),
});
