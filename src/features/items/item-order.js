import { compareWallClocks } from '../../lib/wall-clock';
import { getDayOffset, getItemDate, isLongPastDue, isPastEvent } from './item-dates';
import { ITEM_TYPES } from './item-types';

/** A decision, question or topic is past once its last message is older than this. */
const MAX_INACTIVE_DAYS = 30;
/** A section without current items shows this many past ones, so that an old chat's digest is not blank. */
const PAST_PREVIEW_COUNT = 3;
/** The fold row takes the space of one item, so folding a single item saves nothing. */
const MIN_FOLDED_COUNT = 2;

export function isDone(item) {
  return Boolean(item.done);
}

/** Orders dated items by ascending date, followed by undated items by descending message time. */
export function compareSoonestFirst(first, second) {
  const firstDate = getItemDate(first);
  const secondDate = getItemDate(second);
  if (firstDate && secondDate) return compareWallClocks(firstDate, secondDate);
  if (firstDate || secondDate) return firstDate ? -1 : 1;
  return compareWallClocks(second.sentAt, first.sentAt);
}

/** Orders by descending date, where an undated item uses its message time. */
export function compareLatestFirst(first, second) {
  return compareWallClocks(getItemDate(second) ?? second.sentAt, getItemDate(first) ?? first.sentAt);
}

function isPastItem(item, now, isListedAsDone) {
  if (item.type === 'event') return isPastEvent(item, now);
  if (item.type === 'todo') return isListedAsDone(item) || isLongPastDue(item, now);
  return getDayOffset(item.sentAt, now) < -MAX_INACTIVE_DAYS;
}

function partitionItems(items, now, isListedAsDone) {
  const currentItems = [];
  const pastItems = [];
  for (const item of items) {
    (isPastItem(item, now, isListedAsDone) ? pastItems : currentItems).push(item);
  }
  return { currentItems: currentItems.sort(compareSoonestFirst), pastItems: pastItems.sort(compareLatestFirst) };
}

/** Returns upcoming and open items, soonest first, followed by past and finished ones, latest first. */
export function sortItems(items, now, isListedAsDone = isDone) {
  const { currentItems, pastItems } = partitionItems(items, now, isListedAsDone);
  return [...currentItems, ...pastItems];
}

/** Sorts as `sortItems` does, and returns `{ items, foldedItems }`: the visible rows and those behind the fold row. */
export function foldItems(items, now, isListedAsDone = isDone) {
  const { currentItems, pastItems } = partitionItems(items, now, isListedAsDone);
  const sortedItems = [...currentItems, ...pastItems];
  const visibleCount = currentItems.length > 0 ? currentItems.length : PAST_PREVIEW_COUNT;
  if (sortedItems.length - visibleCount < MIN_FOLDED_COUNT) return { items: sortedItems, foldedItems: [] };
  return { items: sortedItems.slice(0, visibleCount), foldedItems: sortedItems.slice(visibleCount) };
}

/** Returns an unfolded `{ key, items }` section for each type that occurs in `items`. */
export function groupItemsByType(items, now, isListedAsDone = isDone) {
  const sortedItems = sortItems(items, now, isListedAsDone);
  const sections = ITEM_TYPES.map((type) => ({ key: type, items: sortedItems.filter((item) => item.type === type) }));
  return sections.filter((section) => section.items.length > 0);
}
