import { useCallback, useState } from 'react';

import { useServices } from './services-context';

/** Returns the state and handler for pull to refresh. `refresh` refetches the shown queries, and rejects if one fails. */
export function useRefresh() {
  const { queryClient, changeQueue } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    changeQueue.flush();
    await queryClient.invalidateQueries({}, { throwOnError: true }).finally(() => setIsRefreshing(false));
  }, [queryClient, changeQueue]);

  return { isRefreshing, refresh };
}
