import CircleCheck from 'lucide-react-native/icons/circle-check';
import ContactRound from 'lucide-react-native/icons/contact-round';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Mail from 'lucide-react-native/icons/mail';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/generated';
import { AssigneeSheet, useMarkReadWhileVisible } from '@/chat';
import { useMarkUnread, useUpdateConversation } from '@/conversations';
import { ActionSheet, IconButton } from '@/design';
import { useNative } from '@/native';
import { useAppNavigation } from '@/navigation';

interface ThreadActionsProps {
  conversation: Conversation;
}

export function ThreadActions({ conversation }: ThreadActionsProps) {
  const { t } = useTranslation('email');
  const { haptics } = useNative();
  const navigation = useAppNavigation();
  const { mutate: updateConversation } = useUpdateConversation();
  const { mutate: markUnread } = useMarkUnread();
  const [openSheet, setOpenSheet] = useState<'menu' | 'assign' | null>(null);
  const { id, contactId, starred, aiEnabled } = conversation;
  const isClosed = conversation.status === 'closed';
  useMarkReadWhileVisible(conversation);

  // Leaving comes first, because a thread that is on screen marks itself read again.
  function leaveAsUnread() {
    navigation.goBack();
    markUnread({ id });
  }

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
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        actions={[
          {
            icon: ContactRound,
            label: t('actions.viewContact'),
            onPress: () => navigation.navigate('ContactDetail', { contactId }),
          },
          {
            icon: UserRoundPlus,
            label: t('actions.assign'),
            onPress: () => setOpenSheet('assign'),
          },
          {
            icon: Sparkles,
            label: t(aiEnabled ? 'actions.disableAssistant' : 'actions.enableAssistant'),
            onPress: () => updateConversation({ id, aiEnabled: !aiEnabled }),
          },
          {
            icon: isClosed ? RotateCcw : CircleCheck,
            label: t(isClosed ? 'actions.reopen' : 'actions.close'),
            onPress: () => updateConversation({ id, status: isClosed ? 'open' : 'closed' }),
          },
        ]}
      />
      <AssigneeSheet
        conversation={conversation}
        isOpen={openSheet === 'assign'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
