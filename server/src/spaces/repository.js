import { insertRecords } from '../database/rows.js';

const COLUMNS = 'id, user_id, name, normalized_name, emoji, created_at, updated_at';

/** $1 is the user id and $2 the current time. */
const SELECT_USER_SPACES = `
  select ${COLUMNS},
    (select count(*)::integer from chats where space_id = spaces.id and summary_expires_at > $2) as chat_count
  from spaces where user_id = $1`;

export function createSpaceRepository(database) {
  return {
    listByUser(userId, now) {
      return database.queryRows(`${SELECT_USER_SPACES} order by updated_at desc, id`, [userId, now]);
    },

    findById(userId, spaceId, now) {
      return database.queryRow(`${SELECT_USER_SPACES} and id = $3`, [userId, now, spaceId]);
    },

    insert(space) {
      return insertRecords(database, 'spaces', COLUMNS, [space]);
    },

    update({ id, userId, name, normalizedName, emoji, updatedAt }) {
      return database.execute(
        'update spaces set name = $3, normalized_name = $4, emoji = $5, updated_at = $6 where user_id = $1 and id = $2',
        [userId, id, name, normalizedName, emoji, updatedAt],
      );
    },

    deleteById(userId, spaceId) {
      return database.execute('delete from spaces where user_id = $1 and id = $2', [userId, spaceId]);
    },

    deleteByUser(userId) {
      return database.execute('delete from spaces where user_id = $1', [userId]);
    },
  };
}
