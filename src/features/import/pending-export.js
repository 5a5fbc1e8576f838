import { createStore } from 'zustand';

import { readSelection } from './read-selection';

/** Tracks the export that waits for Import: another app's share, or one whose import an expired session interrupted. */
export function createPendingExport(incomingShare) {
  // In memory only, because messages are never stored on the phone.
  const store = createStore(() => ({ suspendedImport: null }));
  const discardSuspendedImport = () => store.setState({ suspendedImport: null });

  return {
    isPending: () => incomingShare.isPending() || store.getState().suspendedImport !== null,

    subscribe(listener) {
      const unsubscribeFunctions = [incomingShare.subscribe(listener), store.subscribe(listener)];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },

    /** @returns {ReturnType<typeof readSelection>} */
    takeExport() {
      const { suspendedImport } = store.getState();
      discardSuspendedImport();
      if (suspendedImport && !incomingShare.isPending()) return suspendedImport.readResult;
      return readSelection(incomingShare.takeSelection);
    },

    getSuspendedDraft: () => store.getState().suspendedImport?.draft,

    /** Keeps `draft` and `readResult`, a promise from `readSelection`, until `userId` signs in again. */
    suspendImport: ({ userId, readResult, draft }) =>
      store.setState({ suspendedImport: { userId, readResult, draft } }),

    discardUnlessOwnedBy(userId) {
      if (store.getState().suspendedImport?.userId !== userId) discardSuspendedImport();
    },
  };
}
