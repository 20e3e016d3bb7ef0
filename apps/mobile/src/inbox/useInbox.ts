import { useState } from 'react';
import { useConversationCounts, useConversations } from '@/conversations';
import { useChannels } from '@/state';
import { listInboxChannels } from './channelStatus';
import { buildConversationFilter, DEFAULT_FILTERS, type InboxFilters } from './filters';

export function useInbox() {
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const list = useConversations(buildConversationFilter(filters));
  const channelsQuery = useChannels();
  const needsChannel =
    channelsQuery.data !== undefined && listInboxChannels(channelsQuery.data).length === 0;
  // Conversations outlive their channel's connection, and the filters must still reach them.
  const history = useConversations({}, { enabled: needsChannel });

  return {
    filters,
    list,
    needsChannel,
    /** Which empty state applies depends on the channels. */
    isLoadingChannels: channelsQuery.isLoading,
    isNewWorkspace: needsChannel && history.items.length === 0,
    changeFilters: (changes: Partial<InboxFilters>) => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters(DEFAULT_FILTERS),
  };
}

export function useUnreadConversationCount(): number {
  return useConversationCounts('open').data?.unread ?? 0;
}
