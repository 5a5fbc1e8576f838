import { addEventListener } from 'expo-linking';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { isShareLink } from '../lib/share-link';
import { createInputFile } from './input-file';

/** Tracks what another app shared. expo-sharing keeps the payloads until they are cleared, across a reload too. */
export function createIncomingShare() {
  // `share` is null or `{ isTaken }`. Each share is a new object, so identity tells it from a later one.
  const store = createStore(() => ({ share: null }));

  function detectShare() {
    if (hasStoredPayloads()) store.setState({ share: { isTaken: false } });
  }

  /** @returns {Promise<import('./input-file').FileSelection>} with no files if only text or a link was shared */
  async function takeSelection() {
    const share = { isTaken: true };
    store.setState({ share });
    try {
      return { files: await resolveFiles(), release: () => releaseShare(share) };
    } catch (error) {
      releaseShare(share);
      throw error;
    }
  }

  function releaseShare(share) {
    // Clearing deletes the copies of every share, so only the latest share may clear.
    if (share !== store.getState().share) return;
    clearSharedPayloads();
    store.setState({ share: null });
  }

  detectShare();
  addEventListener('url', ({ url }) => {
    if (isShareLink(url)) detectShare();
  });
  // Android sends no link event when a share starts a new activity in a process that is still running.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && !store.getState().share) detectShare();
  });

  return { isPending: () => store.getState().share?.isTaken === false, subscribe: store.subscribe, takeSelection };
}

function hasStoredPayloads() {
  try {
    return getSharedPayloads().length > 0;
  } catch {
    // iOS throws in a client that was built without the share extension, such as Expo Go.
    return false;
  }
}

async function resolveFiles() {
  // Resolving a link would send a request to its host.
  if (getSharedPayloads().some((payload) => payload.shareType === 'url')) return [];
  const payloads = await getResolvedSharedPayloadsAsync();
  // Android gives a text file the shareType 'text', so only `contentUri` identifies a file.
  return payloads
    .filter((payload) => payload.contentUri)
    .map((payload) => createInputFile(payload.contentUri, payload.originalName ?? ''));
}
