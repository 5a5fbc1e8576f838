export function createUserRepository(database) {
  return {
    /** Returns the account with this `email`, inserting it if there is none. */
    findOrInsert({ id, email, displayName, locale, theme, selfSenders, createdAt }) {
      // The no-op update makes `returning` yield the existing row.
      return database.queryRow(
        `insert into users (id, email, display_name, locale, theme, self_senders, created_at)
         values ($1, $2, $3, $4, $5, $6, $7)
         on conflict (email) where deletion_requested_at is null do update set email = excluded.email
         returning *`,
        [id, email, displayName, locale, theme, selfSenders, createdAt],
      );
    },

    findById(userId) {
      return database.queryRow('select * from users where id = $1', [userId]);
    },

    /** Omitted fields keep their values. Returns the updated user. */
    update(userId, { displayName, locale, theme, selfSenders, deletionRequestedAt }) {
      return database.queryRow(
        `update users set
           display_name = coalesce($2, display_name),
           locale = coalesce($3, locale),
           theme = coalesce($4, theme),
           self_senders = coalesce($5, self_senders),
           deletion_requested_at = coalesce($6, deletion_requested_at)
         where id = $1 returning *`,
        [userId, displayName, locale, theme, selfSenders, deletionRequestedAt],
      );
    },
  };
}
