import { useStore } from 'zustand';

import { useServices } from '../../lib/services-context';

/** @returns {{ user: import('../../lib/api-types').components['schemas']['User'] | null, isExpired: boolean }} */
export function useSession() {
  const { store } = useServices().session;
  const user = useStore(store, (state) => state.user);
  const isExpired = useStore(store, (state) => state.isExpired);
  return { user, isExpired };
}
