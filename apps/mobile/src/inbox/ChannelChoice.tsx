import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Contact } from '@/api/generated';
import { getContactName } from '@/contacts';
import { getChannelName } from '@/conversations';
import {
  Avatar,
  ChannelIcon,
  Column,
  EmptyState,
  ListPanel,
  ListRow,
  QueryView,
  ScrollContent,
  SectionLabel,
  Text,
  useTheme,
} from '@/design';
import { formatPhone } from '@/format';
import { useAppNavigation } from '@/navigation';
import { useChannels } from '@/state';
import { listReachableChannels } from './recipients';
import { useStartConversation } from './useStartConversation';

/** Lists the channels on which `contact` can be written to. */
export function ChannelChoice({ contact }: { contact: Contact }) {
  const { t } = useTranslation('inbox');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const channelsQuery = useChannels();
  const { startConversation, isStarting } = useStartConversation();
  const channels = listReachableChannels(contact, channelsQuery.data);
  const addresses: Record<string, string | null> = {
    whatsapp: contact.phone && formatPhone(contact.phone),
    email: contact.email,
  };

  const unreachable = (
    <EmptyState
      icon={MessageCircleOff}
      title={t('newConversation.unreachableTitle')}
      message={t('newConversation.unreachable', { name: getContactName(contact) })}
      action={{
        label: t('newConversation.editContact'),
        onPress: () => navigation.navigate('ContactForm', { contactId: contact.id }),
      }}
    />
  );

  return (
    <QueryView query={channelsQuery} isEmpty={() => channels.length === 0} empty={unreachable}>
      {() => (
        <ScrollContent>
          <Column align="center">
            <Avatar name={contact.name} size={72} />
            <Text variant="heading" align="center">
              {getContactName(contact)}
            </Text>
          </Column>
          <SectionLabel>{t('newConversation.chooseChannel')}</SectionLabel>
          <ListPanel>
            {channels.map(channel => (
              <ListRow
                key={channel.id}
                leading={<ChannelIcon kind={channel.kind} size={36} />}
                title={getChannelName(channel.kind)}
                subtitle={addresses[channel.kind]}
                onPress={() => startConversation(channel, { contactId: contact.id })}
              />
            ))}
          </ListPanel>
          {isStarting && <ActivityIndicator color={colors.accent} />}
        </ScrollContent>
      )}
    </QueryView>
  );
}
