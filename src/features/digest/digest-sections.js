import { compareLatestFirst, foldItems } from '../items/item-order';
import { ITEM_TYPES } from '../items/item-types';

/** Returns the undismissed items that a re-import added or changed. */
export function selectUpdatedItems(items) {
  return items.filter((item) => item.change !== null && !item.dismissed);
}

/** Returns one section per item type, empty ones included, and a folded section of any dismissed items. */
export function buildDigestSections(items, now, isListedAsDone) {
  const sections = ITEM_TYPES.map((type) => {
    const itemsOfType = items.filter((item) => item.type === type && !item.dismissed);
    return { key: type, ...foldItems(itemsOfType, now, isListedAsDone) };
  });
  const dismissedItems = items.filter((item) => item.dismissed).sort(compareLatestFirst);
  if (dismissedItems.length === 0) return sections;
  return [...sections, { key: 'dismissed', items: [], foldedItems: dismissedItems, foldReason: 'dismissed' }];
}
