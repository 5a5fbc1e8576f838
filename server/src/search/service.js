import { getSearchTermSets, MAX_SEARCH_RESULT_COUNT } from '@tachles/common';
import { toItemResponse } from '../items/service.js';

export function createSearchService({ repositories, clock }) {
  return {
    async searchItems(userId, query) {
      for (const terms of getSearchTermSets(query)) {
        const items = await repositories.search.listMatches(userId, terms, MAX_SEARCH_RESULT_COUNT, clock.now());
        if (items.length > 0) return items.map(toItemResponse);
      }
      return [];
    },
  };
}
