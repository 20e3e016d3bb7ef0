import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchNextPage } from './fetchNextPage';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedListOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  enabled?: boolean;
  /** Search results stay on screen while the next term loads, and are not stored for offline use. */
  isSearch?: boolean;
  structuralSharing?: (previousData: unknown, nextData: unknown) => unknown;
}

/** A keyset-paged list: `query` is for QueryView, `items` and `loadMore` for FlashList. */
export function usePagedList<Item extends { id: string }>({
  queryKey,
  fetchPage,
  enabled,
  isSearch = false,
  structuralSharing,
}: PagedListOptions<Item>) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    enabled,
    structuralSharing,
    placeholderData: isSearch ? keepPreviousData : undefined,
    // Nothing updates a search's results, so they are not reused later.
    ...(isSearch && { gcTime: 0 }),
    meta: { persist: !isSearch },
  });

  const pages = query.data?.pages;
  // An item that moved between two page requests appears in both.
  const items = useMemo(
    () => [...new Map(pages?.flatMap(page => page.items).map(item => [item.id, item])).values()],
    [pages],
  );

  return {
    query,
    items,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => void fetchNextPage(query),
  };
}
