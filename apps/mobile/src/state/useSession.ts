import { createContext, useContext } from 'react';
import type { Account } from './sessionStore';

const PROFILE_STEP_COUNT = 4;

// A context rather than the store: screens unmount with their provider and never see a null session.
export const AccountContext = createContext<Account | null>(null);

/** The signed-in member and their workspace. */
export function useSession(): Account {
  const account = useContext(AccountContext);
  if (account === null) {
    throw new Error('useSession must be called from a signed-in screen');
  }
  return account;
}

export function hasIncompleteProfile({ member, workspace }: Account): boolean {
  return member.role === 'owner' && workspace.profileStep < PROFILE_STEP_COUNT;
}
