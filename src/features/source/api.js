import { useQuery } from '@tanstack/react-query';

import { toQueryState } from '../../lib/query-client';
import { queryKeys } from '../../lib/query-keys';
import { useServices } from '../../lib/services-context';

/** @typedef {import('../../lib/api-types').components['schemas']['Source']} Source */

/**
 * Returns the transcript's messages around an item. They are released when the screen closes, and never stored.
 * @returns {{ data?: Source, isLoading: boolean, error: Error | null, refetch: Function }}
 */
export function useSource(itemId) {
  const { api } = useServices();
  const queryFn = () => api.get(`/items/${itemId}/source`);
  return toQueryState(useQuery({ queryKey: queryKeys.source(itemId), queryFn, staleTime: 0, gcTime: 0 }));
}
