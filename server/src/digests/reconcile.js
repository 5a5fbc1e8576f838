import { randomUUID } from 'node:crypto';
import { buildSearchText } from '@tachles/common';
import { applyOverrides, inheritOverrides } from '../items/overrides.js';
import { hasNewMessages, listDifferentFields } from '../items/versions.js';
import { matchItems } from './match-items.js';

const getDatePart = (wallClock) => wallClock.split('T')[0];

/** Returns the dates to which new messages moved an event. `matches` maps each item to its previous version. */
function listMovedEventDates(matches) {
  const isMoved = ([item, previousItem]) =>
    item.extracted.startAt &&
    hasNewMessages(item, previousItem) &&
    listDifferentFields(item, previousItem).includes('startAt');
  return [...matches].filter(isMoved).map(([item]) => getDatePart(item.extracted.startAt));
}

/** Extraction depends on the surrounding messages, so a difference counts only if a new message explains it. */
function hasChanged(item, previousItem, movedEventDates) {
  const differentFields = listDifferentFields(item, previousItem);
  if (hasNewMessages(item, previousItem)) return item.type === 'topic' || differentFields.length > 0;
  // A to-do that is due at an event moves with it, without citing the message that moved it.
  const { dueAt } = item.extracted;
  return differentFields.includes('dueAt') && dueAt !== null && movedEventDates.includes(getDatePart(dueAt));
}

/** True if the export starts after the item's first message and adds none, so `previousItem` is more complete. */
function isPartialVersion(item, previousItem, chat) {
  const [firstExcerpt] = previousItem.extracted.excerpts;
  return firstExcerpt.sentAt < chat.periodStart && !hasNewMessages(item, previousItem);
}

/** Returns the fields that depend on `previousItem`, which is undefined for an item that has no earlier version. */
function buildLineageFields(item, previousItem, chat, movedEventDates) {
  if (!previousItem) {
    return { lineageId: randomUUID(), overrides: {}, change: chat.isReimport ? 'new' : null, isPartial: false };
  }
  return {
    lineageId: previousItem.lineageId,
    overrides: inheritOverrides(item, previousItem),
    change: hasChanged(item, previousItem, movedEventDates) ? 'changed' : null,
    isPartial: isPartialVersion(item, previousItem, chat),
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
  const movedEventDates = listMovedEventDates(matches);
  const isObsolete = (previousItem) =>
    !matchedPreviousItems.has(previousItem) &&
    previousItem.chatPeriodEnd < chat.periodEnd &&
    previousItem.sourceHashes.every((hash) => messageHashes.has(hash));
  return {
    items: digest.items.map((item) =>
      buildVersion(item, chat, buildLineageFields(item, matches.get(item), chat, movedEventDates)),
    ),
    obsoleteLineageIds: previousItems.filter(isObsolete).map((previousItem) => previousItem.lineageId),
  };
}
