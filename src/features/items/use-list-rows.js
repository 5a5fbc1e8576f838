import { useMemo, useState } from 'react';

import { buildListRows } from './list-rows';

/** Returns `{ rows, setExpanded }`. A section starts folded unless it would hide the item `focusedItemId`. */
export function useListRows(sections, focusedItemId) {
  const [isExpandedByKey, setIsExpandedByKey] = useState({});

  const rows = useMemo(() => {
    const hidesFocusedItem = ({ foldedItems = [] }) => foldedItems.some((item) => item.id === focusedItemId);
    return buildListRows(sections, (section) => isExpandedByKey[section.key] ?? hidesFocusedItem(section));
  }, [focusedItemId, isExpandedByKey, sections]);

  function setExpanded(sectionKey, isExpanded) {
    setIsExpandedByKey((previous) => ({ ...previous, [sectionKey]: isExpanded }));
  }

  return { rows, setExpanded };
}
