import { getSearchTermSets, MAX_SEARCH_RESULT_COUNT } from '@tachles/common';
import { toItemResponse } from '../items/service.js';

export function createSearchService({ repositories, clock }) {
  return {
    async searchItems(userId, query) {
      const termSets = getSearchTermSets(query);
      if (termSets.length === 0) return [];
      const items = await repositories.search.listMatches(userId, termSets, MAX_SEARCH_RESULT_COUNT, clock.now());
      return items.map(toItemResponse);
    },
  };
}
