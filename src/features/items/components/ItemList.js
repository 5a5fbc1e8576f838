import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedRow, RowList, SectionLabel, Text } from '../../../components/ui';
import { useNow } from '../../../lib/use-now';
import { openSource } from '../item-routes';
import { useItemActions } from '../use-item-actions';
import { useItemOrigins } from '../use-item-origins';
import { useListRows } from '../use-list-rows';
import { FoldRow } from './FoldRow';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';

/** The focused item's position in the viewport, from 0 (top) to 1 (bottom). */
const FOCUSED_VIEW_POSITION = 0.3;

/**
 * A screen's virtualized list of item sections, with pull to refresh and the items' sheets.
 *
 * @param {object} props
 * @param {import('../list-rows').ItemSection[]} props.sections
 * @param {import('react').ReactElement} [props.placeholder] Shown when there are no sections.
 * @param {boolean} [props.showsOrigin] Names each item's Chat, for lists that span several.
 * @param {boolean} [props.showsPreview] Adds the detail of a to-do or decision where it explains the title.
 * @param {string} [props.focusedItemId] The item to unfold, highlight and scroll to on mount.
 * @param {(item: object) => void} [props.onOpen] Must be stable, as must `onToggleDone`, or every row re-renders.
 */
export function ItemList({ sections, header, footer, placeholder, showsOrigin, focusedItemId, ...rowProps }) {
  const listRef = useRef(null);
  const now = useNow();
  const { chatsById, spacesById } = useItemOrigins();
  const { actions, sheet } = useItemActions();
  const { rows, setExpanded } = useListRows(sections, focusedItemId);

  function renderRow({ item: row }) {
    if (row.kind === 'label') return <SectionLabel label={row.label} count={row.count} />;
    return (
      <GroupedRow isFirst={row.isFirst} isLast={row.isLast} isHighlighted={row.key === focusedItemId}>
        {row.kind === 'empty' && <EmptyRow />}
        {row.kind === 'fold' && <FoldRow row={row} onPress={() => setExpanded(row.sectionKey, !row.isExpanded)} />}
        {row.kind === 'item' && (
          <ItemRow
            item={row.item}
            chat={chatsById.get(row.item.chatId)}
            space={showsOrigin ? spacesById.get(row.item.spaceId) : undefined}
            now={now}
            actions={actions}
            onOpen={openSource}
            {...rowProps}
          />
        )}
      </GroupedRow>
    );
  }

  function scrollToFocusedItem() {
    const index = rows.findIndex((row) => row.key === focusedItemId);
    if (index === -1) return;
    // scrollToIndex ignores the bottom padding, and would leave the last row under the home bar.
    if (index === rows.length - 1) listRef.current?.scrollToEnd({ animated: false });
    else listRef.current?.scrollToIndex({ index, viewPosition: FOCUSED_VIEW_POSITION, animated: false });
  }

  return (
    <>
      <RowList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        getItemType={(row) => row.item?.type ?? row.kind}
        ListHeaderComponent={header}
        ListEmptyComponent={placeholder}
        ListFooterComponent={footer}
        onLoad={scrollToFocusedItem}
      />
      <ItemSheet sheet={sheet} actions={actions} />
    </>
  );
}

function EmptyRow() {
  const { t } = useTranslation('items');
  return (
    <Text color="textMuted" className="px-4 py-3">
      {t('noneFound')}
    </Text>
  );
}
