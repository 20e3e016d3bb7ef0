import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Channel, Contact } from '@/api/generated';
import { listInboxChannels } from './channelStatus';

/** The E.164 form of a complete phone number, Colombian unless it has a country code. */
export function parseTypedPhone(text: string): string | undefined {
  const phone = parsePhoneNumberFromString(text, { defaultCountry: 'CO', extract: false });
  return phone?.isValid() ? phone.number : undefined;
}

/** The connected channels on which the contact has an address. */
export function listReachableChannels(
  contact: Contact,
  channels: Channel[] | undefined,
): Channel[] {
  return listInboxChannels(channels).filter(
    ({ kind }) =>
      kind in contact.handles ||
      (kind === 'whatsapp' && contact.phone !== null) ||
      (kind === 'email' && contact.email !== null),
  );
}
