import Pin from 'lucide-react-native/icons/pin';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PageTitle, QueryState, Screen } from '../../../components/ui';
import { useNow } from '../../../lib/use-now';
import { useAllItems } from '../../items/api';
import { ItemList } from '../../items/components/ItemList';
import { formatSpaceLabel } from '../../items/item-labels';
import { useStableDoneState } from '../../items/use-stable-done-state';
import { useSpaces } from '../../spaces/api';
import { selectPinnedItems } from '../pinned-items';

export function PinnedScreen() {
  const { t } = useTranslation('pins');
  const now = useNow();
  const itemsQuery = useAllItems();
  const { data: spaces } = useSpaces();
  const { isListedAsDone, retainDoneState } = useStableDoneState();

  const sections = useMemo(
    () => groupItemsBySpace(selectPinnedItems(itemsQuery.data ?? [], now, isListedAsDone), spaces ?? []),
    [isListedAsDone, itemsQuery.data, now, spaces],
  );

  return (
    <Screen>
      <ItemList
        sections={sections}
        header={<PageTitle eyebrow={t('eyebrow')} title={t('title')} />}
        placeholder={
          <QueryState query={itemsQuery}>
            {() => <EmptyState icon={Pin} title={t('empty.title')} message={t('empty.message')} />}
          </QueryState>
        }
        onToggleDone={retainDoneState}
      />
    </Screen>
  );
}

function groupItemsBySpace(items, spaces) {
  const sections = spaces.map((space) => ({
    key: space.id,
    label: formatSpaceLabel(space),
    items: items.filter((item) => item.spaceId === space.id),
  }));
  return sections.filter((section) => section.items.length > 0);
}
