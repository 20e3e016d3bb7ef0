import { useMutation, useQueryClient } from '@tanstack/react-query';
import { conversationsApi } from '@/api/conversationsApi';
import type { Conversation, ConversationUpdate } from '@/api/generated';
import { useErrorToast } from '@/forms';
import { findCachedConversation, storeConversation } from './conversationCache';

interface MutationOptions {
  /** False for a change that the user did not ask for, such as marking an open chat as read. */
  reportsErrors?: boolean;
}

/**
 * Shows the change at once and rolls it back on failure. The response is normally not stored:
 * the socket delivers the same state, in order with the other changes.
 */
function useOptimisticMutation<Variables extends { id: string }>(
  mutationFn: (variables: Variables) => Promise<Conversation>,
  getChanges: (variables: Variables) => Partial<Conversation>,
  { reportsErrors = true }: MutationOptions,
) {
  const client = useQueryClient();
  const showError = useErrorToast();
  return useMutation({
    mutationFn,
    onMutate(variables) {
      const previous = findCachedConversation(client, variables.id);
      if (previous) {
        storeConversation(client, { ...previous, ...getChanges(variables) });
      }
      return previous;
    },
    // Only where the optimistic update had nothing to patch, such as undoing a removal from a list.
    onSuccess(conversation, _variables, previous) {
      if (!previous) {
        storeConversation(client, conversation);
      }
    },
    onError(error, _variables, previous) {
      if (previous) {
        storeConversation(client, previous);
      }
      // The rollback may have overwritten an event that arrived meanwhile.
      void client.invalidateQueries({ queryKey: ['conversations'] });
      if (reportsErrors) {
        showError(error);
      }
    },
  });
}

/** `mutate({ id, status: 'closed' })` changes the assignee, AI switch, status or star. */
export function useUpdateConversation(options: MutationOptions = {}) {
  return useOptimisticMutation<{ id: string } & ConversationUpdate>(
    ({ id, ...changes }) => conversationsApi.update(id, changes),
    changes => changes,
    options,
  );
}

export function useMarkRead(options: MutationOptions = {}) {
  return useOptimisticMutation(
    ({ id }) => conversationsApi.markRead(id),
    () => ({ unread: 0 }),
    options,
  );
}

export function useMarkUnread(options: MutationOptions = {}) {
  return useOptimisticMutation(
    ({ id }) => conversationsApi.markUnread(id),
    () => ({ unread: 1 }),
    options,
  );
}
