import { useQuery } from '@tanstack/react-query';
import { authApi } from '@/api/authApi';
import { getSession, updateSession } from '@/state';

export const ACCOUNT_QUERY_KEY = ['account'];

async function refreshAccount() {
  const account = await authApi.getAccount();
  if (getSession()?.member.id === account.member.id) {
    updateSession(account);
  }
  return account;
}

/** Keeps the stored member and workspace current, such as after a change of role. */
export function AccountSync(): null {
  useQuery({ queryKey: ACCOUNT_QUERY_KEY, queryFn: refreshAccount, meta: { persist: false } });
  return null;
}
