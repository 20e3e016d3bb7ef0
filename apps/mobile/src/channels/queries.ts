import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { channelsApi } from '@/api/channelsApi';
import { CHANNELS_QUERY_KEY } from '@/state';

export function useChannelSetup() {
  return useQuery({ queryKey: ['channelSetup'], queryFn: channelsApi.getSetup });
}

/** Returns a function that reloads the channels, for when the socket has not reported a change. */
export function useReloadChannels(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: CHANNELS_QUERY_KEY }),
    [queryClient],
  );
}
