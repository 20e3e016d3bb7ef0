import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactDetail } from '@/api/generated/types.gen';
import { getContactName } from '@/contacts/labels';
import { useContact, useMergeContacts } from '@/contacts/queries';
import { getChannelName } from '@/conversations';
import {
  Avatar,
  Banner,
  Button,
  ChannelIcon,
  Column,
  Icon,
  InlineError,
  Panel,
  PanelSkeleton,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  StackHeader,
  Text,
  Touchable,
  useConfirm,
  useToast,
} from '@/design';
import { formatPhone } from '@/format';
import { getFirstErrorMessage } from '@/forms';
import type { ScreenProps } from '@/navigation';

export function ContactMergeScreen({ route, navigation }: ScreenProps<'ContactMerge'>) {
  const { t } = useTranslation('contacts');
  const { contactId, otherId } = route.params;
  const confirm = useConfirm();
  const showToast = useToast();
  const firstQuery = useContact(contactId);
  const secondQuery = useContact(otherId);
  const mergeContacts = useMergeContacts();
  const [targetId, setTargetId] = useState(contactId);
  const contacts = [firstQuery.data, secondQuery.data].filter(contact => contact !== undefined);

  async function confirmMerge() {
    const isConfirmed = await confirm({
      title: t('merge.confirmTitle'),
      message: t('merge.confirmMessage'),
      confirmLabel: t('merge.confirm'),
    });
    if (isConfirmed) {
      const sourceId = targetId === contactId ? otherId : contactId;
      mergeContacts.mutate({ targetId, sourceId }, { onSuccess: openMergedContact });
    }
  }

  function openMergedContact() {
    navigation.popTo('ContactDetail', { contactId: targetId });
    showToast({ message: t('merge.done') });
  }

  const footer = contacts.length === 2 && (
    <>
      {mergeContacts.isError && (
        <InlineError message={getFirstErrorMessage(mergeContacts.error, 'contacts')} />
      )}
      <Button
        requiresNetwork
        icon={Merge}
        label={t('merge.title')}
        isBusy={mergeContacts.isPending}
        onPress={() => void confirmMerge()}
      />
    </>
  );
  return (
    <Screen header={<StackHeader title={t('merge.title')} />} footer={footer}>
      <QueryView
        query={firstQuery.data ? secondQuery : firstQuery}
        skeleton={<PanelSkeleton heights={[48, 110, 110]} />}
      >
        {() => (
          <ScrollContent>
            <Text variant="message" color="textMuted">
              {t('merge.choose')}
            </Text>
            {contacts.map(contact => (
              <MergeOption
                key={contact.id}
                contact={contact}
                isSelected={contact.id === targetId}
                onSelect={() => setTargetId(contact.id)}
              />
            ))}
            <Banner message={t('merge.kept')} />
            {contacts.some(contact => contact.optOut) && (
              <Banner tone="warning" message={t('merge.optOutKept')} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

interface MergeOptionProps {
  contact: ContactDetail;
  isSelected: boolean;
  onSelect: () => void;
}

function MergeOption({ contact, isSelected, onSelect }: MergeOptionProps) {
  const details = [
    contact.phone && formatPhone(contact.phone),
    contact.email,
    contact.tags.join(', '),
  ].filter(Boolean);
  const channelKinds = [...new Set(contact.channels.map(channel => channel.kind))];
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Panel tone={isSelected ? 'accent' : undefined}>
        <Row gap="md">
          <Avatar name={contact.name} />
          <Column fill gap="xs">
            <Text variant="rowTitle">{getContactName(contact)}</Text>
            <Column gap="none">
              {details.map(detail => (
                <Text key={detail} color="textMuted" numberOfLines={1}>
                  {detail}
                </Text>
              ))}
            </Column>
            <Row gap="xs">
              {channelKinds.map(kind => (
                <ChannelIcon key={kind} kind={kind} size={20} label={getChannelName(kind)} />
              ))}
            </Row>
          </Column>
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={24}
            color={isSelected ? 'accent' : 'textMuted'}
          />
        </Row>
      </Panel>
    </Touchable>
  );
}
