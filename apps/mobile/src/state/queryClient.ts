import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '@/api/errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query out of the offline cache. */
    queryMeta: { persist?: boolean };
  }
}

const MAX_RETRY_COUNT = 2;
const DAY_MS = 24 * 60 * 60 * 1000;

function shouldRetry(failureCount: number, error: Error): boolean {
  const isRetryable = error instanceof ApiError && error.isRetryable;
  return isRetryable && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: shouldRetry,
        staleTime: 30_000,
        // A query that is collected also leaves the offline cache.
        gcTime: DAY_MS,
      },
      // An offline write fails with a reason instead of pausing behind a busy button.
      mutations: { networkMode: 'always' },
    },
  });
}
