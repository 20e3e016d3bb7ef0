import { useTranslation } from 'react-i18next';

import { conversationsApi } from '@/api/conversationsApi';
import type { Attachment, Conversation } from '@/api/generated';
import { usePagedList } from '@/api/usePagedList';
import { getChannelName, getWindowMinutesLeft, useConversations } from '@/conversations';
import { useNow } from '@/format';
import { useChannels, useDebouncedValue } from '@/state';

import { getChannelProblem } from './limits';

export interface ForwardTarget {
  conversation: Conversation;
  /** Why the chat cannot take the attachment. */
  problem: string | null;
}

/** The chats whose contact matches `searchText`, most recent first. */
export function useForwardTargets(attachment: Attachment, searchText: string) {
  const { t } = useTranslation('attachments');
  const term = useDebouncedValue(searchText.trim());
  const recentList = useConversations({});
  const matchList = usePagedList({
    queryKey: ['conversations', 'search', term],
    fetchPage: (cursor, signal) => conversationsApi.search(term, cursor, signal),
    enabled: term !== '',
    isSearch: true,
  });
  const { query, items, loadMore } = term === '' ? recentList : matchList;
  const channels = useChannels().data;
  const now = useNow();

  function findProblem(conversation: Conversation): string | null {
    const { channelId, channelKind } = conversation;
    if (getWindowMinutesLeft(conversation, now) === 0) {
      return t('forward.windowClosed');
    }
    const rules = channels?.find(channel => channel.id === channelId)?.rules;
    return rules ? getChannelProblem(attachment, rules, getChannelName(channelKind)) : null;
  }

  const targets = items
    .filter(({ channelKind }) => channelKind !== 'email' && channelKind !== 'phone')
    .map((conversation): ForwardTarget => ({ conversation, problem: findProblem(conversation) }));

  return { query, targets, loadMore };
}
