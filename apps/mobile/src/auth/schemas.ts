import { z } from 'zod';
import { i18n } from '@/i18n';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_NAME_LENGTH = 80;

export const emailSchema = z.string().trim().pipe(z.email());
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, { error: () => i18n.t('auth:passwordTooShort') })
  .max(MAX_PASSWORD_LENGTH);

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

export const signUpSchema = z.object({
  workspaceName: nameSchema,
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
