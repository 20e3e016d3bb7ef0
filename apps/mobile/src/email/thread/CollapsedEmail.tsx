import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Message } from '@/api/generated';
import { describeMessage, summarizeMessage } from '@/conversations';
import { Icon, spacing, Text, Touchable } from '@/design';
import { formatListTime, useTimeZone } from '@/format';

import { SenderAvatar } from './SenderAvatar';
import { useSenderName } from './useSenderName';

interface CollapsedEmailProps {
  message: Message;
  onExpand: () => void;
}

export function CollapsedEmail({ message, onExpand }: CollapsedEmailProps) {
  const { t } = useTranslation('email');
  const timeZone = useTimeZone();
  const name = useSenderName(message);
  const snippet = describeMessage(summarizeMessage(message), 'email');
  return (
    <Touchable
      aria-label={t('thread.expand', { name, snippet })}
      aria-expanded={false}
      testID="collapsed-email"
      onPress={onExpand}
      style={styles.row}
    >
      <SenderAvatar author={message.author} name={name} size={26} />
      <Text weight="bold" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text color="textMuted" numberOfLines={1} style={styles.snippet}>
        {snippet}
      </Text>
      {message.sendState === 'failed' && <Icon icon={CircleAlert} size={14} color="danger" />}
      {message.attachments.length > 0 && <Icon icon={Paperclip} size={14} color="textMuted" />}
      <Text variant="caption" color="textMuted">
        {formatListTime(message.createdAt, timeZone)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { maxWidth: '36%' },
  snippet: { flex: 1 },
});
