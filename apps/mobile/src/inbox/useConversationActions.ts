import { useMemo } from 'react';
import type { Conversation } from '@/api/generated';
import {
  useMarkRead,
  useMarkUnread,
  useOpenConversation,
  useStatusChange,
  useUpdateConversation,
} from '@/conversations';
import { useSession } from '@/state';

export type ConversationActions = ReturnType<typeof useConversationActions>;

/** What a row and its menu can do. The object is stable, so that rows stay memoised. */
export function useConversationActions() {
  const memberId = useSession().member.id;
  const changeStatus = useStatusChange();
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
      changeStatus,
    }),
    [changeStatus, markRead, markUnread, memberId, open, update],
  );
}
