import { IN_PROGRESS_STATUSES } from '../../src/chats/schemas.js';
import { deleteChats, deleteRows, selectRows, updateRow } from './tables.js';

/** Ignores the batch limits, which exist only to keep database transactions short. */
export function createRetentionRepository(tables) {
  const deleteExpiredRows = (table, now) => deleteRows(table, (row) => row.expiresAt <= now);
  return {
    deleteExpiredTranscripts: async (now) => deleteExpiredRows(tables.transcripts, now).length,
    deleteExpiredChats: async (now) => deleteChats(tables, (chat) => chat.summaryExpiresAt <= now),
    async deleteExpiredAuthRecords(now) {
      for (const table of [tables.sessions, tables.signInCodes, tables.rateLimitCounters])
        deleteExpiredRows(table, now);
    },
    deleteUsersPendingDeletion: async () => deleteRows(tables.users, (user) => user.deletionRequestedAt !== null),
    async failChatsQueuedBefore(cutoff) {
      const isStalled = (chat) => IN_PROGRESS_STATUSES.includes(chat.status) && chat.queuedAt < cutoff;
      for (const { id } of selectRows(tables.chats, isStalled)) updateRow(tables.chats, id, { status: 'failed' });
    },
  };
}
