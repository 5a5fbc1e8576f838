import { insertRecords } from '../database/rows.js';

const COLUMNS = `id, user_id, space_id, idempotency_key, content_hash, title, normalized_title, lang_hint,
  date_order, time_zone, period_start, period_end, message_count, is_truncated, senders, self_sender,
  is_self_sender_answered, is_reimport, status, queued_at, created_at, transcript_expires_at, summary_expires_at`;

/** $1 is the user id and $2 the current time. `item_counts` omits the types that have no item. */
const SELECT_USER_CHATS = `
  select ${COLUMNS}, (
    select coalesce(json_object_agg(type, item_count), '{}') from (
      select type, count(*) as item_count from items where chat_id = chats.id and not is_dismissed group by type
    ) as counts
  ) as item_counts
  from chats where user_id = $1 and summary_expires_at > $2`;

export function createChatRepository(database) {
  return {
    insert(chat) {
      return insertRecords(database, 'chats', COLUMNS, [chat]);
    },

    findById(userId, chatId, now) {
      return database.queryRow(`${SELECT_USER_CHATS} and id = $3`, [userId, now, chatId], 'findChat');
    },

    findByIdempotencyKey(userId, idempotencyKey) {
      const sql = 'select id, content_hash from chats where user_id = $1 and idempotency_key = $2';
      return database.queryRow(sql, [userId, idempotencyKey]);
    },

    listByUser(userId, now) {
      return database.queryRows(`${SELECT_USER_CHATS} order by created_at desc, id`, [userId, now]);
    },

    /** Returns the other Chats with this title in this Space, newest first. */
    listRelated({ id, userId, spaceId, normalizedTitle }, now) {
      return database.queryRows(
        `select id, status, period_start, period_end, self_sender, is_self_sender_answered from chats
         where user_id = $1 and summary_expires_at > $2 and space_id = $3 and normalized_title = $4 and id <> $5
         order by created_at desc, id`,
        [userId, now, spaceId, normalizedTitle, id],
      );
    },

    async countByUser(userId, now) {
      const sql = 'select count(*)::integer as chat_count from chats where user_id = $1 and summary_expires_at > $2';
      return (await database.queryRow(sql, [userId, now])).chatCount;
    },

    /** Applies the changes if the Chat is in one of `expectedStatuses`, and returns whether it was. */
    async transitionStatus(userId, chatId, expectedStatuses, { status, queuedAt, isReimport }) {
      const rowCount = await database.execute(
        `update chats set status = $4, queued_at = coalesce($5, queued_at), is_reimport = coalesce($6, is_reimport)
         where user_id = $1 and id = $2 and status = any($3)`,
        [userId, chatId, expectedStatuses, status, queuedAt, isReimport],
      );
      return rowCount > 0;
    },

    setSelfSender(userId, chatIds, selfSender) {
      return database.execute(
        'update chats set self_sender = $3, is_self_sender_answered = true where user_id = $1 and id = any($2)',
        [userId, chatIds, selfSender],
      );
    },

    deleteById(userId, chatId) {
      return database.execute('delete from chats where user_id = $1 and id = $2', [userId, chatId]);
    },

    /** Returns the deleted ids. */
    deleteBySpace(userId, spaceId) {
      return database.queryIds('delete from chats where user_id = $1 and space_id = $2 returning id', [
        userId,
        spaceId,
      ]);
    },

    /** Returns the deleted ids. */
    deleteByUser(userId) {
      return database.queryIds('delete from chats where user_id = $1 returning id', [userId]);
    },
  };
}
