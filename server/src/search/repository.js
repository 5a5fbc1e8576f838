import { IS_CURRENT, SELECT_USER_ITEMS } from '../items/repository.js';

// In these fragments $1 is the user id, $2 the current time, $3 the terms and $4 the limit.

// Subqueries, so that each is computed once instead of for every entry. No term is blank, so some bit is set.
const TERMS_SIGNATURE = `(select compute_search_signature(array_to_string($3::text[], ' ')))`;
const FIRST_BIT_INDEX = `(select position(b'1' in ${TERMS_SIGNATURE}) - 1)`;

/**
 * True for every entry that contains the terms, and for a few others. Testing one bit first halves the cost. `coalesce`
 * hides the conditions from the planner, which would expect few rows and sort them all before the limit.
 */
const MATCHES_SIGNATURE = `coalesce(get_bit(signature, ${FIRST_BIT_INDEX}) = 1
  and signature & ${TERMS_SIGNATURE} = ${TERMS_SIGNATURE})`;

/** strpos needs no escaping, and PostgreSQL's full-text search has no Hebrew configuration. */
const CONTAINS_TERMS = '0 < all (select strpos(search_text, term) from unnest($3::text[]) as term)';

/** Each `limit 1` prevents a join that reads all of the user's rows: texts are read for candidates, items for matches. */
const SELECT_MATCHES = `
  select item.* from search_entries as candidate,
    lateral (select item_id from search_entries where item_id = candidate.item_id and ${CONTAINS_TERMS} limit 1) as entry,
    lateral (${SELECT_USER_ITEMS} and id = entry.item_id and not is_dismissed and ${IS_CURRENT} limit 1) as item
  where candidate.user_id = $1 and ${MATCHES_SIGNATURE}
  order by candidate.sent_at desc, candidate.item_id limit $4`;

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

    /** Returns the newest current, undismissed items that contain every term, for the first of `termSets` that has any. */
    async listMatches(userId, termSets, limit, now) {
      for (const terms of termSets) {
        const items = await database.queryRows(SELECT_MATCHES, [userId, now, terms, limit], 'listSearchMatches');
        if (items.length > 0) return items;
      }
      return [];
    },
  };
}
