import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SectionLabel } from '../../../components/ui';
import { useNow } from '../../../lib/use-now';
import { useAllItems } from '../../items/api';
import { useItemOrigins } from '../../items/use-item-origins';
import { findNextEvent, selectPinnedItems } from '../pinned-items';
import { PinnedCard } from './PinnedCard';

const MAX_CARD_COUNT = 5;

/** The first pinned items of all Spaces. It extends through the screen margin, and renders nothing without pins. */
export function PinnedStrip({ isInSpace = false }) {
  const { t } = useTranslation('pins');
  const now = useNow();
  const { data: items = [] } = useAllItems();
  const { spacesById } = useItemOrigins();
  const pinnedItems = selectPinnedItems(items, now);
  if (pinnedItems.length === 0) return null;

  const nextEvent = findNextEvent(pinnedItems, now);
  // A Space is stacked above the tabs, where `navigate` would push a second tab navigator.
  const openPinnedTab = () => (isInSpace ? router.dismissTo('/pinned') : router.navigate('/pinned'));
  return (
    <View testID="pinned-strip">
      <SectionLabel
        label={isInSpace ? t('titleInSpace') : t('title')}
        count={pinnedItems.length}
        action={{ label: t('common:seeAll'), onPress: openPinnedTab }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-screen"
        contentContainerClassName="gap-3 px-screen"
      >
        {pinnedItems.slice(0, MAX_CARD_COUNT).map((item) => (
          <PinnedCard key={item.id} item={item} space={spacesById.get(item.spaceId)} isAccented={item === nextEvent} />
        ))}
      </ScrollView>
    </View>
  );
}
