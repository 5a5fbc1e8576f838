import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 5 * 60_000;

export function createQueryClient() {
  // With networkMode 'always' an offline call fails at once instead of pausing, so that screens can say why.
  return new QueryClient({
    defaultOptions: {
      // Cached digests are removed when they expire, not when no screen shows them.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      // A mutation's variables can hold a whole chat, so they are released as soon as its screen closes.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Reduces a query result to what screens show. A failed refetch is no error while there is data. */
export function toQueryState({ data, error, isFetching, refetch }) {
  const hasData = data !== undefined;
  const isLoading = !hasData && (isFetching || !error);
  return { data, isLoading, error: hasData || isLoading ? null : error, refetch };
}

/** Replaces a query's data after a change made on the phone. Unlike `setQueryData`, it leaves a stale query stale. */
export function setLocalQueryData(queryClient, queryKey, data) {
  const { dataUpdatedAt, isInvalidated } = queryClient.getQueryState(queryKey);
  queryClient.setQueryData(queryKey, data, { updatedAt: dataUpdatedAt });
  if (isInvalidated) queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
}
