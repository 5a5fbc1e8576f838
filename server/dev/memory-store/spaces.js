import { deleteRows, selectRows, updateRow } from './tables.js';

export function createSpaceRepository({ spaces, chats }) {
  function listByUser(userId, now) {
    const userChats = selectRows(chats, (chat) => chat.userId === userId && chat.summaryExpiresAt > now);
    return selectRows(spaces, (space) => space.userId === userId)
      .map((space) => ({ ...space, chatCount: userChats.filter((chat) => chat.spaceId === space.id).length }))
      .reverse()
      .sort((first, second) => second.updatedAt - first.updatedAt);
  }

  return {
    listByUser: async (userId, now) => listByUser(userId, now),
    findById: async (userId, spaceId, now) => listByUser(userId, now).find(({ id }) => id === spaceId) ?? null,
    insert: async (space) => spaces.set(space.id, space),
    update: async (space) => updateRow(spaces, space.id, space),
    deleteById: async (userId, spaceId) =>
      deleteRows(spaces, (space) => space.userId === userId && space.id === spaceId),
    deleteByUser: async (userId) => deleteRows(spaces, (space) => space.userId === userId),
  };
}
