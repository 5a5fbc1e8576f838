export function createSessionRepository(database) {
  return {
    insert({ id, userId, generation, expiresAt }) {
      const sql = 'insert into sessions (id, user_id, generation, expires_at) values ($1, $2, $3, $4)';
      return database.execute(sql, [id, userId, generation, expiresAt]);
    },

    findById(sessionId, now) {
      const sql = 'select id, user_id, generation from sessions where id = $1 and expires_at > $2';
      return database.queryRow(sql, [sessionId, now], 'findSession');
    },

    /** Has no effect unless `generation` is the session's current one. */
    advanceGeneration({ id, generation, expiresAt }, now) {
      return database.execute(
        `update sessions set generation = generation + 1, expires_at = $3
         where id = $1 and generation = $2 and expires_at > $4`,
        [id, generation, expiresAt, now],
      );
    },

    deleteById(sessionId) {
      return database.execute('delete from sessions where id = $1', [sessionId]);
    },

    deleteByUser(userId) {
      return database.execute('delete from sessions where user_id = $1', [userId]);
    },
  };
}
