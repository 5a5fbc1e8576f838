import { IS_CURRENT, SELECT_USER_ITEMS } from '../items/repository.js';

export function createSearchRepository(database) {
  return {
    /** Returns the newest current, undismissed items whose search text contains every one of `terms`. */
    listMatches(userId, terms, limit, now) {
      const values = [userId, now, limit];
      // strpos needs no escaping, and PostgreSQL's full-text search has no Hebrew configuration.
      const termConditions = terms.map((term, index) => `strpos(search_text, $${values.length + index + 1}) > 0`);
      return database.queryRows(
        `${SELECT_USER_ITEMS} and ${termConditions.join(' and ')} and not is_dismissed and ${IS_CURRENT}
         order by sent_at desc, id limit $3`,
        [...values, ...terms],
      );
    },
  };
}
