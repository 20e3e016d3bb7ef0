import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { getChannelName } from '@/conversations';
import { ChannelIcon, Column, Icon, Panel, Row, Text, Touchable } from '@/design';
import type { MessagingChannel } from './kinds';
import { StatusBadge } from './StatusBadge';

/** Below this width, in units of the text size, a status does not fit beside every name. */
const MIN_INLINE_STATUS_WIDTH = 350;

interface ChannelRowProps {
  channel: MessagingChannel;
  onPress: () => void;
}

export function ChannelRow({ channel, onPress }: ChannelRowProps) {
  const { t } = useTranslation('channels');
  const { width, fontScale } = useWindowDimensions();
  const isStatusInline = width / fontScale >= MIN_INLINE_STATUS_WIDTH;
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
              {isStatusInline && <StatusBadge status={channel.status} />}
            </Row>
            <Text color="textMuted" numberOfLines={2}>
              {description}
            </Text>
            {!isStatusInline && (
              <Row>
                <StatusBadge status={channel.status} />
              </Row>
            )}
          </Column>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Row>
      </Panel>
    </Touchable>
  );
}
