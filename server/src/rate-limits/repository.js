export function createRateLimitCounterRepository(database) {
  return {
    /** Returns the new count. A missing or expired counter restarts at 1 and lasts until `expiresAt`. */
    async increment(keyHash, now, expiresAt) {
      const counter = await database.queryRow(
        `insert into rate_limit_counters as counter (key_hash, hit_count, expires_at) values ($1, 1, $3)
         on conflict (key_hash) do update set
           hit_count = case when counter.expires_at > $2 then counter.hit_count + 1 else 1 end,
           expires_at = case when counter.expires_at > $2 then counter.expires_at else $3 end
         returning hit_count`,
        [keyHash, now, expiresAt],
      );
      return counter.hitCount;
    },

    decrement(keyHash) {
      return database.execute('update rate_limit_counters set hit_count = hit_count - 1 where key_hash = $1', [
        keyHash,
      ]);
    },
  };
}
