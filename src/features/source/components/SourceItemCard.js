import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, MessageText, RowGroup, Text } from '../../../components/ui';
import { useNow } from '../../../lib/use-now';
import { hasItemButtons } from '../../items/components/ItemButtons';
import { ItemRow } from '../../items/components/ItemRow';
import { isScheduled } from '../../items/item-dates';
import { useItemOrigins } from '../../items/use-item-origins';

export function SourceItemCard({ item, chat, actions }) {
  const { t } = useTranslation('source');
  const now = useNow();
  const space = useItemOrigins().spacesById.get(item.spaceId);
  // A topic's row already shows its detail.
  const hasDetail = item.type !== 'topic' && Boolean(item.detail) && item.detail !== item.title;

  return (
    <View className="gap-2">
      <Text variant="section" color="accentText" role="heading" className="px-1 pt-2">
        {t(`headings.${item.type}`)}
      </Text>
      <RowGroup>
        <ItemRow item={item} chat={chat} space={space} now={now} actions={actions} />
        {hasDetail && (
          <View className="px-4 py-3">
            <MessageText text={item.detail} color="textMuted" />
          </View>
        )}
      </RowGroup>
      {!item.dismissed && <SecondaryActions item={item} chat={chat} actions={actions} />}
    </View>
  );
}

function SecondaryActions({ item, chat, actions }) {
  const { t } = useTranslation('items');

  function dismissAndClose() {
    actions.dismissItem(item);
    if (router.canGoBack()) router.back();
  }

  const renderButton = (label, icon, action) => (
    <Button label={label} icon={icon} size="small" variant="secondary" onPress={() => action(item, chat)} />
  );
  const needsCalendarButton = isScheduled(item) && !hasItemButtons(item);
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {needsCalendarButton && renderButton(t('actions.addToCalendar'), CalendarPlus, actions.addToCalendar)}
      {isScheduled(item) && renderButton(t('actions.shareCalendarFile'), FileDown, actions.shareCalendarFile)}
      {renderButton(t('actions.dismiss'), EyeOff, dismissAndClose)}
    </View>
  );
}
