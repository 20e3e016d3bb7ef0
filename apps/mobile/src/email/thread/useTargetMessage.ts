import { useEffect } from 'react';

import type { useMessages } from '@/conversations';

/** Loads older pages until they hold `messageId`, and returns it from then on. */
export function useTargetMessage(
  { query, messages }: ReturnType<typeof useMessages>,
  messageId: string | undefined,
): string | undefined {
  const isLoaded = messages.some(({ id }) => id === messageId);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;

  useEffect(() => {
    if (messageId && !isLoaded && hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [messageId, isLoaded, hasNextPage, isFetching, isError, fetchNextPage]);

  return isLoaded ? messageId : undefined;
}
