import { IS_CURRENT, SELECT_USER_ITEMS } from '../items/repository.js';

/** Returns a substring of both terms: the longest start of `term` that `fallbackTerm` contains. */
function getSharedTerm(term, fallbackTerm) {
  const characters = [...term.trimStart()];
  while (!fallbackTerm.includes(characters.join(''))) characters.pop();
  return characters.join('');
}

export function createSearchRepository(database) {
  /**
   * Returns the newest current, undismissed items that contain all `terms` or all `fallbackTerms`. `hasTerms` tells
   * which. With the `lastItem` of an earlier result, continues after it.
   */
  function listCandidates({ userId, now, limit, terms, fallbackTerms = terms, lastItem }) {
    const values = [userId, now, limit];
    const bindValue = (value) => `$${values.push(value)}`;
    // strpos needs no escaping, and PostgreSQL's full-text search has no Hebrew configuration.
    const buildCondition = (termSet) =>
      termSet.map((term) => `strpos(search_text, ${bindValue(term)}) > 0`).join(' and ');
    const conditions = [
      // Rejects most entries with one strpos, instead of one for each set.
      buildCondition(terms.map((term, index) => getSharedTerm(term, fallbackTerms[index]))),
      `(${buildCondition(terms)} or ${buildCondition(fallbackTerms)})`,
    ];
    if (lastItem) {
      const [sentAt, itemId] = [lastItem.sentAt, lastItem.id].map(bindValue);
      conditions.push(`entry.sent_at <= ${sentAt} and (entry.sent_at < ${sentAt} or entry.item_id > ${itemId})`);
    }
    // `limit 1` prevents a join that reads all of the user's items; only the matching ones are read.
    // `coalesce` hides the conditions from the planner, which would expect few rows and sort them all before the limit.
    return database.queryRows(
      `select item.*, ${buildCondition(terms)} as has_terms from search_entries as entry,
         lateral (${SELECT_USER_ITEMS} and id = entry.item_id and not is_dismissed and ${IS_CURRENT} limit 1) as item
       where entry.user_id = $1 and coalesce(${conditions.join(' and ')})
       order by entry.sent_at desc, entry.item_id limit $3`,
      values,
    );
  }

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

    /** Returns the newest current, undismissed items that contain all `terms` or, if none does, all `fallbackTerms`. */
    async listMatches(userId, [terms, fallbackTerms], limit, now) {
      const candidates = await listCandidates({ userId, now, limit, terms, fallbackTerms });
      const matches = candidates.filter((item) => item.hasTerms);
      // The second query continues the first, so that the user's entries are scanned only once.
      if (candidates.length === limit && matches.length < limit) {
        const lastItem = candidates.at(-1);
        matches.push(...(await listCandidates({ userId, now, limit: limit - matches.length, terms, lastItem })));
      }
      return matches.length > 0 ? matches : candidates;
    },
  };
}
