import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useDevice } from '../../lib/device-context';

const IMPORT_PATH = '/import';

/** Calls `onShare` when another app's share is waiting, at mount or later. */
export function usePendingShareEffect(onShare) {
  const { incomingShare } = useDevice();
  const isPending = useSyncExternalStore(incomingShare.subscribe, incomingShare.isPending);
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
