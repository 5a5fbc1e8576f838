import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createConnectivity() {
  // By default NetInfo polls a third-party URL. The app contacts no host but its API.
  configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isConnected)` with the current state and on each change. An unknown state counts as connected. */
    subscribe(listener) {
      const unsubscribe = addEventListener((state) => listener(state.isConnected !== false));
      // iOS delivers no network events to a suspended app.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
