import type { QueryClient } from '@tanstack/react-query';
import type { ConversationFilter } from '@/api/conversationsApi';
import type { Conversation } from '@/api/generated';
import { getSession } from '@/state';
import { patchQueries } from '@/state/patchQueries';
import { messageKeys } from './messageCache';
import {
  createNewestFirstOrder,
  findItem,
  removeItem,
  upsertItem,
  type SortedPages,
} from './sortedPages';

export const conversationKeys = {
  lists: ['conversations', 'list'],
  counts: ['conversations', 'counts'],
  getListKey: (filter: ConversationFilter) => ['conversations', 'list', filter],
  getDetailKey: (id: string) => ['conversations', 'detail', id],
};

const precedes = createNewestFirstOrder<Conversation>(conversation => conversation.lastMessageAt);

/** Mirrors the server's list filter, so that an event can update a list without a request. */
export function matchesFilter(
  conversation: Conversation,
  { assignee, ...expectedFields }: ConversationFilter,
  memberId: string | undefined,
): boolean {
  const fieldNames = Object.keys(expectedFields) as (keyof typeof expectedFields)[];
  return (
    conversation.lastMessage !== null &&
    (!assignee || conversation.assigneeId === (assignee === 'mine' ? memberId : null)) &&
    fieldNames.every(name => [undefined, conversation[name]].includes(expectedFields[name]))
  );
}

/** The most recently updated copy of the conversation in any query. */
export function findCachedConversation(client: QueryClient, id: string): Conversation | undefined {
  const cache = client.getQueryCache();
  const detail = client.getQueryState<Conversation>(conversationKeys.getDetailKey(id));
  const copies = cache.findAll({ queryKey: conversationKeys.lists }).map(({ state }) => ({
    data: findItem(state.data as SortedPages<Conversation> | undefined, id),
    dataUpdatedAt: state.dataUpdatedAt,
  }));
  return [...(detail ? [detail] : []), ...copies]
    .filter(copy => copy.data)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0]?.data;
}

/** Updates the conversation wherever it is cached, and moves it into or out of each list. */
export function storeConversation(client: QueryClient, conversation: Conversation): void {
  const memberId = getSession()?.member.id;
  patchQueries(client, conversationKeys.getDetailKey(conversation.id), () => conversation);
  patchQueries<SortedPages<Conversation>>(client, conversationKeys.lists, (data, queryKey) =>
    matchesFilter(conversation, queryKey[2] as ConversationFilter, memberId)
      ? upsertItem(data, conversation, precedes)
      : removeItem(data, conversation.id),
  );
}

/** Forgets a conversation that was deleted or hidden. An open screen refetches and gets 404. */
export function removeConversation(client: QueryClient, id: string): void {
  patchQueries<SortedPages<Conversation>>(client, conversationKeys.lists, data =>
    removeItem(data, id),
  );
  void client.resetQueries({ queryKey: conversationKeys.getDetailKey(id) });
  void client.resetQueries({ queryKey: messageKeys.getHistoryKey(id) });
}
