import type { Contact } from '@/api/generated/types.gen';
import { zContactChannel } from '@/api/generated/zod.gen';
import { getChannelName } from '@/conversations';
import { formatPhone } from '@/format';
import { i18n } from '@/i18n';

interface ContactLabelFields {
  name: string;
  phone?: string | null;
  email?: string | null;
}

function getAddresses({ phone, email }: ContactLabelFields): string[] {
  return [phone && formatPhone(phone), email].filter((address): address is string => !!address);
}

/** The contact's name or, without one, their phone or email. */
export function getContactName(contact: ContactLabelFields): string {
  return contact.name || (getAddresses(contact)[0] ?? i18n.t('contacts:unnamed'));
}

/** The first phone or email that `getContactName` does not already show. */
export function getContactSubtitle(contact: ContactLabelFields): string | undefined {
  return getAddresses(contact)[contact.name ? 0 : 1];
}

/** Usernames, or channel names where a handle is only the provider's ID. */
export function getChannelSummary({ handles }: Contact): string {
  return zContactChannel.shape.kind.options
    .filter(kind => kind in handles)
    .map(kind => (handles[kind]?.startsWith('@') ? handles[kind] : getChannelName(kind)))
    .join(' · ');
}
