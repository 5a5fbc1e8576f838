export const queryKeys = {
  profile: ['profile'],
  spaces: ['spaces'],
  chats: ['chats'],
  chatStatus: (chatId) => ['chatStatus', chatId],
  source: (itemId) => ['source', itemId],
  /** The prefix of every query whose data is an array of items. */
  itemLists: ['items'],
  chatItemLists: ['items', 'chat'],
  spaceItemLists: ['items', 'space'],
  searchResultLists: ['items', 'search'],
  chatItems: (chatId) => [...queryKeys.chatItemLists, chatId],
  spaceItems: (spaceId) => [...queryKeys.spaceItemLists, spaceId],
  searchResults: (query) => [...queryKeys.searchResultLists, query],
};

/** The prefixes of the queries that are stored on the phone. Transcripts and search terms never are. */
export const PERSISTED_QUERY_KEYS = [
  queryKeys.spaces,
  queryKeys.chats,
  queryKeys.chatItemLists,
  queryKeys.spaceItemLists,
];
