import { buildSearchText, getSearchTermSets, MAX_SEARCH_RESULT_COUNT } from '@tachles/common';

// Normalizing is the costly part of a search, and an unchanged item keeps its identity between keystrokes.
const searchTextByItem = new WeakMap();

function getSearchText(item) {
  if (!searchTextByItem.has(item)) searchTextByItem.set(item, buildSearchText(item));
  return searchTextByItem.get(item);
}

/** Returns the undismissed `items` that `GET /search` returns for `query`, those of the newest Chat first. */
export function searchItems(items, query) {
  for (const terms of getSearchTermSets(query)) {
    const matches = items.filter(
      (item) => !item.dismissed && terms.every((term) => getSearchText(item).includes(term)),
    );
    if (matches.length === 0) continue;
    matches.sort((left, right) => Date.parse(right.expiresAt) - Date.parse(left.expiresAt));
    return matches.slice(0, MAX_SEARCH_RESULT_COUNT);
  }
  return [];
}
