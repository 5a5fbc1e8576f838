import { deleteRows, selectRows, updateRow } from './tables.js';

function findUnexpiredRow(table, key, now) {
  return table.get(key)?.expiresAt > now ? table.get(key) : null;
}

export function createUserRepository({ users }) {
  return {
    async findOrInsert(user) {
      const [existingUser] = selectRows(users, (row) => row.email === user.email && !row.deletionRequestedAt);
      if (existingUser) return existingUser;
      users.set(user.id, { ...user, deletionRequestedAt: null });
      return users.get(user.id);
    },
    findById: async (userId) => users.get(userId) ?? null,
    update: async (userId, changes) => updateRow(users, userId, changes),
  };
}

export function createSessionRepository({ sessions }) {
  return {
    insert: async (session) => sessions.set(session.id, session),
    findById: async (sessionId, now) => findUnexpiredRow(sessions, sessionId, now),
    async advanceGeneration({ id, generation, expiresAt }, now) {
      if (findUnexpiredRow(sessions, id, now)?.generation !== generation) return;
      updateRow(sessions, id, { generation: generation + 1, expiresAt });
    },
    deleteById: async (sessionId) => sessions.delete(sessionId),
    deleteByUser: async (userId) => deleteRows(sessions, (session) => session.userId === userId),
  };
}

export function createSignInCodeRepository({ signInCodes }) {
  return {
    upsert: async (code) => signInCodes.set(code.emailHash, { ...code, attemptCount: 0 }),
    async recordAttempt(emailHash, now) {
      const code = findUnexpiredRow(signInCodes, emailHash, now);
      return code && updateRow(signInCodes, emailHash, { attemptCount: code.attemptCount + 1 }).attemptCount;
    },
    deleteMatching: async ({ emailHash, codeHash }) =>
      signInCodes.get(emailHash)?.codeHash === codeHash && signInCodes.delete(emailHash),
  };
}

export function createRateLimitCounterRepository({ rateLimitCounters }) {
  return {
    async increment(keyHash, now, expiresAt) {
      const counter = findUnexpiredRow(rateLimitCounters, keyHash, now) ?? { hitCount: 0, expiresAt };
      rateLimitCounters.set(keyHash, { ...counter, hitCount: counter.hitCount + 1 });
      return counter.hitCount + 1;
    },
    async decrement(keyHash) {
      const counter = rateLimitCounters.get(keyHash);
      if (counter) updateRow(rateLimitCounters, keyHash, { hitCount: counter.hitCount - 1 });
    },
  };
}
