import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, NavigationBar, PageTitle, TabStrip, Tile } from '../../../components/ui';
import { ITEM_TYPES } from '../../items/item-types';
import { useSpaceSummary } from '../use-space-summary';

export const CHATS_TAB = 'chats';
const TABS = [CHATS_TAB, ...ITEM_TYPES];

export function SpaceHeader({ space, tab, onTabChange, onEdit }) {
  const { t } = useTranslation('spaces');
  const summary = useSpaceSummary(space);
  const tabs = TABS.map((value) => ({ value, label: t(`tabs.${value}`) }));

  return (
    <>
      <NavigationBar>
        <IconButton icon={Pin} label={t('openPinned')} onPress={() => router.dismissTo('/pinned')} />
        <IconButton icon={Pencil} label={t('edit')} onPress={onEdit} />
      </NavigationBar>
      <View className="gap-1 px-screen pb-3">
        <PageTitle
          title={space.name}
          subtitle={summary}
          numberOfLines={2}
          leading={<Tile emoji={space.emoji} tone="soft" />}
        />
        <TabStrip tabs={tabs} value={tab} onChange={onTabChange} />
      </View>
    </>
  );
}
