import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { ConversationFilter } from '@/api/conversationsApi';
import type { Conversation, Message } from '@/api/generated';
import { setSession } from '@/state/sessionStore';
import { createConversation, createId, createMessage, createSession } from '@test/factories';
import { createTestQueryClient } from '@test/render';
import { conversationKeys, storeConversation } from './conversationCache';
import { addMessage, messageKeys, storeMessage } from './messageCache';
import { shareItemsById, type SortedPages } from './sortedPages';

const session = createSession();
const conversationId = createId();
const historyKey = messageKeys.getWindowKey(conversationId);
let client: QueryClient;

const getTimestamp = (clockTime: string) => `2027-02-18T${clockTime}:00-05:00`;
const createMessageAt = (clockTime: string) =>
  createMessage({ conversationId, createdAt: getTimestamp(clockTime) });
const createConversationAt = (clockTime: string) =>
  createConversation({ lastMessageAt: getTimestamp(clockTime) });

function seedPage(queryKey: QueryKey, items: object[], cursors: object = {}) {
  client.setQueryDefaults(queryKey, { structuralSharing: shareItemsById });
  client.setQueryData(queryKey, {
    pages: [{ items, nextCursor: null, ...cursors }],
    pageParams: [null],
  });
}

function getItems<Item>(queryKey: QueryKey): Item[] {
  return client.getQueryData<SortedPages<Item>>(queryKey)?.pages.flatMap(page => page.items) ?? [];
}

beforeEach(() => {
  client = createTestQueryClient();
  setSession(session);
});

describe('message history', () => {
  it('sorts a late message by its timestamp', () => {
    const [newer, late, older] = ['09:05', '09:00', '08:00'].map(createMessageAt) as [
      Message,
      Message,
      Message,
    ];
    seedPage(historyKey, [newer, older]);

    storeMessage(client, late);

    expect(getItems(historyKey)).toEqual([newer, late, older]);
  });

  it('stores a replayed message once', () => {
    const message = createMessageAt('09:00');
    seedPage(historyKey, [message]);

    storeMessage(client, message);

    expect(getItems(historyKey)).toEqual([message]);
  });

  it('keeps the identity of the other messages', () => {
    const older = createMessageAt('08:00');
    seedPage(historyKey, [older]);

    storeMessage(client, createMessageAt('09:00'));

    expect(getItems(historyKey)[1]).toBe(older);
  });

  it("keeps a delivery state that arrived before the send's response", () => {
    const message = createMessageAt('09:00');
    seedPage(historyKey, [{ ...message, sendState: 'delivered' }]);

    addMessage(client, { ...message, sendState: 'queued' });

    expect(getItems(historyKey)).toMatchObject([{ sendState: 'delivered' }]);
  });

  it('leaves a new message out of a window that has newer pages to load', () => {
    const older = createMessageAt('08:00');
    seedPage(historyKey, [older], { newerCursor: 'newer' });

    storeMessage(client, createMessageAt('09:00'));

    expect(getItems(historyKey)).toEqual([older]);
  });
});

describe('conversation lists', () => {
  const openKey = conversationKeys.getListKey({ status: 'open' });

  it('moves a conversation with a new message to the top', () => {
    const first = createConversationAt('10:00');
    const second = createConversationAt('09:00');
    seedPage(openKey, [first, second]);
    const updated = { ...second, lastMessageAt: getTimestamp('11:00') };

    storeConversation(client, updated);

    expect(getItems(openKey)).toEqual([updated, first]);
  });

  it('leaves out a conversation that belongs to a page not yet loaded', () => {
    const loaded = createConversationAt('10:00');
    seedPage(openKey, [loaded], { nextCursor: 'older' });

    storeConversation(client, createConversationAt('08:00'));

    expect(getItems(openKey)).toEqual([loaded]);
  });

  const filterCases: [ConversationFilter, Partial<Conversation>][] = [
    [{ status: 'closed' }, { status: 'closed' }],
    [{ assignee: 'mine' }, { assigneeId: session.member.id }],
    [{ channelKind: 'telegram' }, { channelKind: 'telegram' }],
    [{ aiEnabled: true }, { aiEnabled: true }],
    [{ starred: true }, { starred: true }],
  ];

  it.each(filterCases)('adds a conversation that now matches %j', (filter, changes) => {
    const queryKey = conversationKeys.getListKey(filter);
    seedPage(queryKey, []);
    const conversation = createConversation(changes);

    storeConversation(client, conversation);

    expect(getItems(queryKey)).toEqual([conversation]);
  });

  it.each(filterCases)('removes a conversation that no longer matches %j', (filter, changes) => {
    const queryKey = conversationKeys.getListKey(filter);
    const conversation = createConversation();
    seedPage(queryKey, [{ ...conversation, ...changes }]);

    storeConversation(client, conversation);

    expect(getItems(queryKey)).toEqual([]);
  });
});
