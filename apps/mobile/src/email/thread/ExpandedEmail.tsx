import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Message } from '@/api/generated';
import { AttachmentRow } from '@/attachments';
import { useRetryMessage } from '@/chat';
import {
  Button,
  Column,
  Icon,
  InlineError,
  MIN_TOUCH_SIZE,
  Panel,
  Row,
  spacing,
  Text,
  Touchable,
} from '@/design';
import { formatListTime, useTimeZone } from '@/format';
import { getFailureText } from '@/outbox';

import { describeRecipients, EmailAddresses } from './EmailAddresses';
import { EmailBody } from './EmailBody';
import { ReplyActions } from './ReplyActions';
import { SenderAvatar } from './SenderAvatar';
import { SendStatus } from './SendStatus';
import { useSenderName } from './useSenderName';

interface ExpandedEmailProps {
  message: Message;
  /** Absent on the latest email, which stays open and takes its actions from the footer. */
  onCollapse?: () => void;
}

export function ExpandedEmail({ message, onCollapse }: ExpandedEmailProps) {
  const { t } = useTranslation('email');
  const timeZone = useTimeZone();
  const name = useSenderName(message);
  const retry = useRetryMessage();
  const [areAddressesShown, setAreAddressesShown] = useState(false);
  const { attachments, sendState } = message;
  return (
    <Panel
      testID="expanded-email"
      tone={sendState === 'failed' ? 'danger' : undefined}
      style={styles.panel}
    >
      <Touchable
        aria-expanded={areAddressesShown}
        accessibilityHint={t('thread.showDetails')}
        onPress={() => setAreAddressesShown(!areAddressesShown)}
        style={styles.header}
      >
        <SenderAvatar author={message.author} name={name} size={40} />
        <Column gap="none" fill>
          <Row>
            <Text weight="bold" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatListTime(message.createdAt, timeZone)}
            </Text>
          </Row>
          <Row gap="xs">
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.recipients}>
              {describeRecipients(message.toList, message.ccList)}
            </Text>
            <Icon icon={areAddressesShown ? ChevronUp : ChevronDown} size={14} color="textMuted" />
          </Row>
        </Column>
      </Touchable>
      {areAddressesShown && <EmailAddresses message={message} />}
      <EmailBody message={message} />
      {attachments.length > 0 && (
        <Column gap="sm">
          <Text variant="label" color="textMuted">
            {t('thread.attachmentCount', { count: attachments.length })}
          </Text>
          {attachments.map(attachment => (
            <AttachmentRow key={attachment.id} attachment={attachment} />
          ))}
        </Column>
      )}
      {sendState === 'failed' && (
        <InlineError
          message={getFailureText(message.failureReason)}
          onRetry={() => retry.mutate(message.id)}
        />
      )}
      {sendState && sendState !== 'failed' && (
        <SendStatus state={sendState === 'queued' ? 'queued' : 'sent'} />
      )}
      {onCollapse && (
        <Row justify="space-between">
          <Button
            variant="muted"
            icon={ChevronUp}
            label={t('thread.collapse')}
            onPress={onCollapse}
          />
          <ReplyActions message={message} isCompact />
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, gap: spacing.md },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { flex: 1 },
  recipients: { flexShrink: 1 },
});
