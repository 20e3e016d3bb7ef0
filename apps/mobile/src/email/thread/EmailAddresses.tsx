import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Message } from '@/api/generated';
import { Column, radius, Row, spacing, Text, useTheme } from '@/design';
import { formatDateTime, useTimeZone } from '@/format';
import { i18n } from '@/i18n';

function joinLocalParts(addresses: readonly string[]): string {
  return addresses.map(address => address.split('@')[0]).join(', ');
}

/** `para ventas, con copia a compras` */
export function describeRecipients(to: readonly string[], cc: readonly string[]): string {
  const names = joinLocalParts(to) || i18n.t('email:thread.hiddenRecipients');
  return cc.length > 0
    ? i18n.t('email:thread.toWithCopy', { names, copyNames: joinLocalParts(cc) })
    : i18n.t('email:thread.to', { names });
}

interface EmailAddressesProps {
  message: Message;
}

export function EmailAddresses({ message }: EmailAddressesProps) {
  const { t } = useTranslation('email');
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const rows = [
    [t('thread.from'), message.details.email?.fromAddress],
    [t('thread.replyTo'), message.details.email?.replyToAddress],
    [t('compose.to'), message.toList.join('\n')],
    [t('compose.cc'), message.ccList.join('\n')],
    [t('thread.date'), formatDateTime(message.createdAt, timeZone)],
  ].filter(([, value]) => value);
  return (
    <Column gap="sm" style={[styles.box, { backgroundColor: colors.background }]}>
      {rows.map(([label, value]) => (
        <Row key={label} align="flex-start">
          <Text variant="caption" color="textMuted" style={styles.label}>
            {label}
          </Text>
          <Text variant="caption" selectable style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.md, borderRadius: radius.control },
  label: { width: '24%', flexShrink: 0 },
  value: { flex: 1, minWidth: 0 },
});
