import { randomUUID } from 'node:crypto';
import { buildSearchText } from '@tachles/common';
import { inheritOverrides } from '../items/inheritance.js';
import { applyOverrides } from '../items/overrides.js';
import { hasNewMessages } from '../items/versions.js';
import { hasChanged } from './changes.js';
import { matchItems } from './match-items.js';
import { selectObsoleteItems } from './obsolete-items.js';

/** True if `item` adds no message to `previousItem`, and lacks its first message or the event that gave its due date. */
function isPartialVersion(item, previousItem, chat) {
  if (hasNewMessages(item, previousItem)) return false;
  const { excerpts, dueAt } = previousItem.extracted;
  return excerpts[0].sentAt < chat.periodStart || (dueAt !== null && dueAt !== item.extracted.dueAt);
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
 * @returns `{ items, obsoleteItems }`: the records to insert for `chat`, and the previous items to hide.
 */
export function reconcileDigest(chat, digest, previousItems) {
  const messageHashes = new Set(digest.messageHashes);
  const matches = matchItems(digest.items, previousItems, messageHashes);
  const matchedItems = new Set(matches.values());
  const unmatchedItems = previousItems.filter((item) => !matchedItems.has(item));
  const events = digest.items.filter(({ type }) => type === 'event');
  return {
    items: digest.items.map((item) =>
      buildVersion(item, chat, buildLineageFields(item, matches.get(item), chat, events)),
    ),
    obsoleteItems: selectObsoleteItems(unmatchedItems, chat, digest, messageHashes),
  };
}
