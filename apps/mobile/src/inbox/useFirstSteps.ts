import { useAssistantConfig } from '@/assistant';
import type { PlainRouteName } from '@/navigation/types';
import { hasIncompleteProfile, useChannels, useMembers, useSession } from '@/state';
import { listInboxChannels } from './channelStatus';

export interface FirstStep {
  name: 'profile' | 'channel' | 'assistant' | 'team';
  route: PlainRouteName;
  isDone: boolean;
}

/** An owner's set-up steps, derived from the workspace's data. Empty until that has loaded. */
export function useFirstSteps(): FirstStep[] {
  const account = useSession();
  const { data: channels } = useChannels();
  const { data: members } = useMembers();
  const { data: assistantConfig } = useAssistantConfig();
  if (!channels || !members || !assistantConfig) {
    return [];
  }
  return [
    { name: 'profile', route: 'ProfileWizard', isDone: !hasIncompleteProfile(account) },
    { name: 'channel', route: 'Channels', isDone: listInboxChannels(channels).length > 0 },
    { name: 'assistant', route: 'Assistant', isDone: assistantConfig.enabled },
    { name: 'team', route: 'Team', isDone: members.length > 1 },
  ];
}
