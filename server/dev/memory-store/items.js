import { filterByTermSets } from '@tachles/common';
import { compareValues, selectRows, updateRow } from './tables.js';

function listUserItems({ items }, userId, now) {
  return selectRows(items, (item) => item.userId === userId && item.expiresAt > now);
}

function hasLowerRank(item, otherItem) {
  return item.isPartial === otherItem.isPartial ? item.chatPeriodEnd < otherItem.chatPeriodEnd : item.isPartial;
}

/** `items` is in insertion order, which breaks ties as sequence_number does. */
function selectLatestVersions(items) {
  const latestByLineage = new Map();
  for (const item of items) {
    const latest = latestByLineage.get(item.lineageId);
    if (!latest || !hasLowerRank(item, latest)) latestByLineage.set(item.lineageId, item);
  }
  return items.filter((item) => latestByLineage.get(item.lineageId) === item);
}

function listCurrentItems(tables, userId, now) {
  const obsoleteIds = new Set([...tables.obsoleteItems.values()].map(({ itemId }) => itemId));
  return selectLatestVersions(listUserItems(tables, userId, now)).filter(
    (item) => !obsoleteIds.has(item.id) || Object.keys(item.overrides).length > 0,
  );
}

export function createItemRepository(tables) {
  const filterItems = (userId, now, predicate) => listUserItems(tables, userId, now).filter(predicate);
  return {
    async insertMany(items) {
      for (const item of items) tables.items.set(item.id, item);
    },
    findById: async (userId, itemId, now) => filterItems(userId, now, (item) => item.id === itemId)[0] ?? null,
    listByChat: async (userId, chatId, now) => filterItems(userId, now, (item) => item.chatId === chatId),
    listByLineage: async (userId, lineageId, now) => filterItems(userId, now, (item) => item.lineageId === lineageId),
    listCurrentBySpace: async (userId, spaceId, now) =>
      listCurrentItems(tables, userId, now).filter((item) => item.spaceId === spaceId),
    listLatestVersions: async (userId, chatIds, now) =>
      selectLatestVersions(filterItems(userId, now, (item) => chatIds.includes(item.chatId))),
    async updateOverrides(userId, items) {
      for (const { id, overrides } of items) updateRow(tables.items, id, { overrides });
    },
    async markObsolete(userId, items, laterChatId, now) {
      const lineageIds = items.map(({ lineageId }) => lineageId);
      for (const { id } of filterItems(userId, now, (item) => lineageIds.includes(item.lineageId))) {
        tables.obsoleteItems.set(`${id}:${laterChatId}`, { itemId: id, laterChatId });
      }
    },
  };
}

export function createSearchRepository(tables) {
  return {
    async upsertEntries(userId, items) {
      for (const { id, searchText } of items) updateRow(tables.items, id, { searchText });
    },
    listMatches: async (userId, termSets, limit, now) =>
      filterByTermSets(
        listCurrentItems(tables, userId, now).filter((item) => !item.overrides.dismissed),
        termSets,
        (item) => item.searchText,
      )
        .sort((first, second) => compareValues(second.sentAt, first.sentAt) || compareValues(first.id, second.id))
        .slice(0, limit),
  };
}
