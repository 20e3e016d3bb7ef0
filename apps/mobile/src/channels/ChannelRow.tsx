import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { getChannelName } from '@/conversations';
import { ChannelIcon, Column, Icon, Panel, Row, Text, Touchable } from '@/design';
import type { MessagingChannel } from './kinds';
import { StatusBadge } from './StatusBadge';

interface ChannelRowProps {
  channel: MessagingChannel;
  onPress: () => void;
}

export function ChannelRow({ channel, onPress }: ChannelRowProps) {
  const { t } = useTranslation('channels');
  const name = getChannelName(channel.kind);
  const description = channel.displayName ?? t(`summaries.${channel.kind}`);
  return (
    <Touchable
      aria-label={`${name}, ${t(`statuses.${channel.status}`)}, ${description}`}
      onPress={onPress}
    >
      <Panel tone={channel.status === 'error' ? 'danger' : undefined}>
        <Row gap="md">
          <ChannelIcon kind={channel.kind} size={44} />
          <Column fill gap="xs">
            <Row wrap justify="space-between" gap="xs">
              <Text variant="rowTitle" weight="bold">
                {name}
              </Text>
              <StatusBadge status={channel.status} />
            </Row>
            <Text color="textMuted" numberOfLines={2}>
              {description}
            </Text>
          </Column>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Row>
      </Panel>
    </Touchable>
  );
}
