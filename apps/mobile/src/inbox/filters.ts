import type { ConversationFilter } from '@/api/conversationsApi';
import type { Conversation } from '@/api/generated';

export const SCOPES = ['all', 'mine', 'unassigned', 'ai'] as const;

export interface InboxFilters {
  scope: (typeof SCOPES)[number];
  status: Conversation['status'];
  channelKind: Conversation['channelKind'] | null;
  isStarredOnly: boolean;
}

export const DEFAULT_FILTERS: InboxFilters = {
  scope: 'all',
  status: 'open',
  channelKind: null,
  isStarredOnly: false,
};

/** Whether anything but the status narrows the list. */
export function isNarrowed({ scope, channelKind, isStarredOnly }: InboxFilters): boolean {
  return scope !== 'all' || channelKind !== null || isStarredOnly;
}

/** A starred conversation is listed in any status. */
export function buildConversationFilter(filters: InboxFilters): ConversationFilter {
  const { scope, status, channelKind, isStarredOnly } = filters;
  return {
    ...(isStarredOnly ? { starred: true } : { status }),
    ...(channelKind && { channelKind }),
    ...((scope === 'mine' || scope === 'unassigned') && { assignee: scope }),
    ...(scope === 'ai' && { aiEnabled: true }),
  };
}
