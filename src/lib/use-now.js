import { useStore } from 'zustand';

import { useServices } from './services-context';

/** Returns the current time as a Date that changes once a minute. */
export function useNow() {
  return useStore(useServices().clock.store, (state) => state.now);
}
