import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchNextPage } from '@/api/fetchNextPage';
import { messagesApi, type HistoryPosition } from '@/api/messagesApi';
import { messageKeys } from './messageCache';
import { shareItemsById } from './sortedPages';

function getHistoryOptions(conversationId: string, aroundMessageId?: string) {
  const initialPageParam: HistoryPosition = aroundMessageId ? { around: aroundMessageId } : {};
  return infiniteQueryOptions({
    queryKey: messageKeys.getWindowKey(conversationId, aroundMessageId),
    queryFn: ({ pageParam }) => messagesApi.list(conversationId, pageParam),
    initialPageParam,
    getNextPageParam: ({ nextCursor }): HistoryPosition | null =>
      nextCursor ? { cursor: nextCursor } : null,
    getPreviousPageParam: ({ newerCursor }): HistoryPosition | null =>
      newerCursor ? { newerCursor } : null,
    structuralSharing: shareItemsById,
    // A refetch that starts from a `newerCursor` page has no cursor to the older ones, so a window
    // around a message is loaded once, kept current by events and dropped when its screen closes.
    ...(aroundMessageId && { staleTime: 'static', gcTime: 0, meta: { persist: false } }),
  });
}

/** A conversation's messages, newest first: the latest ones, or those around `aroundMessageId`. */
export function useMessages(conversationId: string, aroundMessageId?: string) {
  const query = useInfiniteQuery(getHistoryOptions(conversationId, aroundMessageId));
  const pages = query.data?.pages;
  const messages = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);

  return {
    query,
    messages,
    loadOlder: () => void fetchNextPage(query),
    loadNewer: () => {
      if (query.hasPreviousPage) {
        void query.fetchPreviousPage({ cancelRefetch: false });
      }
    },
  };
}
