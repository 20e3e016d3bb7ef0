import { z } from 'zod';

import type { EmailAccount, EmailAccountInput } from '@/api/generated/types.gen';
import { zEmailAccountInput } from '@/api/generated/zod.gen';

import { findProviderByHost, getPreset, PROVIDER_IDS, type ProviderId } from './providers';

const DEFAULT_SMTP_PORT = 465;
const { shape } = zEmailAccountInput;

/** The password may stay empty while editing, which keeps the saved one. */
export function createAccountFormSchema(hasSavedPassword: boolean) {
  return z.object({
    providerId: z.enum(PROVIDER_IDS),
    address: z.string().trim().pipe(z.email()),
    senderName: z.string().trim().pipe(shape.senderName),
    smtpHost: z.string().trim().pipe(shape.smtpHost),
    smtpPort: z.string().trim().transform(Number).pipe(shape.smtpPort),
    smtpUsername: z.string().trim(),
    smtpPassword: z.string().min(hasSavedPassword ? 0 : 1),
  });
}

type AccountFormSchema = ReturnType<typeof createAccountFormSchema>;
export type AccountFormValues = z.input<AccountFormSchema>;
export type ValidAccountFormValues = z.output<AccountFormSchema>;

export function getServerValues(providerId: ProviderId) {
  const preset = getPreset(providerId);
  return {
    providerId,
    smtpHost: preset?.smtpHost ?? '',
    smtpPort: String(preset?.smtpPort ?? DEFAULT_SMTP_PORT),
    smtpUsername: '',
  };
}

export function getInitialValues(
  account: EmailAccount | null,
  businessName: string,
): AccountFormValues {
  if (!account) {
    return { ...getServerValues('gmail'), address: '', senderName: businessName, smtpPassword: '' };
  }
  return {
    providerId: findProviderByHost(account.smtpHost),
    address: account.address,
    senderName: account.senderName,
    smtpHost: account.smtpHost,
    smtpPort: String(account.smtpPort),
    smtpUsername: account.smtpUsername === account.address ? '' : account.smtpUsername,
    smtpPassword: '',
  };
}

export function toAccountInput(values: ValidAccountFormValues): EmailAccountInput {
  // Providers show an app password in groups, and the spaces are not part of it.
  const isAppPassword = getPreset(values.providerId)?.appPasswordUrl !== undefined;
  const password = isAppPassword ? values.smtpPassword.replace(/\s/g, '') : values.smtpPassword;
  return {
    address: values.address,
    senderName: values.senderName,
    smtpHost: values.smtpHost,
    smtpPort: values.smtpPort,
    smtpUsername: values.smtpUsername || undefined,
    smtpPassword: password || undefined,
  };
}
