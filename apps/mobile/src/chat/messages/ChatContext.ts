import { createContext, useContext } from 'react';

import type { Conversation, Message } from '@/api/generated';

/** What every row shares. It must not change when a message arrives, or every row renders again. */
export interface ChatContextValue {
  channelKind: Conversation['channelKind'];
  contactTitle: string;
  openMenu: (message: Message, attachmentId?: string) => void;
  jumpToMessage: (messageId: string) => void;
}

export const ChatContext = createContext<ChatContextValue | null>(null);

export function useChatContext(): ChatContextValue {
  const value = useContext(ChatContext);
  if (!value) {
    throw new Error('useChatContext requires a MessageList ancestor');
  }
  return value;
}
