import { setLocalQueryData } from '../../lib/query-client';
import { queryKeys } from '../../lib/query-keys';

/** Returns `items` with the changes of queue `entries` applied in order. Other items keep their identity. */
export function applyQueueEntries(items, entries) {
  const changesByLineageId = new Map();
  for (const { lineageId, changes } of entries) {
    changesByLineageId.set(lineageId, { ...changesByLineageId.get(lineageId), ...changes });
  }
  return items.map((item) => {
    const changes = changesByLineageId.get(item.lineageId);
    return changes ? { ...item, ...changes } : item;
  });
}

/** Applies one queue entry to every cached list that holds an item of its lineage. */
export function updateCachedItems(queryClient, entry) {
  const isAffected = (item) => item.lineageId === entry.lineageId;
  updateItemLists(queryClient, isAffected, (items) => applyQueueEntries(items, [entry]));
}

export function removeCachedItems(queryClient, shouldRemove) {
  updateItemLists(queryClient, shouldRemove, (items) => items.filter((item) => !shouldRemove(item)));
}

/** Returns a Chat's items from its Space's cached list, or undefined if that list lacks any of them. */
export function findDigestInSpaceItems(queryClient, chatId) {
  const chat = queryClient.getQueryData(queryKeys.chats)?.find(({ id }) => id === chatId);
  if (chat?.status !== 'done') return undefined;
  const items = queryClient.getQueryData(queryKeys.spaceItems(chat.spaceId))?.filter((item) => item.chatId === chatId);
  const expectedCount = Object.values(chat.itemCounts).reduce((sum, count) => sum + count, 0);
  return items?.length >= expectedCount ? items : undefined;
}

function updateItemLists(queryClient, isAffected, updateItems) {
  for (const [queryKey, items] of queryClient.getQueriesData({ queryKey: queryKeys.itemLists })) {
    if (items?.some(isAffected)) setLocalQueryData(queryClient, queryKey, updateItems(items));
  }
}
