import type { ContactLabel } from '@/api/generated';
import { Avatar, ListRow } from '@/design';
import { useAppNavigation } from '@/navigation';
import { getContactName, getContactSubtitle } from './labels';

interface ContactLinkRowProps {
  contactId: string;
  contact: ContactLabel;
}

/** Names the contact of a deal or an appointment, and opens them. */
export function ContactLinkRow({ contactId, contact }: ContactLinkRowProps) {
  const navigation = useAppNavigation();
  const name = getContactName(contact);
  return (
    <ListRow
      title={name}
      subtitle={getContactSubtitle(contact)}
      leading={<Avatar name={name} size={38} />}
      onPress={() => navigation.push('ContactDetail', { contactId })}
    />
  );
}
