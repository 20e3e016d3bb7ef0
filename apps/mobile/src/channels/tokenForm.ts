import { z } from 'zod';
import type { ChatChannelKind } from '@/api/channelsApi';
import { zWhatsAppToken, zTelegramToken } from '@/api/generated/zod.gen';

const fieldSchemas = { ...zTelegramToken.shape, ...zWhatsAppToken.shape };

export type TokenFieldName = keyof typeof fieldSchemas;
export type TokenValues = Partial<Record<TokenFieldName, string>>;

export const TOKEN_FIELDS: Record<ChatChannelKind, TokenFieldName[]> = {
  whatsapp: ['accessToken', 'appSecret', 'phoneNumberId', 'businessAccountId'],
  instagram: ['accessToken', 'appSecret'],
  facebook: ['accessToken', 'appSecret'],
  telegram: ['botToken'],
};

/** The API's rules for the fields of `kind`, applied after removing a paste's outer white space. */
export function createTokenSchema(kind: ChatChannelKind): z.ZodType<TokenValues, TokenValues> {
  const entries = TOKEN_FIELDS[kind].map(
    name => [name, z.string().trim().pipe(fieldSchemas[name])] as const,
  );
  return z.object(Object.fromEntries(entries));
}

export function createEmptyTokenValues(kind: ChatChannelKind): TokenValues {
  return Object.fromEntries(TOKEN_FIELDS[kind].map(name => [name, '']));
}
