import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/generated';
import { getConversationTitle, useMessages } from '@/conversations';
import { EmptyState, QueryView } from '@/design';
import { useTimeZone } from '@/format';
import { useNative } from '@/native';
import { useOutboxItems } from '@/outbox';

import { stopPlayback } from '../voice/playback';
import { ChatContext, type ChatContextValue } from './ChatContext';
import { ChatSkeleton } from './ChatSkeleton';
import { buildListRows, findUnreadMarker, type UnreadMarker } from './listRows';
import { MessageList, type MessageListHandle } from './MessageList';
import { MessageMenu, type MenuTarget } from './MessageMenu';

interface MessageHistoryProps {
  conversation: Conversation;
  /** Opens at this message instead of the latest. */
  messageId?: string;
}

/** The messages of a chat: loading states, paging, jumps and the long-press menu. */
export function MessageHistory({ conversation, messageId }: MessageHistoryProps) {
  const { t } = useTranslation('chat');
  const { haptics, player } = useNative();
  const timeZone = useTimeZone();
  const listRef = useRef<MessageListHandle>(null);
  const [menuTarget, setMenuTarget] = useState<MenuTarget | null>(null);
  // The latest message needs no window of its own, so a notification opens from the cache.
  const [anchorId, setAnchorId] = useState(
    messageId === conversation.lastMessage?.id ? undefined : messageId,
  );
  const { query, messages, loadOlder, loadNewer } = useMessages(conversation.id, anchorId);
  const outboxItems = useOutboxItems(conversation.id);
  const hasNewer = query.hasPreviousPage;
  const hasOlder = query.hasNextPage;

  // Opening the chat marks it as read, so the marker is placed once, from the state at opening.
  const [openedState] = useState(conversation);
  const [unreadMarker, setUnreadMarker] = useState<UnreadMarker | null>();
  if (unreadMarker === undefined && messages.some(({ id }) => id === openedState.lastMessage?.id)) {
    setUnreadMarker(findUnreadMarker(messages, openedState.unread));
  }

  const rows = useMemo(() => {
    const items = hasNewer ? [] : outboxItems;
    const allRows = buildListRows(messages, items, timeZone, unreadMarker ?? null);
    // The list holds its first visible row in place when a page is prepended. A leading day row
    // would stay first and take the reader to the top of the new page.
    return hasOlder ? allRows.slice(1) : allRows;
  }, [messages, hasNewer, hasOlder, outboxItems, timeZone, unreadMarker]);

  const jumpToLatest = useCallback(
    () => (hasNewer ? setAnchorId(undefined) : listRef.current?.scrollToEnd()),
    [hasNewer],
  );

  const queuedCountRef = useRef(outboxItems.length);
  useEffect(() => {
    if (outboxItems.length > queuedCountRef.current) {
      jumpToLatest();
    }
    queuedCountRef.current = outboxItems.length;
  }, [outboxItems.length, jumpToLatest]);

  useEffect(() => () => void stopPlayback(player), [player]);

  const isUnavailable = query.data === undefined && (query.isError || query.isPaused);

  // A window around a message is not cached, so without it the latest messages are shown.
  if (anchorId && isUnavailable) {
    setAnchorId(undefined);
  }

  const { channelKind } = conversation;
  const contactTitle = getConversationTitle(conversation);
  const context = useMemo<ChatContextValue>(
    () => ({
      channelKind,
      contactTitle,
      openMenu(message, attachmentId) {
        haptics.trigger('longPress');
        setMenuTarget({ message, attachmentId });
      },
      jumpToMessage(targetId) {
        if (!listRef.current?.scrollToMessage(targetId)) {
          setAnchorId(targetId);
        }
      },
    }),
    [channelKind, contactTitle, haptics],
  );

  // Queued messages stay visible in a chat whose history could not be loaded.
  const hasContent = query.data !== undefined || (isUnavailable && rows.length > 0);

  return (
    <ChatContext value={context}>
      <QueryView
        query={{ ...query, data: hasContent ? rows : undefined }}
        skeleton={<ChatSkeleton />}
        isEmpty={data => data.length === 0}
        empty={
          <EmptyState
            isCompact
            icon={MessageCircle}
            title={t('empty.title')}
            message={t('empty.message', { name: contactTitle })}
          />
        }
      >
        {data => (
          <MessageList
            key={anchorId}
            ref={listRef}
            rows={data}
            initialMessageId={anchorId}
            hasNewer={hasNewer}
            isLoadingOlder={query.isFetchingNextPage}
            onLoadOlder={loadOlder}
            onLoadNewer={loadNewer}
            onJumpToLatest={jumpToLatest}
          />
        )}
      </QueryView>
      {menuTarget && <MessageMenu {...menuTarget} onClose={() => setMenuTarget(null)} />}
    </ChatContext>
  );
}
