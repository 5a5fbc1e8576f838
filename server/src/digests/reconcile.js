import { randomUUID } from 'node:crypto';
import { buildSearchText } from '@tachles/common';
import { applyOverrides } from '../items/overrides.js';
import { matchItems } from './match-items.js';

const COMPARED_FIELDS = [
  'title',
  'startAt',
  'endAt',
  'place',
  'cancelled',
  'assignee',
  'assignedToAll',
  'dueAt',
  'done',
];

/** Compares extraction with extraction, so a correction by the user is not a change. */
function hasChanged(item, previousItem) {
  // A topic's wording depends on the rest of the chat, so only a later message changes it.
  if (item.type === 'topic') return item.sentAt > previousItem.chatPeriodEnd;
  return COMPARED_FIELDS.some((field) => item.extracted[field] !== previousItem.extracted[field]);
}

/** False when the user imports an old export after a more recent one. */
function isFromEarlierExport(previousItem, chat) {
  return previousItem.chatPeriodEnd <= chat.periodEnd;
}

function getChange(item, previousItem, chat) {
  if (!previousItem) return chat.isReimport ? 'new' : null;
  return isFromEarlierExport(previousItem, chat) && hasChanged(item, previousItem) ? 'changed' : null;
}

/** `previousItem` is undefined for an item that has no earlier version. */
function buildVersion(item, previousItem, chat) {
  const { type, sentAt, extracted, sourceRanges, sourceHashes } = item;
  const overrides = previousItem?.overrides ?? {};
  const hasOverrides = Object.keys(overrides).length > 0;
  return {
    id: randomUUID(),
    lineageId: previousItem?.lineageId ?? randomUUID(),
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
    change: getChange(item, previousItem, chat),
  };
}

/**
 * Links a digest to `previousItems`, the latest versions in the related Chats.
 * @returns `{ items, obsoleteLineageIds }`: the records to insert for `chat`, and the previous items whose source
 *   messages the summarizer read again without reporting them, such as a question that has since been answered.
 */
export function reconcileDigest(chat, digest, previousItems) {
  const matches = matchItems(digest.items, previousItems);
  const matchedPreviousItems = new Set(matches.values());
  const messageHashes = new Set(digest.messageHashes);
  const isObsolete = (previousItem) =>
    !matchedPreviousItems.has(previousItem) &&
    isFromEarlierExport(previousItem, chat) &&
    previousItem.sourceHashes.every((hash) => messageHashes.has(hash));
  return {
    items: digest.items.map((item) => buildVersion(item, matches.get(item), chat)),
    obsoleteLineageIds: previousItems.filter(isObsolete).map((previousItem) => previousItem.lineageId),
  };
}
