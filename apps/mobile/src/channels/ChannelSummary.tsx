import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChannelIcon, Column, spacing, Text } from '@/design';
import type { ChatChannel } from './kinds';
import { StatusBadge } from './StatusBadge';

export function ChannelSummary({ channel }: { channel: ChatChannel }) {
  const { t } = useTranslation('channels');
  return (
    <Column align="center" gap="md" style={styles.summary}>
      <ChannelIcon kind={channel.kind} size={64} />
      <Text variant="heading" align="center" selectable>
        {channel.displayName ?? t(`summaries.${channel.kind}`)}
      </Text>
      <View>
        <StatusBadge status={channel.status} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.sm },
});
