import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  campaignsApi,
  type AudienceFilter,
  type CampaignAction,
  type CampaignMetric,
} from '@/api/campaignsApi';
import type { Campaign, CampaignCreate } from '@/api/generated';
import { usePagedList } from '@/api/usePagedList';

// Receipts and replies are too many to publish as events, so results are polled while on screen.
const SENDING_POLL_MS = 2000;
const SETTLED_POLL_MS = 10_000;

const campaignKeys = {
  list: ['campaigns', 'list'],
  getDetailKey: (campaignId?: string) => ['campaigns', 'detail', campaignId],
};

function isAdvancing(campaign: Campaign): boolean {
  return campaign.status === 'sending' && campaign.holdReason === null;
}

export function useCampaigns() {
  const list = usePagedList({ queryKey: campaignKeys.list, fetchPage: campaignsApi.list });
  const shouldPoll = useIsFocused() && list.items.some(isAdvancing);
  const { refetch } = list.query;
  useEffect(() => {
    if (shouldPoll) {
      const timer = setInterval(() => void refetch({ cancelRefetch: false }), SENDING_POLL_MS);
      return () => clearInterval(timer);
    }
  }, [shouldPoll, refetch]);
  return list;
}

export function useCampaign(campaignId: string | undefined) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: campaignKeys.getDetailKey(campaignId),
    queryFn: campaignId ? () => campaignsApi.get(campaignId) : skipToken,
    staleTime: 0,
    refetchInterval: ({ state: { data } }) => {
      if (!isFocused || !data?.startedAt) {
        return false;
      }
      return isAdvancing(data) ? SENDING_POLL_MS : SETTLED_POLL_MS;
    },
  });
}

export function useAudience({ channelId, segmentTags, scheduledAt }: AudienceFilter) {
  const filter = { channelId, segmentTags, scheduledAt };
  return useQuery({
    queryKey: ['campaigns', 'audience', filter],
    queryFn: () => campaignsApi.getAudience(filter),
    placeholderData: keepPreviousData,
    staleTime: 0,
    meta: { persist: false },
  });
}

export function useRecipients(campaignId: string, metric: CampaignMetric) {
  return usePagedList({
    queryKey: ['campaigns', 'recipients', campaignId, metric],
    fetchPage: (cursor, signal) => campaignsApi.listRecipients(campaignId, metric, cursor, signal),
  });
}

// The key starts with `deals`, so that winning a deal reloads it.
export function useSalesTotals(campaignId: string) {
  return useQuery({
    queryKey: ['deals', 'campaignTotals', campaignId],
    queryFn: () => campaignsApi.listSales(campaignId),
  });
}

export function useSales(campaignId: string) {
  return usePagedList({
    queryKey: ['deals', 'campaignSales', campaignId],
    fetchPage: (cursor, signal) => campaignsApi.listSales(campaignId, cursor, signal),
  });
}

function useCacheCampaign() {
  const queryClient = useQueryClient();
  return (campaign: Campaign) => {
    queryClient.setQueryData(campaignKeys.getDetailKey(campaign.id), campaign);
    void queryClient.invalidateQueries({ queryKey: campaignKeys.list });
  };
}

/** Updates the campaign, or creates a draft without `campaignId`. */
export function useSaveCampaign(campaignId: string | undefined) {
  return useMutation({
    mutationFn: (body: CampaignCreate) =>
      campaignId ? campaignsApi.update(campaignId, body) : campaignsApi.create(body),
    onSuccess: useCacheCampaign(),
  });
}

export function useCampaignAction() {
  return useMutation({
    mutationFn: ({ campaignId, action }: { campaignId: string; action: CampaignAction }) =>
      campaignsApi.runAction(campaignId, action),
    onSuccess: useCacheCampaign(),
  });
}

export function useDeleteCampaign() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: campaignsApi.delete,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: campaignKeys.list }),
  });
}
