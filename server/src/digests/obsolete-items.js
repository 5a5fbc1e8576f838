// An obsolete item is hidden from Space lists and search. Its own Chat still lists it.
import { findMergedItems, matchItems } from './match-items.js';

/**
 * An item that a later digest omits is outdated, as an answered question is. A to-do is the exception: the summarizer
 * can miss one in a longer export, and a missed task costs more than a stale one.
 */
function isOutdatedWhenOmitted({ type }) {
  return type !== 'todo';
}

/** Returns the `unmatchedItems`, from related Chats, that the `digest` of `chat` replaces, cancels or outdates. */
export function selectObsoleteItems(unmatchedItems, chat, digest, messageHashes) {
  const earlierItems = unmatchedItems.filter((item) => item.chatPeriodEnd <= chat.periodEnd);
  const mergedItems = findMergedItems(digest.items, earlierItems, messageHashes);
  const cancelledItems = new Set(matchItems(digest.cancelledTodos, earlierItems, messageHashes).values());
  const isOutdated = (item) =>
    isOutdatedWhenOmitted(item) &&
    item.chatPeriodEnd < chat.periodEnd &&
    item.sourceHashes.every((hash) => messageHashes.has(hash));
  return earlierItems.filter((item) => mergedItems.has(item) || cancelledItems.has(item) || isOutdated(item));
}

/** Returns the `items` of an old export that `laterChat`, imported before it, omits although it spans their messages. */
export function selectAlreadyOutdatedItems(items, laterChat, laterItems) {
  const laterLineageIds = new Set(laterItems.map((item) => item.lineageId));
  return items.filter(
    (item) =>
      isOutdatedWhenOmitted(item) &&
      !laterLineageIds.has(item.lineageId) &&
      item.extracted.excerpts[0].sentAt >= laterChat.periodStart,
  );
}
