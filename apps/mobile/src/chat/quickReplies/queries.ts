import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { QuickReplyInput } from '@/api/generated';
import { quickRepliesApi } from '@/api/quickRepliesApi';
import { getFirstName } from '@/format';
import { useSession } from '@/state';

import { fillPlaceholders } from './shortcuts';

const QUERY_KEY = ['quickReplies'];

export function useQuickReplies() {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await quickRepliesApi.list()).items,
  });
}

function useQuickReplyMutation<Variables>(mutationFn: (variables: Variables) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}

/** Creates a reply, or replaces the one with `id`. */
export function useSaveQuickReply(id: string | undefined) {
  return useQuickReplyMutation((input: QuickReplyInput) =>
    id ? quickRepliesApi.replace(id, input) : quickRepliesApi.create(input),
  );
}

export function useDeleteQuickReply() {
  return useQuickReplyMutation((id: string) => quickRepliesApi.delete(id));
}

/** Returns a function that fills a reply's placeholders for the contact. */
export function useFillQuickReply(contactName: string): (body: string) => string {
  const { member, workspace } = useSession();
  const values = new Map([
    ['name', getFirstName(contactName)],
    ['business', workspace.name],
    ['agent', getFirstName(member.displayName)],
  ]);
  return body => fillPlaceholders(body, values);
}
