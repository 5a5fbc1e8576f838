import { AppState } from 'react-native';
import { createStore } from 'zustand';

const TICK_INTERVAL_MS = 60_000;

/** Keeps the current time in a store. Timers pause in the background, so it also ticks on return to the foreground. */
export function startClock() {
  const store = createStore(() => ({ now: new Date() }));
  const updateTime = () => store.setState({ now: new Date() });

  const timer = setInterval(updateTime, TICK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') updateTime();
  });

  return {
    store,
    stop() {
      clearInterval(timer);
      appStateSubscription.remove();
    },
  };
}
