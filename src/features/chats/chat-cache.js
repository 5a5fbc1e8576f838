import { isExpired } from '../../lib/expiry';
import { setLocalQueryData } from '../../lib/query-client';
import { queryKeys } from '../../lib/query-keys';
import { removeCachedItems } from '../items/item-cache';

/** Returns `chat` with the last `selfSender` that the queue `entries` hold for it, if any. */
export function applySelfSenderEntries(chat, entries) {
  const entry = entries.findLast(({ chatId, changes }) => chatId === chat.id && 'selfSender' in changes);
  return entry ? { ...chat, ...entry.changes, isSelfSenderAnswered: true } : chat;
}

/** Adds `chat` to the cached list of Chats, or replaces its entry. */
export function saveCachedChat(queryClient, chat) {
  updateCachedChats(queryClient, (chats) => {
    if (!chats.some(({ id }) => id === chat.id)) return [chat, ...chats];
    return chats.map((cachedChat) => (cachedChat.id === chat.id ? chat : cachedChat));
  });
}

/** Removes the matching Chats and their items from the cache. */
export function removeCachedChats(queryClient, shouldRemove) {
  if (!queryClient.getQueryData(queryKeys.chats)?.some(shouldRemove)) return;
  updateCachedChats(queryClient, (chats) => chats.filter((chat) => !shouldRemove(chat)));
}

/** Removes every Chat and item that has expired at `now`, and so also deletes them from the phone's storage. */
export function removeExpiredRecords(queryClient, now) {
  removeCachedChats(queryClient, (chat) => isExpired(chat.summaryExpiresAt, now));
  removeCachedItems(queryClient, (item) => isExpired(item.expiresAt, now));
}

/** Updates the queries that depend on the list of Chats. Call it before `nextChats` replaces the cached list. */
export function updateChatDependents(queryClient, nextChats) {
  const previousChats = queryClient.getQueryData(queryKeys.chats);
  if (!previousChats) return;
  const previousStatusById = new Map(previousChats.map((chat) => [chat.id, chat.status]));
  const nextChatIds = new Set(nextChats.map((chat) => chat.id));
  const removedChats = previousChats.filter((chat) => !nextChatIds.has(chat.id));
  const finishedChats = nextChats.filter(
    ({ id, status }) => status === 'done' && previousStatusById.get(id) !== 'done',
  );

  for (const chat of removedChats) {
    queryClient.removeQueries({ queryKey: queryKeys.chatItems(chat.id) });
    removeCachedItems(queryClient, (item) => item.chatId === chat.id);
  }
  if (removedChats.length > 0) updateChatCounts(queryClient, nextChats);
  // A finished import supersedes older items, and a deletion brings them back.
  for (const spaceId of new Set([...removedChats, ...finishedChats].map((chat) => chat.spaceId))) {
    queryClient.invalidateQueries({ queryKey: queryKeys.spaceItems(spaceId) });
    queryClient.invalidateQueries({ queryKey: queryKeys.searchResultLists });
  }
}

function updateCachedChats(queryClient, updateChats) {
  const chats = queryClient.getQueryData(queryKeys.chats);
  if (!chats) return;
  const nextChats = updateChats(chats);
  updateChatDependents(queryClient, nextChats);
  setLocalQueryData(queryClient, queryKeys.chats, nextChats);
}

function updateChatCounts(queryClient, chats) {
  const spaces = queryClient.getQueryData(queryKeys.spaces);
  if (!spaces) return;
  const countChats = (space) => chats.filter((chat) => chat.spaceId === space.id).length;
  const nextSpaces = spaces.map((space) => ({ ...space, chatCount: countChats(space) }));
  setLocalQueryData(queryClient, queryKeys.spaces, nextSpaces);
}
