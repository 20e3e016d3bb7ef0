import { useTranslation } from 'react-i18next';

import type { Attachment, Conversation } from '@/api/generated';
import { getChannelName, getConversationTitle, useConversations } from '@/conversations';
import { normalizeForSearch, useNow } from '@/format';
import { useChannels } from '@/state';

import { getChannelProblem } from './limits';

export interface ForwardTarget {
  conversation: Conversation;
  /** Why the chat cannot take the attachment. */
  problem: string | null;
}

/** The chats whose contact matches `searchText`, most recent first. */
export function useForwardTargets(attachment: Attachment, searchText: string) {
  const { t } = useTranslation('attachments');
  const { query, items, loadMore } = useConversations({});
  const channels = useChannels().data;
  const now = useNow();
  const term = normalizeForSearch(searchText);

  function findProblem({ channelId, channelKind, windowEndsAt }: Conversation): string | null {
    if (windowEndsAt !== null && Date.parse(windowEndsAt) <= now) {
      return t('forward.windowClosed');
    }
    const rules = channels?.find(channel => channel.id === channelId)?.rules;
    return rules ? getChannelProblem(attachment, rules, getChannelName(channelKind)) : null;
  }

  const targets = items
    .filter(({ channelKind }) => channelKind !== 'email' && channelKind !== 'phone')
    .filter(conversation => normalizeForSearch(getConversationTitle(conversation)).includes(term))
    .map((conversation): ForwardTarget => ({ conversation, problem: findProblem(conversation) }));

  return { query, targets, loadMore };
}
