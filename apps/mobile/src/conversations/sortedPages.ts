import { replaceEqualDeep, type InfiniteData } from '@tanstack/react-query';
import type { Page } from '@/api/usePagedList';

/** Pages in descending order. `newerCursor` marks a first page that is not the latest. */
export type SortedPages<Item> = InfiniteData<Page<Item> & { newerCursor?: string | null }>;

/** Whether `item` sorts before `other`. */
export type Precedes<Item> = (item: Item, other: Item) => boolean;

/** Orders by an ISO timestamp, then by ID, newest first, as the server does. */
export function createNewestFirstOrder<Item extends { id: string }>(
  getTimestamp: (item: Item) => string,
): Precedes<Item> {
  return (item, other) => {
    const differenceMs = Date.parse(getTimestamp(item)) - Date.parse(getTimestamp(other));
    return differenceMs === 0 ? item.id > other.id : differenceMs > 0;
  };
}

export function findItem<Item extends { id: string }>(
  data: SortedPages<Item> | undefined,
  id: string,
): Item | undefined {
  return data?.pages.flatMap(page => page.items).find(item => item.id === id);
}

/** Returns `data` itself when it has no such item. */
export function removeItem<Item extends { id: string }>(
  data: SortedPages<Item>,
  id: string,
): SortedPages<Item> {
  if (!findItem(data, id)) {
    return data;
  }
  const pages = data.pages.map(page => ({
    ...page,
    items: page.items.filter(item => item.id !== id),
  }));
  return { ...data, pages };
}

function isOutsideLoadedRange<Item>(
  { pages }: SortedPages<Item>,
  item: Item,
  precedes: Precedes<Item>,
): boolean {
  const first = pages[0]?.items[0];
  const last = pages.at(-1)?.items.at(-1);
  const isNewer = Boolean(pages[0]?.newerCursor && first && precedes(item, first));
  const isOlder = Boolean(pages.at(-1)?.nextCursor && last && precedes(last, item));
  return isNewer || isOlder;
}

/** Puts `item` at its sorted index. One that belongs to a page not yet loaded is left for it. */
export function upsertItem<Item extends { id: string }>(
  data: SortedPages<Item>,
  item: Item,
  precedes: Precedes<Item>,
): SortedPages<Item> {
  const remaining = removeItem(data, item.id);
  if (isOutsideLoadedRange(data, item, precedes)) {
    return remaining;
  }
  const followerPageIndex = remaining.pages.findIndex(page =>
    page.items.some(other => precedes(item, other)),
  );
  const pageIndex = followerPageIndex === -1 ? remaining.pages.length - 1 : followerPageIndex;
  const pages = remaining.pages.map((page, index) => {
    if (index !== pageIndex) {
      return page;
    }
    const before = page.items.filter(other => !precedes(item, other));
    const after = page.items.filter(other => precedes(item, other));
    return { ...page, items: [...before, item, ...after] };
  });
  return { ...remaining, pages };
}

/**
 * React Query's structural sharing compares by index, so an insertion would copy every later item
 * and render every row again. This compares by ID.
 */
export function shareItemsById(previousData: unknown, nextData: unknown): unknown {
  const previous = previousData as SortedPages<{ id: string }> | undefined;
  const next = nextData as SortedPages<{ id: string }>;
  const previousItems = new Map(
    previous?.pages.flatMap(page => page.items).map(item => [item.id, item]),
  );
  const pages = next.pages.map(page => ({
    ...page,
    items: page.items.map(item => replaceEqualDeep(previousItems.get(item.id), item)),
  }));
  return { ...next, pages };
}
