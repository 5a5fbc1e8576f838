/**
 * Returns the first of these that exists: the requested Space, the Space of the latest earlier import, the last used
 * Space, the first Space. Returns null when `spaces` is empty.
 */
export function selectSpaceId({ spaces, requestedSpaceId, earlierImports, lastSpaceId }) {
  const spaceIds = spaces.map((space) => space.id);
  const candidateIds = [requestedSpaceId, earlierImports[0]?.spaceId, lastSpaceId, spaceIds[0]];
  return candidateIds.find((id) => spaceIds.includes(id)) ?? null;
}
