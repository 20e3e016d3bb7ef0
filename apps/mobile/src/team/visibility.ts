import { useSession } from '@/state';

/** Returns whether the server hides the deals and appointments of teammates from this member. */
export function useIsRestrictedAgent(): boolean {
  const { member, workspace } = useSession();
  return member.role === 'agent' && workspace.restrictAgents;
}
