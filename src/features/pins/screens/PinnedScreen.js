import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';

import { EmptyState, PageTitle, QueryState, Screen } from '../../../components/ui';
import { useLocale } from '../../../i18n/locale-context';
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
  const { layoutDirection } = useLocale();
  const itemsQuery = useAllItems();
  const { data: spaces = [] } = useSpaces();
  const { isListedAsDone, retainDoneState } = useStableDoneState();
  const pinnedItems = selectPinnedItems(itemsQuery.data ?? [], now, isListedAsDone);

  return (
    <Screen>
      <ItemList
        sections={groupItemsBySpace(pinnedItems, spaces, layoutDirection)}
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

function groupItemsBySpace(items, spaces, direction) {
  const sections = spaces.map((space) => ({
    key: space.id,
    label: formatSpaceLabel(space, direction),
    items: items.filter((item) => item.spaceId === space.id),
  }));
  return sections.filter((section) => section.items.length > 0);
}
