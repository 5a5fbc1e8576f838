import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { matchQuery } from '@tanstack/react-query';

import { createChunkedStorage } from './chunked-storage';
import { PERSISTED_QUERY_KEYS } from './query-keys';

const STORAGE_KEY_PREFIX = 'cache.v1';

/** Mirrors the queries of PERSISTED_QUERY_KEYS to the phone's storage, one entry per query. */
export function startQueryPersistence(queryClient, deviceStorage) {
  const storage = createChunkedStorage(deviceStorage, STORAGE_KEY_PREFIX);
  // Each record carries its own expiry time, so the entries need no maxAge.
  const persister = createQueryPersister({ storage, prefix: STORAGE_KEY_PREFIX, maxAge: Infinity });
  const storedDataByQuery = new WeakMap();
  let isRestoring = false;

  function removeEntry(query) {
    return storage.removeItem(`${STORAGE_KEY_PREFIX}-${query.queryHash}`);
  }

  function writeEntry(query) {
    if (storedDataByQuery.get(query) === query.state.data) return;
    storedDataByQuery.set(query, query.state.data);
    if (isRestoring) return;
    // When storage is full, the outdated entry must not stay: it can hold deleted or expired items.
    persister.persistQuery(query).catch(() => removeEntry(query));
  }

  const stop = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'updated' && type !== 'removed') return;
    if (!PERSISTED_QUERY_KEYS.some((queryKey) => matchQuery({ queryKey }, query))) return;
    const isCached = queryClient.getQueryCache().get(query.queryHash) === query;
    if (type === 'removed') removeEntry(query);
    else if (isCached) writeEntry(query);
  });

  /** Loads the stored queries, marked stale so that each is refetched when a screen first shows it. */
  async function restore() {
    isRestoring = true;
    try {
      await persister.restoreQueries(queryClient);
    } catch {
      // Entries that cannot be read could never be removed at their expiry.
      await storage.clear();
    } finally {
      isRestoring = false;
    }
    await queryClient.invalidateQueries();
  }

  return { restore, clear: storage.clear, stop };
}
