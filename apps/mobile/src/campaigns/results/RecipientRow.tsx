import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CampaignRecipient } from '@/api/generated';
import { getContactName } from '@/contacts';
import { Avatar, ListRow, SCREEN_MARGIN } from '@/design';
import { formatListTime, useTimeZone } from '@/format';
import { useAppNavigation } from '@/navigation';

interface RecipientRowProps {
  recipient: CampaignRecipient;
  isEmail: boolean;
}

/** Opens the conversation of a contact who was written to, and otherwise the contact. */
export function RecipientRow({ recipient, isEmail }: RecipientRowProps) {
  const { t } = useTranslation('campaigns');
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const { contactId, conversationId, failureReason, exclusionReason, repliedAt, state } = recipient;
  const name = recipient.name ?? '';
  const time = failureReason ? null : (repliedAt ?? recipient.queuedAt);

  function describeOutcome() {
    if (exclusionReason) {
      return t(`exclusions.${exclusionReason}`);
    }
    return failureReason
      ? t(`failures.${failureReason}`)
      : t(`recipientStates.${repliedAt ? 'replied' : state}`);
  }

  function openRecipient() {
    if (conversationId && !failureReason) {
      navigation.navigate(isEmail ? 'Email' : 'Chat', { conversationId });
    } else if (contactId) {
      navigation.navigate('ContactDetail', { contactId });
    }
  }

  return (
    <ListRow
      leading={<Avatar name={name} size={40} />}
      title={contactId ? getContactName({ ...recipient, name }) : t('recipients.erased')}
      subtitle={describeOutcome()}
      detail={time ? formatListTime(time, timeZone) : undefined}
      hasChevron={false}
      onPress={contactId ? openRecipient : undefined}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN },
});
