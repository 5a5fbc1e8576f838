/**
 * @typedef {object} ItemSection
 * @property {string} key
 * @property {string} [label] Shown above the card, with the item count.
 * @property {number} [count] Replaces the item count, which otherwise includes the folded items.
 * @property {object[]} items
 * @property {object[]} [foldedItems] Hidden behind a fold row until the section is expanded.
 * @property {'earlier' | 'dismissed'} [foldReason] Selects the fold row's text.
 */

/**
 * Flattens sections into the rows of a virtualized list. `isFirst` and `isLast` mark the edges of a section's card.
 *
 * @param {ItemSection[]} sections
 * @param {(section: ItemSection) => boolean} isExpanded
 */
export function buildListRows(sections, isExpanded) {
  return sections.flatMap((section) => {
    const { key, label, items, foldedItems = [], count = items.length + foldedItems.length } = section;
    const cardRows = buildCardRows(section, isExpanded(section)).map((row, index, rows) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    }));
    if (!label) return cardRows;
    return [{ kind: 'label', key: `${key}:label`, label, count }, ...cardRows];
  });
}

function buildCardRows({ key, items, foldedItems = [], foldReason = 'earlier' }, isExpanded) {
  const itemRows = items.map(buildItemRow);
  if (foldedItems.length === 0) return items.length > 0 ? itemRows : [{ kind: 'empty', key: `${key}:empty` }];

  // The fold row precedes the folded items, so it keeps its position when it is toggled.
  const foldRow = {
    kind: 'fold',
    key: `${key}:fold`,
    sectionKey: key,
    reason: foldReason,
    count: foldedItems.length,
    isExpanded,
  };
  return [...itemRows, foldRow, ...(isExpanded ? foldedItems.map(buildItemRow) : [])];
}

function buildItemRow(item) {
  return { kind: 'item', key: item.id, item };
}
