import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { dealsApi, type DealQuery, type ForecastQuery } from '@/api/dealsApi';
import { stagesApi } from '@/api/stagesApi';
import { usePagedList } from '@/api/usePagedList';
import { useIsOnline } from '@/state';

export const stagesKey = ['stages'] as const;

export const dealKeys = {
  all: ['deals'] as const,
  lists: ['deals', 'list'] as const,
  forecasts: ['deals', 'forecast'] as const,
  detail: (dealId: string | undefined) => ['deals', 'detail', dealId] as const,
};

export function useStages() {
  return useQuery({ queryKey: stagesKey, queryFn: stagesApi.list });
}

export function useStage(stageId: string | undefined) {
  return useStages().data?.find(stage => stage.id === stageId);
}

export function useForecast(query: ForecastQuery = {}) {
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: [...dealKeys.forecasts, query],
    queryFn: () => dealsApi.getForecast(query),
    // The board stays in place while a new filter loads. Offline, the old amounts would remain.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

export function useDeals(query: DealQuery) {
  return usePagedList({
    queryKey: [...dealKeys.lists, query],
    fetchPage: (cursor, signal) => dealsApi.list({ ...query, cursor }, signal),
  });
}

export function useDeal(dealId: string | undefined) {
  return useQuery({
    queryKey: dealKeys.detail(dealId),
    queryFn: dealId ? () => dealsApi.get(dealId) : skipToken,
  });
}
