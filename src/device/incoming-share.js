import { addEventListener } from 'expo-linking';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { isShareLink } from '../lib/share-link';
import { createInputFile } from './input-file';

/** Tracks what another app shared. expo-sharing keeps the payloads until they are cleared, across a reload too. */
export function createIncomingShare() {
  const listeners = new Set();
  let isPending = hasStoredPayloads();
  let latestShareId = 0;

  function setPending(value) {
    isPending = value;
    listeners.forEach((listener) => listener());
  }

  addEventListener('url', ({ url }) => {
    if (!isShareLink(url)) return;
    latestShareId += 1;
    setPending(true);
  });

  return {
    isPending: () => isPending,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** @returns {Promise<import('./input-file').FileSelection>} with no files if only text or a link was shared */
    async takeSelection() {
      const shareId = latestShareId;
      const release = () => {
        // Clearing deletes the copies of every share, so only the latest share may clear.
        if (shareId === latestShareId) clearSharedPayloads();
      };
      setPending(false);
      try {
        return { files: await resolveFiles(), release };
      } catch (error) {
        release();
        throw error;
      }
    },
  };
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
