import { useCallback } from 'react';
import type { Conversation } from '@/api/generated';
import { useAppNavigation } from '@/navigation';

type OpenConversation = (
  conversation: Pick<Conversation, 'id' | 'channelKind'>,
  messageId?: string,
) => void;

export function getConversationRoute({ channelKind }: Pick<Conversation, 'channelKind'>) {
  return channelKind === 'email' ? 'Email' : 'Chat';
}

/** Returns the function that opens a conversation's screen, optionally at one message. */
export function useOpenConversation(): OpenConversation {
  const navigation = useAppNavigation();
  return useCallback(
    (conversation, messageId) =>
      navigation.navigate(getConversationRoute(conversation), {
        conversationId: conversation.id,
        messageId,
      }),
    [navigation],
  );
}
