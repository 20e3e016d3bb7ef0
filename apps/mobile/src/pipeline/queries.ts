import { skipToken, useQuery } from '@tanstack/react-query';
import { dealsApi, type DealQuery, type ForecastQuery } from '@/api/dealsApi';
import { stagesApi } from '@/api/stagesApi';
import { usePagedList } from '@/api/usePagedList';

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
  return useQuery({
    queryKey: [...dealKeys.forecasts, query],
    queryFn: () => dealsApi.getForecast(query),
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
