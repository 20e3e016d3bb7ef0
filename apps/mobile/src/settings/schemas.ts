import { z } from 'zod';
import { emailSchema, nameSchema, newPasswordSchema, signInSchema } from '@/auth';
import { i18n } from '@/i18n';

const currentPasswordSchema = signInSchema.shape.password;

export const accountNameSchema = z.object({ displayName: nameSchema });

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const accountDeletionSchema = z.object({ password: currentPasswordSchema });

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(/^\d{8}$/, { error: () => i18n.t('settings:reset.codeFormat') }),
  password: newPasswordSchema,
});
