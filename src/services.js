import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { loadSession } from './features/auth/session';
import { removeExpiredRecords } from './features/chats/chat-cache';
import { createPendingExport } from './features/import/pending-export';
import { createApiClient } from './lib/api-client';
import { loadChangeQueue } from './lib/change-queue';
import { startClock } from './lib/clock';
import { selectIsOnline, startConnectivityMonitor } from './lib/connectivity';
import { isExpired } from './lib/expiry';
import { createHttpClient } from './lib/http-client';
import { createQueryClient } from './lib/query-client';
import { startQueryPersistence } from './lib/query-persistence';
import { loadSettings } from './lib/settings';
import { subscribeToValue } from './lib/store';

/** Restores what the phone has stored and returns the app's long-lived objects. `stop` ends their timers. */
export async function startServices({ device, apiUrl, httpAdapter }) {
  const [settings, session] = await Promise.all([loadSettings(device.storage), loadSession(device.secureStorage)]);
  const clock = startClock();
  const httpClient = createHttpClient({ baseUrl: apiUrl, adapter: httpAdapter });
  const connectivity = startConnectivityMonitor({ network: device.connectivity, httpClient });
  const api = createApiClient({ httpClient, session, connectivity });
  const queryClient = createQueryClient();
  const persistence = startQueryPersistence(queryClient, device.storage);
  const changeQueue = await loadChangeQueue({
    storage: device.storage,
    sendEntry: ({ path, changes }) => api.patch(path, changes),
  });
  const pendingExport = createPendingExport(device.incomingShare);

  function handleUserChange(userId) {
    queryClient.removeQueries();
    device.files.deleteTemporaryFiles();
    changeQueue.setActiveUser(userId);
    if (userId) pendingExport.discardUnlessOwnedBy(userId);
  }

  function handleClockTick(now) {
    removeExpiredRecords(queryClient, now);
    changeQueue.removeEntries((entry) => isExpired(entry.expiresAt, now));
    changeQueue.flush();
  }

  function handleOnlineChange(isOnline) {
    if (!isOnline) return;
    changeQueue.flush();
    queryClient.invalidateQueries();
  }

  const restoredUserId = selectUserId(session.store.getState());
  // After a storage failure the app starts with an empty cache.
  await Promise.allSettled([restoredUserId ? persistence.restore() : persistence.clear()]);
  device.files.deleteTemporaryFiles();
  changeQueue.setActiveUser(restoredUserId);
  handleClockTick(clock.store.getState().now);

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
  });
  const cleanupFunctions = [
    subscribeToValue(session.store, selectUserId, handleUserChange),
    subscribeToValue(clock.store, (state) => state.now, handleClockTick),
    subscribeToValue(connectivity.store, selectIsOnline, handleOnlineChange),
    () => appStateSubscription.remove(),
    clock.stop,
    connectivity.stop,
    persistence.stop,
  ];

  function stop() {
    cleanupFunctions.forEach((cleanUp) => cleanUp());
    queryClient.clear();
  }

  return { api, changeQueue, clock, connectivity, pendingExport, queryClient, session, settings, stop };
}

function selectUserId(sessionState) {
  return sessionState.user?.id ?? null;
}
