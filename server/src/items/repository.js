import { insertRecords } from '../database/rows.js';

// In these fragments $1 is the user id and $2 the current time.
export const RESPONSE_COLUMNS =
  'id, lineage_id, chat_id, space_id, type, sent_at, change, expires_at, extracted, overrides';
const FROM_USER_ITEMS = 'from items where user_id = $1 and expires_at > $2';
export const SELECT_USER_ITEMS = `select ${RESPONSE_COLUMNS} ${FROM_USER_ITEMS}`;

const IS_LATEST_VERSION = `not exists (
  select from items as later
  where later.lineage_id = items.lineage_id and later.expires_at > $2
    and (later.chat_period_end, later.sequence_number) > (items.chat_period_end, items.sequence_number))`;

/** An obsolete item stays current while it has changes by the user. */
export const IS_CURRENT = `${IS_LATEST_VERSION}
  and not exists (select from obsolete_items where item_id = items.id and items.overrides = '{}')`;

const INSERT_COLUMNS = `${RESPONSE_COLUMNS}, user_id, chat_period_end, source_ranges, source_hashes`;

export function createItemRepository(database) {
  return {
    insertMany(items) {
      return insertRecords(database, 'items', INSERT_COLUMNS, items);
    },

    findById(userId, itemId, now) {
      const sql = `select ${RESPONSE_COLUMNS}, source_ranges ${FROM_USER_ITEMS} and id = $3`;
      return database.queryRow(sql, [userId, now, itemId]);
    },

    listByChat(userId, chatId, now) {
      const sql = `${SELECT_USER_ITEMS} and chat_id = $3 order by sequence_number`;
      return database.queryRows(sql, [userId, now, chatId]);
    },

    listByLineage(userId, lineageId, now) {
      return database.queryRows(`${SELECT_USER_ITEMS} and lineage_id = $3`, [userId, now, lineageId]);
    },

    listCurrentBySpace(userId, spaceId, now) {
      const sql = `${SELECT_USER_ITEMS} and space_id = $3 and ${IS_CURRENT} order by sequence_number`;
      return database.queryRows(sql, [userId, now, spaceId]);
    },

    /** Returns the latest version of every item in these Chats, including obsolete items. */
    listLatestVersions(userId, chatIds, now) {
      return database.queryRows(
        `select ${RESPONSE_COLUMNS}, chat_period_end, source_hashes ${FROM_USER_ITEMS}
         and chat_id = any($3) and ${IS_LATEST_VERSION} order by sequence_number`,
        [userId, now, chatIds],
      );
    },

    updateLineageOverrides(userId, lineageId, overrides, now) {
      const sql = 'update items set overrides = $4 where user_id = $1 and expires_at > $2 and lineage_id = $3';
      return database.execute(sql, [userId, now, lineageId, overrides]);
    },

    /** Marks every version, so that deleting the Chat of the latest one does not expose an earlier one. */
    markObsolete(userId, lineageIds, laterChatId, now) {
      return database.execute(
        `insert into obsolete_items (item_id, later_chat_id) select id, $4 ${FROM_USER_ITEMS} and lineage_id = any($3)`,
        [userId, now, lineageIds, laterChatId],
      );
    },
  };
}
