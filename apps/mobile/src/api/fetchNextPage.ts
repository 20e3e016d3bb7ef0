import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

/**
 * Loads one more page. React Query either cancels a refetch in flight or joins it and loads
 * nothing, so this joins it and then asks again.
 */
export async function fetchNextPage(
  query: UseInfiniteQueryResult<InfiniteData<unknown>>,
): Promise<void> {
  if (!query.hasNextPage) {
    return;
  }
  const pageCount = query.data?.pages.length;
  const result = await query.fetchNextPage({ cancelRefetch: false });
  if (result.isSuccess && result.hasNextPage && result.data.pages.length === pageCount) {
    await result.fetchNextPage({ cancelRefetch: false });
  }
}
