import { insertRecords } from '../database/rows.js';

// In these fragments $1 is the user id and $2 the current time.
export const RESPONSE_COLUMNS =
  'id, lineage_id, chat_id, space_id, type, sent_at, change, expires_at, extracted, overrides';
const VERSION_COLUMNS = `${RESPONSE_COLUMNS}, chat_period_end, source_hashes`;
const FROM_USER_ITEMS = 'from items where user_id = $1 and expires_at > $2';
export const SELECT_USER_ITEMS = `select ${RESPONSE_COLUMNS} ${FROM_USER_ITEMS}`;

const IS_LATEST_VERSION = `not exists (
  select from items as later
  where later.lineage_id = items.lineage_id and later.expires_at > $2
    and (not later.is_partial, later.chat_period_end, later.sequence_number)
      > (not items.is_partial, items.chat_period_end, items.sequence_number))`;

/** An obsolete item stays current while it has changes by the user. */
export const IS_CURRENT = `${IS_LATEST_VERSION}
  and not exists (select from obsolete_items where item_id = items.id and items.overrides = '{}')`;

const INSERT_COLUMNS = `${VERSION_COLUMNS}, user_id, source_ranges, is_partial`;

export function createItemRepository(database) {
  return {
    insertMany(items) {
      return insertRecords(database, 'items', INSERT_COLUMNS, items);
    },

    findById(userId, itemId, now) {
      const sql = `select ${VERSION_COLUMNS}, source_ranges ${FROM_USER_ITEMS} and id = $3`;
      return database.queryRow(sql, [userId, now, itemId]);
    },

    listByChat(userId, chatId, now) {
      const sql = `${SELECT_USER_ITEMS} and chat_id = $3 order by sequence_number`;
      return database.queryRows(sql, [userId, now, chatId], 'listChatItems');
    },

    listByLineage(userId, lineageId, now) {
      const sql = `select ${VERSION_COLUMNS} ${FROM_USER_ITEMS} and lineage_id = $3`;
      return database.queryRows(sql, [userId, now, lineageId]);
    },

    listCurrentBySpace(userId, spaceId, now) {
      const sql = `${SELECT_USER_ITEMS} and space_id = $3 and ${IS_CURRENT} order by sequence_number`;
      return database.queryRows(sql, [userId, now, spaceId]);
    },

    /** Returns the latest version of every item in these Chats, including obsolete items. */
    listLatestVersions(userId, chatIds, now) {
      return database.queryRows(
        `select ${VERSION_COLUMNS} ${FROM_USER_ITEMS}
         and chat_id = any($3) and ${IS_LATEST_VERSION} order by sequence_number`,
        [userId, now, chatIds],
      );
    },

    /** Each item has `id` and `overrides`. */
    updateOverrides(userId, items) {
      return database.execute(
        `update items set overrides = edits.overrides from unnest($2::uuid[], $3::jsonb[]) as edits (id, overrides)
         where user_id = $1 and items.id = edits.id`,
        [userId, items.map(({ id }) => id), items.map(({ overrides }) => overrides)],
      );
    },

    /** Marks every version of `items`, so that deleting the Chat of the latest one does not expose an earlier one. */
    markObsolete(userId, items, laterChatId, now) {
      return database.execute(
        `insert into obsolete_items (item_id, later_chat_id) select id, $4 ${FROM_USER_ITEMS} and lineage_id = any($3)
         on conflict do nothing`,
        [userId, now, items.map(({ lineageId }) => lineageId), laterChatId],
      );
    },
  };
}
