import { buildSearchText } from '@tachles/common';
import { getOwnChat } from '../chats/service.js';
import { requireRecord } from '../lib/api-error.js';
import { getOwnSpace } from '../spaces/service.js';
import { propagateOverrides } from './inheritance.js';
import { applyOverrides, mergeOverrides } from './overrides.js';
import { selectSourceMessages } from './source.js';

export function toItemResponse(item) {
  const { id, lineageId, chatId, spaceId, type, sentAt, change, expiresAt } = item;
  return Object.assign(applyOverrides(item), { id, lineageId, chatId, spaceId, type, sentAt, change, expiresAt });
}

async function getOwnItem(repositories, userId, itemId, now) {
  return requireRecord(await repositories.items.findById(userId, itemId, now), 'item', itemId);
}

export function createItemService({ repositories, clock }) {
  async function listChatItems(userId, chatId) {
    const now = clock.now();
    const items = await repositories.items.listByChat(userId, chatId, now);
    // Only an empty result needs the second query, to distinguish an empty parent from a missing one.
    if (items.length === 0) await getOwnChat(repositories, userId, chatId, now);
    return items.map(toItemResponse);
  }

  async function listSpaceItems(userId, spaceId) {
    const now = clock.now();
    const items = await repositories.items.listCurrentBySpace(userId, spaceId, now);
    if (items.length === 0) await getOwnSpace(repositories, userId, spaceId, now);
    return items.map(toItemResponse);
  }

  function updateItem(userId, itemId, changes) {
    return repositories.runUserTransaction(userId, async (transaction) => {
      const now = clock.now();
      const item = await getOwnItem(transaction, userId, itemId, now);
      const overrides = mergeOverrides(item, changes);
      const versions = (await transaction.items.listByLineage(userId, item.lineageId, now)).map((version) => ({
        ...version,
        overrides: propagateOverrides(version, item, overrides),
      }));
      await transaction.items.updateOverrides(userId, versions);
      const entries = versions.map((version) => ({ ...version, searchText: buildSearchText(applyOverrides(version)) }));
      await transaction.search.upsertEntries(userId, entries);
      return toItemResponse({ ...item, overrides });
    });
  }

  async function getItemSource(userId, itemId) {
    const now = clock.now();
    const { chatId, extracted, sourceRanges } = await getOwnItem(repositories, userId, itemId, now);
    const transcript = await repositories.transcripts.findByChat(userId, chatId, now);
    if (!transcript) return { isTranscriptAvailable: false, messages: [] };
    const messages = selectSourceMessages(JSON.parse(transcript.messagesJson), extracted.sourceRefs, sourceRanges);
    return { isTranscriptAvailable: true, messages };
  }

  return { listChatItems, listSpaceItems, updateItem, getItemSource };
}
