import { getSearchTermSets } from '@tachles/common';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsOnline } from '../../lib/connectivity';
import { toQueryState } from '../../lib/query-client';
import { queryKeys } from '../../lib/query-keys';
import { useServices } from '../../lib/services-context';
import { fetchItems, useAllItems } from '../items/api';
import { searchItems } from './offline-search';

/** Returns the items that match `query`: from the server, or from the cache when offline. */
export function useSearch(query) {
  const services = useServices();
  const isOnline = useIsOnline();
  const usesServer = isOnline && getSearchTermSets(query).length > 0;

  const serverQuery = useQuery({
    queryKey: queryKeys.searchResults(query),
    queryFn: () => fetchItems(services, '/search', { q: query }),
    enabled: usesServer,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
  const cachedItems = useAllItems();
  const cachedResults = useMemo(
    () => (usesServer || !cachedItems.data ? undefined : searchItems(cachedItems.data, query)),
    [usesServer, cachedItems.data, query],
  );

  return usesServer ? toQueryState(serverQuery) : { ...cachedItems, data: cachedResults };
}
