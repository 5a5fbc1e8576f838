import { randomUUID } from 'node:crypto';
import { buildSearchText } from '@tachles/common';
import { applyOverrides, inheritOverrides } from '../items/overrides.js';
import { hasNewMessages, listDifferentFields } from '../items/versions.js';
import { matchItems } from './match-items.js';

/** Extraction depends on the surrounding messages, so a difference counts only if a new message can explain it. */
function hasChanged(item, previousItem, events) {
  const differentFields = listDifferentFields(item, previousItem);
  if (hasNewMessages(item, previousItem)) return item.type === 'topic' || differentFields.length > 0;
  // A to-do that is due at an event moves with it, without citing the message that moved it.
  return differentFields.includes('dueAt') && events.some((event) => event.sentAt > previousItem.chatPeriodEnd);
}

/** True if `item` adds no message to `previousItem`, and lacks its first message or the event that gave its due date. */
function isPartialVersion(item, previousItem, chat) {
  if (hasNewMessages(item, previousItem)) return false;
  const [firstExcerpt] = previousItem.extracted.excerpts;
  return firstExcerpt.sentAt < chat.periodStart || item.extracted.dueAt !== previousItem.extracted.dueAt;
}

/** Returns the fields that depend on `previousItem`, which is undefined for an item that has no earlier version. */
function buildLineageFields(item, previousItem, chat, events) {
  if (!previousItem) {
    return { lineageId: randomUUID(), overrides: {}, change: chat.isReimport ? 'new' : null, isPartial: false };
  }
  const isChanged = hasChanged(item, previousItem, events);
  return {
    lineageId: previousItem.lineageId,
    overrides: inheritOverrides(item, previousItem),
    change: isChanged ? 'changed' : null,
    isPartial: !isChanged && isPartialVersion(item, previousItem, chat),
  };
}

function buildVersion(item, chat, { lineageId, overrides, change, isPartial }) {
  const { type, sentAt, extracted, sourceRanges, sourceHashes } = item;
  const hasOverrides = Object.keys(overrides).length > 0;
  return {
    id: randomUUID(),
    lineageId,
    userId: chat.userId,
    spaceId: chat.spaceId,
    chatId: chat.id,
    chatPeriodEnd: chat.periodEnd,
    expiresAt: chat.summaryExpiresAt,
    type,
    sentAt,
    extracted,
    overrides,
    sourceRanges,
    sourceHashes,
    searchText: hasOverrides ? buildSearchText(applyOverrides({ extracted, overrides })) : item.searchText,
    change,
    isPartial,
  };
}

/**
 * Links a digest to `previousItems`, the latest versions in the related Chats.
 * @returns `{ items, obsoleteLineageIds }`: the records to insert for `chat`, and the previous items that the summarizer
 *   no longer reports after reading their source messages and newer ones, such as a question that was answered.
 */
export function reconcileDigest(chat, digest, previousItems) {
  const messageHashes = new Set(digest.messageHashes);
  const matches = matchItems(digest.items, previousItems, messageHashes);
  const matchedPreviousItems = new Set(matches.values());
  const events = digest.items.filter(({ type }) => type === 'event');
  const isObsolete = (previousItem) =>
    !matchedPreviousItems.has(previousItem) &&
    previousItem.chatPeriodEnd < chat.periodEnd &&
    previousItem.sourceHashes.every((hash) => messageHashes.has(hash));
  return {
    items: digest.items.map((item) =>
      buildVersion(item, chat, buildLineageFields(item, matches.get(item), chat, events)),
    ),
    obsoleteLineageIds: previousItems.filter(isObsolete).map((previousItem) => previousItem.lineageId),
  };
}
