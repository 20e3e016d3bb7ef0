import { useTranslation } from 'react-i18next';
import type { ContactChannel, ContactDetail } from '@/api/generated/types.gen';
import { getChannelName } from '@/conversations';
import { ChannelIcon, ListPanel, ListRow, SectionLabel } from '@/design';
import { formatPhone, formatRelativeTime, useNow, useTimeZone } from '@/format';
import { useAppNavigation } from '@/navigation';

function getChannelLabels({ kind, handle, subject }: ContactChannel, contact: ContactDetail) {
  if (handle?.startsWith('+')) {
    const isOtherPhone = handle !== contact.phone;
    return { title: getChannelName(kind), subtitle: isOtherPhone ? formatPhone(handle) : null };
  }
  return { title: handle ?? getChannelName(kind), subtitle: subject };
}

export function ContactChannels({ contact }: { contact: ContactDetail }) {
  const { t } = useTranslation('contacts');
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const now = useNow();

  function openChannel({ kind, conversationId }: ContactChannel) {
    if (conversationId) {
      navigation.navigate(kind === 'email' ? 'Email' : 'Chat', { conversationId });
    } else {
      navigation.navigate('NewConversation', { contactId: contact.id });
    }
  }

  if (contact.channels.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('detail.channels')}</SectionLabel>
      <ListPanel>
        {contact.channels.map(channel => (
          <ListRow
            key={`${channel.kind}:${channel.conversationId}`}
            leading={<ChannelIcon kind={channel.kind} size={28} />}
            {...getChannelLabels(channel, contact)}
            detail={
              channel.lastMessageAt
                ? formatRelativeTime(channel.lastMessageAt, timeZone, now)
                : undefined
            }
            hasChevron={false}
            onPress={() => openChannel(channel)}
          />
        ))}
      </ListPanel>
    </>
  );
}
