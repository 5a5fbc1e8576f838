import { useQueries, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { isExpired } from '../../lib/expiry';
import { toQueryState } from '../../lib/query-client';
import { queryKeys } from '../../lib/query-keys';
import { useServices } from '../../lib/services-context';
import { useSpaces } from '../spaces/api';
import { applyQueueEntries, findDigestInSpaceItems, updateCachedItems } from './item-cache';

/** @typedef {import('../../lib/api-types').components['schemas']['Item']} Item */
/** @typedef {import('../../lib/api-types').components['schemas']['ItemChanges']} ItemChanges */

/**
 * Fetches the list of items at `path`, without expired items and with the unconfirmed changes applied.
 * @returns {Promise<Item[]>}
 */
export async function fetchItems({ api, changeQueue }, path, params) {
  const { response, entries } = await changeQueue.recordEntriesDuring(() => api.get(path, { params }));
  const now = new Date();
  const unexpiredItems = response.items.filter((item) => !isExpired(item.expiresAt, now));
  return applyQueueEntries(unexpiredItems, entries);
}

function buildSpaceItemsQuery(services, spaceId) {
  return { queryKey: queryKeys.spaceItems(spaceId), queryFn: () => fetchItems(services, `/spaces/${spaceId}/items`) };
}

/** Returns every item of one Chat, including dismissed ones. */
export function useChatItems(chatId) {
  const services = useServices();
  const query = useQuery({
    queryKey: queryKeys.chatItems(chatId),
    queryFn: () => fetchItems(services, `/chats/${chatId}/items`),
    // With this, a digest that was never opened still opens at once, and offline.
    initialData: () => findDigestInSpaceItems(services.queryClient, chatId),
    initialDataUpdatedAt: 0,
  });
  return toQueryState(query);
}

/** Returns a Space's current items: where a chat was imported several times, each item once. */
export function useSpaceItems(spaceId) {
  return toQueryState(useQuery(buildSpaceItemsQuery(useServices(), spaceId)));
}

function combineSpaceQueries(queries) {
  const queriesWithoutData = queries.filter((query) => query.data === undefined);
  return {
    itemLists: queries.map((query) => query.data),
    error: queriesWithoutData.find((query) => query.error)?.error ?? null,
    isLoading: queriesWithoutData.some((query) => query.isFetching || !query.error),
  };
}

/** Returns the current items of every Space. Offline, it returns those of the Spaces that are cached. */
export function useAllItems() {
  const services = useServices();
  const spaces = useSpaces();
  const { itemLists, error, isLoading } = useQueries({
    queries: (spaces.data ?? []).map((space) => buildSpaceItemsQuery(services, space.id)),
    combine: combineSpaceQueries,
  });
  const items = useMemo(() => itemLists.flatMap((itemList) => itemList ?? []), [itemLists]);

  // Any other failure is reported, since a list that silently lacks one Space would hide its to-dos.
  const isPartlyCached = error?.code === 'offline' && items.length > 0;
  const isReady = spaces.data !== undefined && !isLoading && (!error || isPartlyCached);
  return toQueryState({
    data: isReady ? items : undefined,
    error: spaces.error ?? error,
    isFetching: spaces.isLoading || isLoading,
    refetch: () => services.queryClient.invalidateQueries(),
  });
}

/** @returns {(item: Item, changes: ItemChanges) => void} Applies the changes at once and queues them for the server. */
export function useUpdateItem() {
  const { changeQueue, queryClient } = useServices();
  return useCallback(
    (item, changes) => {
      const { id, lineageId, chatId, spaceId, expiresAt } = item;
      const entry = { path: `/items/${id}`, changes, lineageId, chatId, spaceId, expiresAt };
      updateCachedItems(queryClient, entry);
      changeQueue.enqueue(entry);
    },
    [changeQueue, queryClient],
  );
}
