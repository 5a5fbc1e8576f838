export function createTranscriptRepository(database) {
  return {
    insert({ chatId, userId, messagesJson, expiresAt }) {
      const sql = 'insert into transcripts (chat_id, user_id, messages_json, expires_at) values ($1, $2, $3, $4)';
      return database.execute(sql, [chatId, userId, messagesJson, expiresAt]);
    },

    findByChat(userId, chatId, now) {
      const sql = 'select messages_json from transcripts where user_id = $1 and chat_id = $2 and expires_at > $3';
      return database.queryRow(sql, [userId, chatId, now]);
    },
  };
}
