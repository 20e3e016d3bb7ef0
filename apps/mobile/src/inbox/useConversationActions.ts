import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '@/api/generated';
import {
  useMarkRead,
  useMarkUnread,
  useOpenConversation,
  useUpdateConversation,
} from '@/conversations';
import { useToast } from '@/design';
import { useSession } from '@/state';

export type ConversationActions = ReturnType<typeof useConversationActions>;

/** What a row and its menu can do. The object is stable, so that rows stay memoised. */
export function useConversationActions() {
  const { t } = useTranslation('inbox');
  const memberId = useSession().member.id;
  const showToast = useToast();
  const open = useOpenConversation();
  const { mutate: update } = useUpdateConversation();
  const { mutate: markRead } = useMarkRead();
  const { mutate: markUnread } = useMarkUnread();

  return useMemo(
    () => ({
      open,
      toggleRead: ({ id, unread }: Conversation) => (unread > 0 ? markRead : markUnread)({ id }),
      toggleStar: ({ id, starred }: Conversation) => update({ id, starred: !starred }),
      assignToSelf: ({ id }: Conversation) => update({ id, assigneeId: memberId }),
      setStatus({ id, status: previousStatus }: Conversation, status: Conversation['status']) {
        const onUndo = () => update({ id, status: previousStatus });
        update(
          { id, status },
          { onSuccess: () => showToast({ message: t(`statusChanged.${status}`), onUndo }) },
        );
      },
    }),
    [markRead, markUnread, memberId, open, showToast, t, update],
  );
}
