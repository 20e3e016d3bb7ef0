import { useCallback } from 'react';
import type { SessionTokens } from '@/api/generated';
import { authApi } from '@/api/authApi';
import { createTokens } from '@/api/tokens';
import { useNative } from '@/native';
import { useSession } from '@/state';
import { claimLocalData, clearAccountData } from '@/state/accountCleanup';
import { setSession } from '@/state/sessionStore';

/** Returns the function that signs in with the response of a login, sign-up or join request. */
export function useStartSession(): (response: SessionTokens) => Promise<void> {
  const native = useNative();
  return useCallback(
    async response => {
      const { member, workspace } = response;
      await claimLocalData(native, member.id);
      setSession({ member, workspace, tokens: createTokens(response) });
    },
    [native],
  );
}

/** Returns the function that signs out and deletes the member's data from this device. */
export function useSignOut(): () => Promise<void> {
  const native = useNative();
  const memberId = useSession().member.id;
  return useCallback(async () => {
    // Signing out must also work offline; the server's session then ends when its token expires.
    await authApi.logOut().catch(() => undefined);
    setSession(null);
    await clearAccountData(native, memberId);
  }, [memberId, native]);
}
