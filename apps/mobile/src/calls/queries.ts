import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { callsApi } from '@/api/callsApi';
import type { Call } from '@/api/generated';
import { usePagedList } from '@/api/usePagedList';

const SETTINGS_QUERY_KEY = ['callSettings'];

export function useCalls(outcome: Call['outcome'] | undefined) {
  return usePagedList({
    queryKey: ['calls', 'list', { outcome }],
    fetchPage: cursor => callsApi.list(outcome, cursor),
  });
}

export function useCall(callId: string) {
  return useQuery({ queryKey: ['calls', 'detail', callId], queryFn: () => callsApi.get(callId) });
}

export function useCallSettings() {
  return useQuery({ queryKey: SETTINGS_QUERY_KEY, queryFn: callsApi.getSettings, staleTime: 0 });
}

export function useSaveCallSettings() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: callsApi.updateSettings,
    onSuccess: settings => client.setQueryData(SETTINGS_QUERY_KEY, settings),
  });
}
