import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { dealsApi, type DealQuery } from '@/api/dealsApi';
import { getErrorMessage } from '@/api/errors';
import type { Deal, DealDetail, DealPage, Forecast, Stage } from '@/api/generated';
import { useToast } from '@/design';
import { useNative } from '@/native';
import { moveDealInColumn, moveDealInTotals } from './dealMove';
import { dealKeys } from './queries';

const MUTATION_KEY = ['moveDeal'];

interface DealMove {
  deal: Deal;
  targetStageId: string;
  /** Confirms the move in a toast that can undo it. An undo has none. */
  confirmation?: string;
}

function applyMove(client: QueryClient, { deal, targetStageId }: DealMove): void {
  const lists = client.getQueriesData<InfiniteData<DealPage>>({ queryKey: dealKeys.lists });
  for (const [queryKey, pages] of lists) {
    const { stageId } = queryKey[dealKeys.lists.length] as DealQuery;
    if (pages && stageId) {
      client.setQueryData(queryKey, moveDealInColumn(pages, stageId, deal, targetStageId));
    }
  }
  client.setQueriesData<Forecast>(
    { queryKey: dealKeys.forecasts },
    forecast => forecast && moveDealInTotals(forecast, deal, targetStageId),
  );
  client.setQueryData<DealDetail>(
    dealKeys.detail(deal.id),
    detail => detail && { ...detail, stageId: targetStageId },
  );
}

/** Returns a function that moves a deal at once, offers to undo it, and rolls back on failure. */
export function useMoveDeal(): (deal: Deal, stage: Stage) => void {
  const { t } = useTranslation('pipeline');
  const client = useQueryClient();
  const showToast = useToast();
  const { haptics } = useNative();

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // Moves reach the server in the order in which they were made.
    scope: { id: 'moveDeal' },
    mutationFn: ({ deal, targetStageId }: DealMove) =>
      dealsApi.update(deal.id, { stageId: targetStageId }),
    onMutate: async move => {
      await client.cancelQueries({ queryKey: dealKeys.all });
      const snapshot = client.getQueriesData({ queryKey: dealKeys.all });
      applyMove(client, move);
      return snapshot;
    },
    onSuccess: (movedDeal, { deal, confirmation }): void => {
      if (confirmation) {
        const onUndo = () => mutate({ deal: movedDeal, targetStageId: deal.stageId });
        showToast({ message: confirmation, tone: 'success', onUndo });
      }
    },
    onError: (error, { deal }, snapshot) => {
      snapshot?.forEach(([queryKey, data]) => client.setQueryData(queryKey, data));
      haptics.trigger('error');
      const reason = getErrorMessage(error, 'pipeline');
      showToast({ message: t('move.failed', { title: deal.title, reason }), tone: 'danger' });
    },
    onSettled: () => {
      // A refetch before the last move settles would show that move undone.
      if (client.isMutating({ mutationKey: MUTATION_KEY }) === 1) {
        void client.invalidateQueries({ queryKey: dealKeys.all });
      }
    },
  });

  return useCallback(
    (deal, stage) => {
      if (stage.id !== deal.stageId) {
        haptics.trigger(stage.kind === 'won' ? 'success' : 'impact');
        const confirmation = t('move.moved', { stage: stage.name });
        mutate({ deal, targetStageId: stage.id, confirmation });
      }
    },
    [haptics, mutate, t],
  );
}
