import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

/** Returns the new data, or `data` itself to leave the query untouched. Must be idempotent. */
type Patch<Data> = (data: Data, queryKey: QueryKey) => Data;

function applyPatch<Data>(client: QueryClient, query: Query, patch: Patch<Data>): void {
  const { data, isInvalidated } = query.state;
  const patchedData = data === undefined ? data : patch(data as Data, query.queryKey);
  if (patchedData !== data) {
    client.setQueryData(query.queryKey, patchedData);
    if (isInvalidated) {
      query.invalidate();
    }
  }
}

function runAfterFetch(client: QueryClient, query: Query, callback: () => void): void {
  const unsubscribe = client.getQueryCache().subscribe(event => {
    if (event.query === query && query.state.fetchStatus === 'idle') {
      unsubscribe();
      // Deferred, so that callbacks run in order instead of nested in each other's updates.
      void Promise.resolve().then(callback);
    }
  });
}

/**
 * Patches the cached data of every query under `queryKey`. A response in flight may predate the
 * change, so the patch is applied again when that response arrives.
 */
export function patchQueries<Data>(
  client: QueryClient,
  queryKey: QueryKey,
  patch: Patch<Data>,
): void {
  for (const query of client.getQueryCache().findAll({ queryKey })) {
    applyPatch(client, query, patch);
    if (query.state.fetchStatus === 'fetching') {
      runAfterFetch(client, query, () => applyPatch(client, query, patch));
    }
  }
}

/**
 * Invalidates every query under `queryKey`. React Query lets a first fetch finish instead of
 * restarting it, and its response may predate the change, so such a query is invalidated afterwards.
 */
export function refetchQueries(client: QueryClient, queryKey: QueryKey): void {
  for (const query of client.getQueryCache().findAll({ queryKey })) {
    const invalidate = () => void client.invalidateQueries({ predicate: other => other === query });
    if (query.state.fetchStatus === 'fetching') {
      runAfterFetch(client, query, invalidate);
    } else {
      invalidate();
    }
  }
}
