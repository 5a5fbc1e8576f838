export function createSignInCodeRepository(database) {
  return {
    upsert({ emailHash, codeHash, expiresAt }) {
      return database.execute(
        `insert into sign_in_codes (email_hash, code_hash, attempt_count, expires_at) values ($1, $2, 0, $3)
         on conflict (email_hash) do update set code_hash = $2, attempt_count = 0, expires_at = $3`,
        [emailHash, codeHash, expiresAt],
      );
    },

    /** Returns the new attempt count, or null if the address has no unexpired code. */
    async recordAttempt(emailHash, now) {
      const code = await database.queryRow(
        `update sign_in_codes set attempt_count = attempt_count + 1
         where email_hash = $1 and expires_at > $2 returning attempt_count`,
        [emailHash, now],
      );
      return code?.attemptCount ?? null;
    },

    /** Returns whether a code matched. */
    async deleteMatching({ emailHash, codeHash }) {
      const sql = 'delete from sign_in_codes where email_hash = $1 and code_hash = $2';
      return (await database.execute(sql, [emailHash, codeHash])) > 0;
    },
  };
}
