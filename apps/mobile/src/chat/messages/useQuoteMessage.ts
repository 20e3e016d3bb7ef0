import type { Message } from '@/api/generated';
import { describeMessage, summarizeMessage } from '@/conversations';
import { useNative } from '@/native';

import { updateDraft } from '../composer/drafts';
import { useChatContext } from './ChatContext';
import { useAuthorName } from './useAuthorName';

/** A quoted note would reach the customer. */
export function canQuote({ kind, deletedAt }: Message): boolean {
  return kind !== 'note' && deletedAt === null;
}

/** Returns the function that makes the draft a reply to `message`. */
export function useQuoteMessage(message: Message): () => void {
  const { haptics } = useNative();
  const { channelKind, contactTitle } = useChatContext();
  const authorName = useAuthorName(message, contactTitle);
  return () => {
    const text = describeMessage(summarizeMessage(message), channelKind);
    haptics.trigger('selection');
    updateDraft(message.conversationId, { quote: { messageId: message.id, authorName, text } });
  };
}
