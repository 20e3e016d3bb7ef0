import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { botsApi } from '@/api/botsApi';
import type { BotInput } from '@/api/generated';

const BOTS_KEY = ['bots'];

export function useBots() {
  return useQuery({ queryKey: BOTS_KEY, queryFn: botsApi.list });
}

function useBotMutation<Variables, Data>(mutationFn: (variables: Variables) => Promise<Data>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: BOTS_KEY }),
  });
}

export function useSaveBot(botId: string | undefined) {
  return useBotMutation((values: BotInput) =>
    botId ? botsApi.update(botId, values) : botsApi.create(values),
  );
}

export function useSetBotActive(botId: string) {
  return useBotMutation((active: boolean) => botsApi.update(botId, { active }));
}

export function useDeleteBot() {
  return useBotMutation(botsApi.delete);
}
