import { buildSearchText, filterByTermSets, getSearchTermSets, MAX_SEARCH_RESULT_COUNT } from '@tachles/common';
import { compareWallClocks } from '../../lib/wall-clock';

// Normalizing is the costly part of a search, and an unchanged item keeps its identity between keystrokes.
const searchTextByItem = new WeakMap();

function getSearchText(item) {
  if (!searchTextByItem.has(item)) searchTextByItem.set(item, buildSearchText(item));
  return searchTextByItem.get(item);
}

function compareNewestFirst(first, second) {
  return compareWallClocks(second.sentAt, first.sentAt) || (first.id < second.id ? -1 : 1);
}

/** Returns the undismissed `items` that `GET /search` returns for `query`, in the same order. */
export function searchItems(items, query) {
  const undismissedItems = items.filter((item) => !item.dismissed);
  const matches = filterByTermSets(undismissedItems, getSearchTermSets(query), getSearchText);
  return matches.sort(compareNewestFirst).slice(0, MAX_SEARCH_RESULT_COUNT);
}
