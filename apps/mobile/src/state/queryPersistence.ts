import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '@/native';
import { version as appVersion } from '../../package.json';
import { getSession } from './sessionStore';

type StoredQuery = DehydratedState['queries'][number];

/** Android reads a stored value through a 2 MB cursor window, and a character may take 3 bytes. */
export const MAX_CACHE_LENGTH = 600_000;
export const MAX_STORED_PAGE_COUNT = 2;
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** What the Inbox needs to open offline. Other queries never displace these. */
const INBOX_RESOURCES: readonly unknown[] = ['conversations', 'channels', 'members'];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function compactQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? {
            pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
            pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
          }
        : data,
      // Data whose last refetch failed is still worth reading after a restart.
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function compareByPriority(first: StoredQuery, second: StoredQuery): number {
  const getRank = ({ queryKey }: StoredQuery) => (INBOX_RESOURCES.includes(queryKey[0]) ? 0 : 1);
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Keeps the first pages of the queries that fit in `MAX_CACHE_LENGTH`: the Inbox, then the newest. */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries.map(compactQuery).sort(compareByPriority);
  const queries: StoredQuery[] = [];
  let totalLength = 0;
  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += queryLength;
    }
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(
  storage: KeyValueStorage,
  memberId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      key: `queryCache:${memberId}`,
      serialize: serializeCache,
      throttleTime: 1000,
      storage: {
        getItem: key => storage.getItem(key),
        removeItem: key => storage.removeItem(key),
        // A throttled write can fire after sign-out has deleted the cache.
        setItem: (key, value) =>
          getSession()?.member.id === memberId ? storage.setItem(key, value) : undefined,
      },
    }),
    maxAge: MAX_CACHE_AGE_MS,
    // Another app version may expect other response shapes.
    buster: appVersion,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.persist !== false,
      shouldDehydrateMutation: () => false,
    },
  };
}
