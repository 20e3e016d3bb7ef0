import type { Channel } from '@/api/generated';

export const INBOX_CHANNEL_KINDS = [
  'whatsapp',
  'instagram',
  'facebook',
  'telegram',
  'email',
] as const;

/** Channels that bring conversations, including those that need reconnecting. */
export function listInboxChannels(channels: Channel[] = []): Channel[] {
  return channels.filter(
    ({ kind, status }) => kind !== 'phone' && (status === 'connected' || status === 'error'),
  );
}
