import { isPastEvent, isScheduled } from '../items/item-dates';
import { sortItems } from '../items/item-order';

/** Returns the pinned, undismissed items with the soonest first. */
export function selectPinnedItems(items, now, isListedAsDone) {
  const pinnedItems = items.filter((item) => item.pinned && !item.dismissed);
  return sortItems(pinnedItems, now, isListedAsDone);
}

/** Returns the first upcoming event of `sortedItems` that is not cancelled, or undefined. */
export function findNextEvent(sortedItems, now) {
  return sortedItems.find((item) => item.type === 'event' && isScheduled(item) && !isPastEvent(item, now));
}
