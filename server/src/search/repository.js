import { IS_CURRENT, SELECT_USER_ITEMS } from '../items/repository.js';

export function createSearchRepository(database) {
  return {
    /** Each item has `id`, `sentAt` and `searchText`. */
    upsertEntries(userId, items) {
      const columns = ['id', 'sentAt', 'searchText'].map((propertyName) => items.map((item) => item[propertyName]));
      return database.execute(
        `insert into search_entries (user_id, item_id, sent_at, search_text)
         select $1, * from unnest($2::uuid[], $3::text[], $4::text[])
         on conflict (item_id) do update set search_text = excluded.search_text`,
        [userId, ...columns],
      );
    },

    /** Returns the newest current, undismissed items whose search text contains every one of `terms`. */
    listMatches(userId, terms, limit, now) {
      const values = [userId, now, limit];
      // strpos needs no escaping, and PostgreSQL's full-text search has no Hebrew configuration.
      const termConditions = terms.map((term, index) => `strpos(search_text, $${values.length + index + 1}) > 0`);
      // `limit 1` prevents a join that reads all of the user's items; only the matching ones are read.
      return database.queryRows(
        `select item.* from search_entries as entry,
           lateral (${SELECT_USER_ITEMS} and id = entry.item_id and not is_dismissed and ${IS_CURRENT} limit 1) as item
         where entry.user_id = $1 and ${termConditions.join(' and ')}
         order by entry.sent_at desc, entry.item_id limit $3`,
        [...values, ...terms],
      );
    },
  };
}
