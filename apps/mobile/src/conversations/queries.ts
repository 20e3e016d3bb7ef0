import { useQuery, useQueryClient } from '@tanstack/react-query';
import { conversationsApi, type ConversationFilter } from '@/api/conversationsApi';
import type { Conversation } from '@/api/generated';
import { usePagedList } from '@/api/usePagedList';
import { conversationKeys, findCachedConversation } from './conversationCache';
import { shareItemsById } from './sortedPages';

export function useConversations(filter: ConversationFilter, { enabled = true } = {}) {
  return usePagedList({
    queryKey: conversationKeys.getListKey(filter),
    fetchPage: cursor => conversationsApi.list(filter, cursor),
    enabled,
    structuralSharing: shareItemsById,
  });
}

export function useConversationCounts(status: Conversation['status']) {
  return useQuery({
    queryKey: [...conversationKeys.counts, status],
    queryFn: () => conversationsApi.count(status),
  });
}

/** Starts from the conversation's row in a cached list, so that it opens at once and offline. */
export function useConversation(id: string) {
  const client = useQueryClient();
  return useQuery({
    queryKey: conversationKeys.getDetailKey(id),
    queryFn: () => conversationsApi.get(id),
    initialData: () => findCachedConversation(client, id),
    initialDataUpdatedAt: 0,
  });
}
