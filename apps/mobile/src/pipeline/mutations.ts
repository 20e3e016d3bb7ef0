import { useMutation, useQueryClient } from '@tanstack/react-query';
import { dealsApi } from '@/api/dealsApi';
import type { Deal, DealCreate, Stage, StageCreate } from '@/api/generated';
import { stagesApi } from '@/api/stagesApi';
import { useErrorToast } from '@/forms';
import { getChangedValues } from '@/forms/getChangedValues';
import { dealKeys, stagesKey } from './queries';

/** Creates a deal, or sends the fields that differ from `original`, so that no other is reverted. */
export function useSaveDeal(original?: Deal) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (values: DealCreate) =>
      original
        ? dealsApi.update(original.id, getChangedValues(values, original))
        : dealsApi.create(values),
    onSuccess: deal => {
      client.setQueryData(dealKeys.detail(deal.id), deal);
      void client.invalidateQueries({ queryKey: dealKeys.all });
    },
  });
}

export function useDeleteDeal() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (dealId: string) => dealsApi.delete(dealId),
    onSuccess: () => {
      void client.invalidateQueries({ queryKey: dealKeys.lists });
      void client.invalidateQueries({ queryKey: dealKeys.forecasts });
    },
  });
}

function useStageMutation<Variables>(mutationFn: (variables: Variables) => Promise<unknown>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      void client.invalidateQueries({ queryKey: stagesKey });
      void client.invalidateQueries({ queryKey: dealKeys.all });
    },
  });
}

export function useSaveStage(stageId?: string) {
  return useStageMutation((values: StageCreate) =>
    stageId ? stagesApi.update(stageId, values) : stagesApi.create(values),
  );
}

export function useDeleteStage(stageId: string) {
  return useStageMutation((moveDealsTo?: string) => stagesApi.delete(stageId, moveDealsTo));
}

export function useReorderStages() {
  const client = useQueryClient();
  const showError = useErrorToast('pipeline');
  return useMutation({
    scope: { id: 'reorderStages' },
    mutationFn: (stages: Stage[]) => stagesApi.reorder(stages.map(stage => stage.id)),
    onMutate: async stages => {
      await client.cancelQueries({ queryKey: stagesKey });
      const previousStages = client.getQueryData<Stage[]>(stagesKey);
      client.setQueryData(stagesKey, stages);
      return previousStages;
    },
    onError: (error, _stages, previousStages) => {
      client.setQueryData(stagesKey, previousStages);
      void client.invalidateQueries({ queryKey: stagesKey });
      showError(error);
    },
  });
}
