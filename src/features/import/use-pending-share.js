import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useServices } from '../../lib/services-context';

const IMPORT_PATH = '/import';

/** Calls `onShare` when a share or an interrupted import is waiting, at mount or later. */
export function usePendingShareEffect(onShare) {
  const { pendingExport } = useServices();
  const isPending = useSyncExternalStore(pendingExport.subscribe, pendingExport.isPending);
  const handleShare = useEffectEvent(onShare);

  useEffect(() => {
    if (isPending) handleShare();
  }, [isPending]);
}

/** Opens Import for a waiting share. Only the signed-in layout calls this, so a share waits through sign-in. */
export function usePendingShareRedirect() {
  const pathname = usePathname();
  usePendingShareEffect(() => {
    if (pathname !== IMPORT_PATH) router.navigate(IMPORT_PATH);
  });
}
