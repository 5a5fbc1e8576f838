/** Locked Chats and transcripts are left to the next sweep; waiting for them could deadlock with a user's deletion. */
export function createRetentionRepository(database) {
  return {
    /** Returns the row count. */
    deleteExpiredTranscripts(now, limit) {
      return database.execute(
        `delete from transcripts where chat_id = any(array(
           select chat_id from transcripts where expires_at <= $1 order by chat_id limit $2 for update skip locked))`,
        [now, limit],
      );
    },

    /** Returns the deleted ids. */
    deleteExpiredChats(now, limit) {
      return database.queryIds(
        `delete from chats where id = any(array(
           select id from chats where summary_expires_at <= $1 order by id limit $2 for update skip locked))
         returning id`,
        [now, limit],
      );
    },

    async deleteExpiredAuthRecords(now) {
      await database.execute('delete from sessions where expires_at <= $1', [now]);
      await database.execute('delete from sign_in_codes where expires_at <= $1', [now]);
      await database.execute('delete from rate_limit_counters where expires_at <= $1', [now]);
    },

    deleteUsersPendingDeletion() {
      return database.execute('delete from users where deletion_requested_at is not null');
    },

    failChatsQueuedBefore(cutoff) {
      return database.execute(
        `update chats set status = 'failed' where id = any(array(
           select id from chats where status in ('reading', 'summarizing') and queued_at < $1 for update skip locked))`,
        [cutoff],
      );
    },
  };
}
