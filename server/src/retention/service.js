import { addMilliseconds, MINUTE_MS } from '../lib/time.js';

/** Longer than all attempts at one job, so only a lost job or a worker outage reaches it. */
const MAX_PROCESSING_MS = 15 * MINUTE_MS;
const BATCH_SIZE = 100;

/** `deleteBatch` returns its row count. Batches keep each transaction short after a long downtime. */
async function deleteInBatches(deleteBatch) {
  let rowCount;
  do {
    rowCount = await deleteBatch();
  } while (rowCount === BATCH_SIZE);
}

export function createRetentionService({ repositories, clock }) {
  function deleteChatBatch(now) {
    return repositories.runTransaction(async (transaction) => {
      const chatIds = await transaction.retention.deleteExpiredChats(now, BATCH_SIZE);
      await transaction.jobs.deleteByChats(chatIds);
      return chatIds.length;
    });
  }

  /** Deletes what has expired, and fails stalled Chats. Reads filter on expiry themselves. */
  async function sweepExpired() {
    const now = clock.now();
    const { retention } = repositories;
    await deleteInBatches(() => retention.deleteExpiredTranscripts(now, BATCH_SIZE));
    await deleteInBatches(() => deleteChatBatch(now));
    await retention.deleteExpiredAuthRecords(now);
    await retention.deleteUsersPendingDeletion();
    await retention.failChatsQueuedBefore(addMilliseconds(now, -MAX_PROCESSING_MS));
  }

  return { sweepExpired };
}
