import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState } from '../../../components/ui';
import { useNow } from '../../../lib/use-now';
import { useSpaceItems } from '../api';
import { foldItems } from '../item-order';
import { ITEM_TYPE_ICONS } from '../item-types';
import { useStableDoneState } from '../use-stable-done-state';
import { ItemList } from './ItemList';

/** The items of one type across a Space's Chats. */
export function SpaceItemList({ spaceId, type, footer }) {
  const { t } = useTranslation('items');
  const now = useNow();
  const itemsQuery = useSpaceItems(spaceId);
  const { isListedAsDone, retainDoneState } = useStableDoneState();

  const sections = useMemo(() => {
    const items = (itemsQuery.data ?? []).filter((item) => item.type === type && !item.dismissed);
    return items.length > 0 ? [{ key: type, ...foldItems(items, now, isListedAsDone) }] : [];
  }, [isListedAsDone, itemsQuery.data, now, type]);

  const placeholder = (
    <QueryState query={itemsQuery}>
      {() => (
        <EmptyState icon={ITEM_TYPE_ICONS[type]} title={t(`emptySpace.${type}`)} message={t('emptySpace.message')} />
      )}
    </QueryState>
  );
  return (
    <ItemList
      sections={sections}
      footer={footer}
      placeholder={placeholder}
      showsOrigin
      showsPreview
      onToggleDone={retainDoneState}
    />
  );
}
