import { normalizeName } from '@tachles/common';

/** Returns the finished Chats that an import named `title` would follow, in the order of `chats`. */
export function findEarlierImports(chats, title) {
  const normalizedTitle = normalizeName(title);
  return chats.filter((chat) => chat.status === 'done' && normalizeName(chat.title) === normalizedTitle);
}

/**
 * Returns the first of these that exists: the requested Space, the Space of the latest earlier import, the last used
 * Space, the first Space. Returns null when `spaces` is empty.
 */
export function selectSpaceId({ spaces, requestedSpaceId, earlierImports, lastSpaceId }) {
  const spaceIds = spaces.map((space) => space.id);
  const candidateIds = [requestedSpaceId, earlierImports[0]?.spaceId, lastSpaceId, spaceIds[0]];
  return candidateIds.find((id) => spaceIds.includes(id)) ?? null;
}
