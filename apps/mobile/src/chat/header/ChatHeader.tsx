import ChevronDown from 'lucide-react-native/icons/chevron-down';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Conversation } from '@/api/generated';
import { getConversationTitle, useUpdateConversation } from '@/conversations';
import {
  Avatar,
  ChannelIcon,
  Divider,
  Icon,
  IconButton,
  MIN_TOUCH_SIZE,
  Row,
  spacing,
  StackHeader,
  Switch,
  Text,
  Touchable,
} from '@/design';
import { getFirstName } from '@/format';
import { useAppNavigation } from '@/navigation';
import { useMember } from '@/state';

import { AssigneeSheet } from './AssigneeSheet';
import { ConversationMenu } from './ConversationMenu';
import { useLeaveAsUnread } from './useLeaveAsUnread';

/** Below this width, in units of the text size, the AI switch drops its icon for the name. */
const WIDE_HEADER_WIDTH = 360;

export function ChatHeader({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const updateConversation = useUpdateConversation();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= WIDE_HEADER_WIDTH;
  const [openSheet, setOpenSheet] = useState<'assignee' | 'menu' | null>(null);
  const { id, contactId, channelKind, assigneeId, aiEnabled } = conversation;
  const title = getConversationTitle(conversation);
  const assignee = useMember(assigneeId);
  const unnamedAssignee = t(assigneeId ? 'authors.teammate' : 'header.unassigned');
  const assigneeName = assignee ? getFirstName(assignee.displayName) : unnamedAssignee;
  const leaveAsUnread = useLeaveAsUnread(id);
  const closeSheet = () => setOpenSheet(null);

  const actions = (
    <Row gap="xs" style={styles.actions}>
      {isWide && <Icon icon={Sparkles} size={16} color="assistantAccent" />}
      <Text aria-hidden variant="caption" weight="bold" color="assistantAccent">
        {t('header.ai')}
      </Text>
      <Switch
        label={t('header.aiSwitch')}
        value={aiEnabled}
        onValueChange={value => updateConversation.mutate({ id, aiEnabled: value })}
      />
      <IconButton
        icon={EllipsisVertical}
        label={t('header.menu')}
        onPress={() => setOpenSheet('menu')}
        style={styles.menuButton}
      />
    </Row>
  );

  return (
    <View>
      <StackHeader actions={actions}>
        <Row style={styles.identity}>
          <Touchable
            aria-label={t('header.openContact', { name: title })}
            onPress={() => navigation.navigate('ContactDetail', { contactId })}
            style={styles.avatar}
          >
            <Avatar name={conversation.contactName} size={38} />
          </Touchable>
          <Touchable
            aria-label={`${title}. ${t('header.assignee', { name: assigneeName })}`}
            onPress={() => setOpenSheet('assignee')}
            style={styles.names}
          >
            <Text variant="rowTitle" weight="bold" numberOfLines={1}>
              {title}
            </Text>
            <Row gap="xs">
              <ChannelIcon kind={channelKind} size={14} />
              <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.assignee}>
                {assigneeName}
              </Text>
              <Icon icon={ChevronDown} size={14} color="textMuted" />
            </Row>
          </Touchable>
        </Row>
      </StackHeader>
      <Divider />
      <AssigneeSheet
        conversation={conversation}
        isOpen={openSheet === 'assignee'}
        onClose={closeSheet}
      />
      <ConversationMenu
        conversation={conversation}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        onAssign={() => setOpenSheet('assignee')}
        extraAction={{
          icon: MessageSquareDot,
          label: t('menu.markUnread'),
          onPress: leaveAsUnread,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { marginLeft: -spacing.xs },
  avatar: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  names: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  assignee: { flexShrink: 1 },
  actions: { marginLeft: spacing.xs },
  menuButton: { marginLeft: -spacing.xs, marginRight: -spacing.sm },
});
