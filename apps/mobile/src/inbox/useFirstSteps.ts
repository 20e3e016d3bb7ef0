import { useQuery } from '@tanstack/react-query';
import { firstStepsApi } from '@/api/firstStepsApi';
import { useHasRoute } from '@/navigation';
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
  const hasAssistant = useHasRoute('Assistant');
  const { data: isAssistantTrained } = useQuery({
    queryKey: ['assistant', 'isTrained'],
    queryFn: () => firstStepsApi.isAssistantTrained(),
  });
  if (!channels || !members || isAssistantTrained === undefined) {
    return [];
  }
  const steps: FirstStep[] = [
    { name: 'profile', route: 'ProfileWizard', isDone: !hasIncompleteProfile(account) },
    { name: 'channel', route: 'Channels', isDone: listInboxChannels(channels).length > 0 },
    { name: 'assistant', route: 'Assistant', isDone: isAssistantTrained },
    { name: 'team', route: 'Team', isDone: members.length > 1 },
  ];
  return steps.filter(step => step.name !== 'assistant' || hasAssistant);
}
