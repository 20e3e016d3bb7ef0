import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Mail from 'lucide-react-native/icons/mail';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/generated';
import { AssigneeSheet, ConversationMenu, useLeaveAsUnread, useMarkReadWhileVisible } from '@/chat';
import { useUpdateConversation } from '@/conversations';
import { IconButton } from '@/design';
import { useNative } from '@/native';

interface ThreadActionsProps {
  conversation: Conversation;
}

export function ThreadActions({ conversation }: ThreadActionsProps) {
  const { t } = useTranslation('email');
  const { haptics } = useNative();
  const { mutate: updateConversation } = useUpdateConversation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'assign' | null>(null);
  const { id, starred, aiEnabled } = conversation;
  const leaveAsUnread = useLeaveAsUnread(id);
  useMarkReadWhileVisible(conversation);

  function toggleStar() {
    haptics.trigger('selection');
    updateConversation({ id, starred: !starred });
  }

  return (
    <>
      <IconButton
        icon={Star}
        label={t(starred ? 'actions.unstar' : 'actions.star')}
        color={starred ? 'warning' : 'text'}
        isFilled={starred}
        onPress={toggleStar}
      />
      <IconButton icon={Mail} label={t('actions.markUnread')} onPress={leaveAsUnread} />
      <IconButton
        icon={EllipsisVertical}
        label={t('actions.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <ConversationMenu
        conversation={conversation}
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        onAssign={() => setOpenSheet('assign')}
        extraAction={{
          icon: Sparkles,
          label: t(aiEnabled ? 'actions.disableAssistant' : 'actions.enableAssistant'),
          onPress: () => updateConversation({ id, aiEnabled: !aiEnabled }),
        }}
      />
      <AssigneeSheet
        conversation={conversation}
        isOpen={openSheet === 'assign'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
