import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import { useCallback } from 'react';
import type { Conversation } from '@/api/generated';
import { useToast, type SheetAction } from '@/design';
import { i18n } from '@/i18n';
import { useUpdateConversation } from './mutations';

type ChangeStatus = (conversation: Conversation, status: Conversation['status']) => void;

export const STATUSES = ['open', 'pending', 'closed'] as const;
export const STATUS_ICONS = { open: Inbox, pending: Hourglass, closed: CircleCheck };

/** Returns the function that changes a conversation's status and then offers to undo it. */
export function useStatusChange(): ChangeStatus {
  const showToast = useToast();
  const { mutate: update } = useUpdateConversation();
  return useCallback(
    ({ id, status: previousStatus }, status) => {
      const message = i18n.t(`inbox:statusChanged.${status}`);
      const onUndo = () => update({ id, status: previousStatus });
      update({ id, status }, { onSuccess: () => showToast({ message, onUndo }) });
    },
    [showToast, update],
  );
}

/** One menu action for each status that the conversation does not have. */
export function listStatusActions(
  conversation: Conversation,
  changeStatus: ChangeStatus,
): SheetAction[] {
  return STATUSES.filter(status => status !== conversation.status).map(status => ({
    icon: STATUS_ICONS[status],
    label: i18n.t(`inbox:setStatus.${status}`),
    onPress: () => changeStatus(conversation, status),
  }));
}
