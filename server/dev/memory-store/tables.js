export function createTables() {
  return {
    users: new Map(),
    sessions: new Map(),
    signInCodes: new Map(),
    rateLimitCounters: new Map(),
    spaces: new Map(),
    chats: new Map(),
    transcripts: new Map(),
    items: new Map(),
    obsoleteItems: new Map(),
  };
}

export function selectRows(table, predicate) {
  return [...table.values()].filter(predicate);
}

/** Returns the deleted keys. */
export function deleteRows(table, predicate) {
  const keys = [...table.keys()].filter((key) => predicate(table.get(key)));
  for (const key of keys) table.delete(key);
  return keys;
}

/** Replaces the row rather than mutating it, so that earlier results keep their values. Returns the new row. */
export function updateRow(table, key, changes) {
  if (!table.has(key)) return null;
  table.set(key, { ...table.get(key), ...changes });
  return table.get(key);
}

/** Compares strings by code unit, as the "C" collation does. */
export function compareValues(first, second) {
  return Number(first > second) - Number(first < second);
}

/** Cascades as the foreign keys do. Returns the deleted ids. */
export function deleteChats(tables, predicate) {
  const chatIds = deleteRows(tables.chats, predicate);
  const isOrphan = ({ chatId }) => !tables.chats.has(chatId);
  deleteRows(tables.transcripts, isOrphan);
  deleteRows(tables.items, isOrphan);
  deleteRows(tables.obsoleteItems, (row) => !tables.items.has(row.itemId) || !tables.chats.has(row.laterChatId));
  return chatIds;
}
