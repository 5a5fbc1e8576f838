import { SUMMARIZE_QUEUE } from './queue.js';

/** A job's id is its Chat's id, and its payload holds only ids. */
export function createJobRepository(database, boss) {
  return {
    async enqueue({ userId, chatId }) {
      await boss.send(SUMMARIZE_QUEUE, { userId, chatId }, { id: chatId, db: database });
    },

    async deleteByChats(chatIds) {
      if (chatIds.length > 0) await boss.deleteJob(SUMMARIZE_QUEUE, chatIds, { db: database });
    },
  };
}
