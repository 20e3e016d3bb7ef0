import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { disconnectEmail, fetchEmailSetup, saveEmailAccount } from '@/api/emailsApi';

/** The server announces forwarding progress as a change of the resource `emailSetup`. */
const SETUP_QUERY_KEY = ['emailSetup'];

export function useEmailSetup() {
  return useQuery({ queryKey: SETUP_QUERY_KEY, queryFn: fetchEmailSetup, staleTime: 0 });
}

export function useSaveEmailAccount() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: saveEmailAccount,
    onSuccess: setup => client.setQueryData(SETUP_QUERY_KEY, setup),
  });
}

export function useDisconnectEmail() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: disconnectEmail,
    onSuccess: () => client.invalidateQueries({ queryKey: SETUP_QUERY_KEY }),
  });
}
