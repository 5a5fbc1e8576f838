import { createStore, useStore } from 'zustand';

import { useServices } from './services-context';

export const PROBE_INTERVAL_MS = 3000;
const PROBE_TIMEOUT_MS = 5000;

export function selectIsOnline({ hasNetwork, isServerReachable }) {
  return hasNetwork && isServerReachable;
}

/** Returns false when the phone has no network or the server does not answer. */
export function useIsOnline() {
  return useStore(useServices().connectivity.store, selectIsOnline);
}

/**
 * Tracks the phone's network and, from the outcomes that the API client reports, whether the server answers.
 * While it does not, the health route is probed until it does.
 */
export function startConnectivityMonitor({ network, httpClient }) {
  const store = createStore(() => ({ hasNetwork: true, isServerReachable: true }));

  async function probeServer() {
    try {
      await httpClient.get('/health', { timeout: PROBE_TIMEOUT_MS });
      store.setState({ isServerReachable: true });
    } catch {
      store.setState({ isServerReachable: false });
    }
  }

  const unsubscribeFromNetwork = network.subscribe((hasNetwork) => store.setState({ hasNetwork }));
  const probeTimer = setInterval(() => {
    const { hasNetwork, isServerReachable } = store.getState();
    if (hasNetwork && !isServerReachable) probeServer();
  }, PROBE_INTERVAL_MS);

  return {
    store,
    reportSuccess() {
      store.setState({ isServerReachable: true });
    },
    reportFailure(error) {
      if (error.code === 'offline') store.setState({ isServerReachable: false });
      // One slow call does not show that the server is unreachable.
      if (error.code === 'timeout') probeServer();
    },
    stop() {
      unsubscribeFromNetwork();
      clearInterval(probeTimer);
    },
  };
}
