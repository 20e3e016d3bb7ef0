import Paperclip from 'lucide-react-native/icons/paperclip';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Conversation } from '@/api/generated';
import {
  getChannelName,
  getConversationTitle,
  getWindowMinutesLeft,
  WINDOW_WARNING_MINUTES,
} from '@/conversations';
import {
  Avatar,
  Badge,
  CountBadge,
  Icon,
  Row,
  SCREEN_MARGIN,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/design';
import { formatCoarseMinutes, formatListTime, useTimeZone } from '@/format';
import { i18n } from '@/i18n';
import { useMember } from '@/state';
import { useRowSnippet } from './useRowSnippet';

/** "Quedan 2 h" during the last hours in which the channel accepts a free-form reply. */
function getWindowWarning(conversation: Conversation, now: number): string | null {
  const minutes = getWindowMinutesLeft(conversation, now);
  if (!minutes || minutes > WINDOW_WARNING_MINUTES || conversation.status === 'closed') {
    return null;
  }
  const count = minutes < 60 ? minutes : Math.floor(minutes / 60);
  return i18n.t('inbox:row.windowRemaining', { count, time: formatCoarseMinutes(minutes) });
}

interface RowSummaryProps {
  conversation: Conversation;
  now: number;
  disabled: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export function RowSummary({ conversation, now, ...touchableProps }: RowSummaryProps) {
  const { t } = useTranslation('inbox');
  const { colors } = useTheme();
  const { lastMessage, unread, aiEnabled, starred, channelKind } = conversation;
  const assignee = useMember(conversation.assigneeId);
  const snippet = useRowSnippet(conversation);

  const title = getConversationTitle(conversation);
  const time = formatListTime(conversation.lastMessageAt, useTimeZone(), now);
  const windowWarning = getWindowWarning(conversation, now);
  const hasAttachment = channelKind === 'email' && Boolean(lastMessage?.mediaKind);
  const isUnread = unread > 0;
  const snippetColor = isUnread ? 'text' : 'textMuted';
  const label = [
    title,
    getChannelName(channelKind),
    isUnread && t('row.unread', { count: unread }),
    snippet.status?.label,
    snippet.text,
    time,
    windowWarning,
    aiEnabled && t('row.aiHandled'),
    assignee && t('row.assignedTo', { name: assignee.displayName }),
    starred && t('row.starred'),
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      {...touchableProps}
      style={[styles.summary, { borderColor: colors.border }]}
    >
      <Row>
        <Text
          variant="rowTitle"
          weight={isUnread ? 'bold' : 'semiBold'}
          numberOfLines={1}
          style={styles.fill}
        >
          {title}
        </Text>
        {starred && <Icon icon={Star} size={13} color="warning" isFilled />}
        <Text
          variant="caption"
          weight={isUnread ? 'bold' : 'medium'}
          color={isUnread ? 'accent' : 'textMuted'}
        >
          {time}
        </Text>
      </Row>
      <Row style={styles.secondLine}>
        <Row fill gap="xs">
          {snippet.icon && (
            <Icon icon={snippet.icon} size={15} color={snippet.status?.color ?? snippetColor} />
          )}
          {snippet.status && (
            <Text weight="bold" color={snippet.status.color}>
              {snippet.status.label}
            </Text>
          )}
          <Text color={snippetColor} numberOfLines={1} style={styles.fill}>
            {snippet.text}
          </Text>
        </Row>
        {hasAttachment && <Icon icon={Paperclip} size={15} color="textMuted" />}
        {windowWarning ? <Badge label={windowWarning} tone="warning" /> : null}
        {aiEnabled && !windowWarning && (
          <Badge label={t('row.ai')} tone="assistant" icon={Sparkles} />
        )}
        {assignee && <Avatar name={assignee.displayName} size={20} />}
        {isUnread && <CountBadge count={unread} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: 74,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingRight: SCREEN_MARGIN,
    borderBottomWidth: 1,
  },
  secondLine: { minHeight: 22, gap: 6 },
  fill: { flex: 1 },
});
