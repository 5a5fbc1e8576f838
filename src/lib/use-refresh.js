import { useCallback, useState } from 'react';

import { useServices } from './services-context';

/** Returns the state and handler for pull to refresh, which refetches every query that a screen shows. */
export function useRefresh() {
  const { queryClient, changeQueue } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    changeQueue.flush();
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }, [queryClient, changeQueue]);

  return { isRefreshing, refresh };
}
