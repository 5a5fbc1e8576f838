import { randomUUID } from 'node:crypto';
import { requireRecord } from '../lib/api-error.js';

const DEFAULT_PROFILE = { displayName: '', locale: 'system', theme: 'system', selfSenders: [] };

async function deleteUserRecords(transaction, userId) {
  await transaction.sessions.deleteByUser(userId);
  await transaction.jobs.deleteByChats(await transaction.chats.deleteByUser(userId));
  await transaction.spaces.deleteByUser(userId);
  await transaction.users.update(userId, DEFAULT_PROFILE);
}

export function createUserService({ repositories, clock }) {
  return {
    findOrCreateUser(email) {
      return repositories.users.findOrInsert({ id: randomUUID(), email, ...DEFAULT_PROFILE, createdAt: clock.now() });
    },

    async getUser(userId) {
      return requireRecord(await repositories.users.findById(userId), 'user', userId);
    },

    async updateUser(userId, changes) {
      return requireRecord(await repositories.users.update(userId, changes), 'user', userId);
    },

    deleteUserData(userId) {
      return repositories.runUserTransaction(userId, (transaction) => deleteUserRecords(transaction, userId));
    },

    requestAccountDeletion(userId) {
      return repositories.runUserTransaction(userId, async (transaction) => {
        await deleteUserRecords(transaction, userId);
        await transaction.users.update(userId, { deletionRequestedAt: clock.now() });
      });
    },
  };
}
