import { useMemo, type ReactNode } from 'react';
import { DEFAULT_TIME_ZONE, TimeZoneProvider } from '@/format';
import { QueryProvider } from './QueryProvider';
import { useSessionStore } from './sessionStore';
import { AccountContext } from './useSession';

/** Provides the account and its query cache. Its children remount when the member changes. */
export function AccountProvider({ children }: { children: ReactNode }) {
  const member = useSessionStore(state => state.session?.member);
  const workspace = useSessionStore(state => state.session?.workspace);
  const account = useMemo(
    () => (member && workspace ? { member, workspace } : null),
    [member, workspace],
  );

  return (
    <AccountContext.Provider value={account}>
      <QueryProvider key={member?.id} memberId={member?.id ?? null}>
        <TimeZoneProvider timeZone={workspace?.timezone ?? DEFAULT_TIME_ZONE}>
          {children}
        </TimeZoneProvider>
      </QueryProvider>
    </AccountContext.Provider>
  );
}
