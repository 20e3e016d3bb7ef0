import type { QueryClient } from '@tanstack/react-query';
import type { Channel, Message, ServerFrame } from '@/api/generated';
import {
  conversationKeys,
  findCachedConversation,
  removeConversation,
  storeConversation,
  storeMessage,
  summarizeMessage,
} from '@/conversations';
import { CHANNELS_QUERY_KEY } from '@/state';
import { patchQueries } from '@/state/patchQueries';
import { clearTyping, showTyping } from './typing';

function storeChannel(client: QueryClient, channel: Channel): void {
  patchQueries<Channel[]>(client, CHANNELS_QUERY_KEY, channels =>
    channels.some(({ id }) => id === channel.id)
      ? channels.map(other => (other.id === channel.id ? channel : other))
      : [...channels, channel],
  );
}

/** Carries a delivery state, an edit or a deletion to the Inbox row that shows the message. */
function updateLastMessage(client: QueryClient, message: Message): void {
  const conversation = findCachedConversation(client, message.conversationId);
  if (conversation?.lastMessage?.id === message.id) {
    storeConversation(client, { ...conversation, lastMessage: summarizeMessage(message) });
  }
}

/** Applies a frame to the cached data. Returns the keys of the queries that must be refetched. */
export function applyFrame(client: QueryClient, frame: ServerFrame): string[][] {
  switch (frame.type) {
    case 'message.new':
      storeMessage(client, frame.message);
      storeConversation(client, frame.conversation);
      clearTyping(frame.conversation.id, frame.message.authorId);
      return [conversationKeys.counts];
    case 'message.state':
      storeMessage(client, frame.message);
      updateLastMessage(client, frame.message);
      return [];
    case 'conversation.updated':
      storeConversation(client, frame.conversation);
      return [conversationKeys.counts];
    case 'conversation.removed':
      removeConversation(client, frame.conversationId);
      return [conversationKeys.counts];
    case 'channel.status':
      storeChannel(client, frame.channel);
      return [];
    case 'resource.changed':
      return [[frame.resource]];
    case 'typing':
      showTyping(frame.conversationId, frame.memberId);
      return [];
    case 'ready':
    case 'ping':
      return [];
  }
}
