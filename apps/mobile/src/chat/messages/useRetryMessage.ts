import { useMutation, useQueryClient } from '@tanstack/react-query';

import { messagesApi } from '@/api/messagesApi';
import { messageKeys } from '@/conversations';
import { useToast } from '@/design';
import { useErrorToast } from '@/forms';
import { getFailureText } from '@/outbox';

/** `mutate(messageId)` queues a failed message again and reports a new failure. */
export function useRetryMessage() {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: (messageId: string) => messagesApi.retry(messageId),
    // The response is not stored, because the socket may already have reported a later state.
    onSuccess: ({ conversationId, sendState, failureReason }) =>
      sendState === 'failed'
        ? showToast({ message: getFailureText(failureReason), tone: 'danger' })
        : queryClient.invalidateQueries({ queryKey: messageKeys.getHistoryKey(conversationId) }),
    onError: showError,
  });
}
