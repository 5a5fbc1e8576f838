import { randomUUID } from 'node:crypto';
import { MAX_SPACES_PER_USER, normalizeName } from '@tachles/common';
import { getActiveSession } from '../auth/session-service.js';
import { ApiError, requireRecord } from '../lib/api-error.js';

export async function getOwnSpace(repositories, userId, spaceId, now) {
  return requireRecord(await repositories.spaces.findById(userId, spaceId, now), 'space', spaceId);
}

function assertUniqueName(space, existingSpaces) {
  const duplicate = existingSpaces.find(
    ({ id, normalizedName }) => id !== space.id && normalizedName === space.normalizedName,
  );
  if (duplicate) throw new ApiError('space_name_taken', `name is already used by space ${duplicate.id}`);
}

export function createSpaceService({ repositories, clock }) {
  function listSpaces(userId) {
    return repositories.spaces.listByUser(userId, clock.now());
  }

  function createSpace({ id: sessionId, userId }, { name, emoji }) {
    return repositories.runUserTransaction(userId, async (transaction) => {
      const now = clock.now();
      // The user's data may have been deleted since the request was authenticated.
      await getActiveSession(transaction, sessionId, now);
      const existingSpaces = await transaction.spaces.listByUser(userId, now);
      if (existingSpaces.length >= MAX_SPACES_PER_USER) {
        throw new ApiError('space_limit_reached', `spaceCount is at MAX_SPACES_PER_USER ${MAX_SPACES_PER_USER}`);
      }
      const normalizedName = normalizeName(name);
      const space = { id: randomUUID(), userId, name, normalizedName, emoji, createdAt: now, updatedAt: now };
      assertUniqueName(space, existingSpaces);
      await transaction.spaces.insert(space);
      return { ...space, chatCount: 0 };
    });
  }

  function updateSpace(userId, spaceId, changes) {
    return repositories.runUserTransaction(userId, async (transaction) => {
      const now = clock.now();
      const space = { ...(await getOwnSpace(transaction, userId, spaceId, now)), ...changes, updatedAt: now };
      space.normalizedName = normalizeName(space.name);
      assertUniqueName(space, await transaction.spaces.listByUser(userId, now));
      await transaction.spaces.update(space);
      return space;
    });
  }

  function deleteSpace(userId, spaceId) {
    return repositories.runUserTransaction(userId, async (transaction) => {
      await getOwnSpace(transaction, userId, spaceId, clock.now());
      await transaction.jobs.deleteByChats(await transaction.chats.deleteBySpace(userId, spaceId));
      await transaction.spaces.deleteById(userId, spaceId);
    });
  }

  return { listSpaces, createSpace, updateSpace, deleteSpace };
}
