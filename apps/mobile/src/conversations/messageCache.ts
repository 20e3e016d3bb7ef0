import type { QueryClient } from '@tanstack/react-query';
import type { Message } from '@/api/generated';
import { patchQueries } from '@/state/patchQueries';
import { createNewestFirstOrder, findItem, upsertItem, type SortedPages } from './sortedPages';

export const messageKeys = {
  /** The prefix of every cached window of one conversation's history. */
  getHistoryKey: (conversationId: string) => ['messages', 'history', conversationId],
  getWindowKey: (conversationId: string, aroundMessageId?: string) => [
    ...messageKeys.getHistoryKey(conversationId),
    aroundMessageId ?? 'latest',
  ],
};

const precedes = createNewestFirstOrder<Message>(message => message.createdAt);

function patchHistory(
  client: QueryClient,
  message: Message,
  patch: (data: SortedPages<Message>) => SortedPages<Message>,
): void {
  patchQueries(client, messageKeys.getHistoryKey(message.conversationId), patch);
}

/** Adds or replaces the message. The other messages keep their object identity. */
export function storeMessage(client: QueryClient, message: Message): void {
  patchHistory(client, message, data => upsertItem(data, message, precedes));
}

/**
 * Adds the message unless it is cached. Use it for the response to a send, which can arrive after
 * the socket has reported a later state.
 */
export function addMessage(client: QueryClient, message: Message): void {
  patchHistory(client, message, data =>
    findItem(data, message.id) ? data : upsertItem(data, message, precedes),
  );
}
