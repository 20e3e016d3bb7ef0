import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import Headphones from 'lucide-react-native/icons/headphones';
import ImageIcon from 'lucide-react-native/icons/image';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import Mic from 'lucide-react-native/icons/mic';
import Paperclip from 'lucide-react-native/icons/paperclip';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Sticker from 'lucide-react-native/icons/sticker';
import Video from 'lucide-react-native/icons/video';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Conversation } from '@/api/generated';
import { getChannelName, getConversationTitle } from '@/conversations';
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
import { formatListTime, useTimeZone } from '@/format';
import { useMember, useSession } from '@/state';
import { getRowSnippet, getWindowWarning } from './rowContent';
import { SwipeRow } from './SwipeRow';
import type { ConversationActions } from './useConversationActions';

const MEDIA_ICONS = {
  image: ImageIcon,
  video: Video,
  audio: Headphones,
  voice: Mic,
  sticker: Sticker,
  document: FileText,
};

interface ConversationRowProps {
  conversation: Conversation;
  now: number;
  actions: ConversationActions;
  onOpenMenu: (conversation: Conversation) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  now,
  actions,
  onOpenMenu,
}: ConversationRowProps) {
  const { t } = useTranslation('inbox');
  const isUnread = conversation.unread > 0;
  const isClosed = conversation.status === 'closed';

  return (
    <SwipeRow
      leadingAction={{
        label: t(isUnread ? 'actions.read' : 'actions.unread'),
        icon: isUnread ? MailOpen : MessageSquareDot,
        color: 'accent',
        onTrigger: () => actions.toggleRead(conversation),
      }}
      trailingAction={{
        label: t(isClosed ? 'actions.reopen' : 'actions.close'),
        icon: isClosed ? RotateCcw : CircleCheck,
        color: 'success',
        onTrigger: () => actions.setStatus(conversation, isClosed ? 'open' : 'closed'),
      }}
    >
      <Row gap="none" align="stretch">
        <Touchable
          aria-label={t('row.options')}
          accessibilityHint={getConversationTitle(conversation)}
          onPress={() => onOpenMenu(conversation)}
          style={styles.avatar}
        >
          <Avatar name={conversation.contactName} channel={conversation.channelKind} />
        </Touchable>
        <RowSummary
          conversation={conversation}
          now={now}
          onPress={() => actions.open(conversation)}
          onLongPress={() => onOpenMenu(conversation)}
        />
      </Row>
    </SwipeRow>
  );
});

interface RowSummaryProps {
  conversation: Conversation;
  now: number;
  onPress: () => void;
  onLongPress: () => void;
}

function RowSummary({ conversation, now, onPress, onLongPress }: RowSummaryProps) {
  const { t } = useTranslation('inbox');
  const { colors } = useTheme();
  const { lastMessage, unread, aiEnabled, starred, channelKind } = conversation;
  const assignee = useMember(conversation.assigneeId);
  const author = useMember(lastMessage?.authorId);

  const title = getConversationTitle(conversation);
  const snippet = getRowSnippet(conversation, author, useSession().member.id);
  const time = formatListTime(conversation.lastMessageAt, useTimeZone(), now);
  const windowWarning = getWindowWarning(conversation, now);
  const hasFailed = lastMessage?.sendState === 'failed';
  const mediaKind = lastMessage?.isDeleted ? null : lastMessage?.mediaKind;
  const isUnread = unread > 0;
  const snippetColor = isUnread ? 'text' : 'textMuted';
  const label = [
    title,
    getChannelName(channelKind),
    isUnread && t('row.unread', { count: unread }),
    hasFailed && t('row.failed'),
    snippet,
    time,
    windowWarning,
    aiEnabled && t('row.aiHandled'),
    assignee && t('row.assignedTo', { name: assignee.displayName }),
    starred && t('row.starred'),
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      onLongPress={onLongPress}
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
          {hasFailed && <Icon icon={CircleAlert} size={15} color="danger" />}
          {mediaKind && channelKind !== 'email' && (
            <Icon icon={MEDIA_ICONS[mediaKind]} size={15} color={snippetColor} />
          )}
          <Text color={snippetColor} numberOfLines={1} style={styles.fill}>
            {snippet}
          </Text>
        </Row>
        {mediaKind && channelKind === 'email' && (
          <Icon icon={Paperclip} size={15} color="textMuted" />
        )}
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
  avatar: { justifyContent: 'center', paddingLeft: SCREEN_MARGIN, paddingRight: spacing.md },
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
