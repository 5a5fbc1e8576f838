import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '../../../components/ui';
import { useFormatters } from '../../../i18n/use-formatters';
import { getItemDate, isExpiringBeforeDate } from '../item-dates';

function hasExpiryWarning(item) {
  return item.pinned && isExpiringBeforeDate(item);
}

export function hasItemButtons(item) {
  return item.dismissed || (item.type === 'event' && !item.cancelled) || hasExpiryWarning(item);
}

/** The buttons under the text of an item for which `hasItemButtons` is true. */
export function ItemButtons({ item, chat, actions }) {
  const { t } = useTranslation('items');
  const { formatDate } = useFormatters();
  const isUndated = getItemDate(item) === null;
  const getButtonProps = (label) => ({
    label,
    'aria-label': t('actions.forItem', { action: label, title: item.title }),
    size: 'small',
    variant: 'soft',
  });

  if (item.dismissed) {
    return <Button {...getButtonProps(t('actions.restore'))} icon={Undo2} onPress={() => actions.restoreItem(item)} />;
  }
  return (
    <>
      {hasExpiryWarning(item) && (
        <Text variant="caption" color="danger" className="mt-1">
          {t('expiresBeforeDate', { date: formatDate(item.expiresAt) })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        <Button
          {...getButtonProps(t('actions.addToCalendar'))}
          icon={CalendarPlus}
          disabled={isUndated}
          onPress={() => actions.addToCalendar(item, chat)}
        />
        {isUndated && (
          <Button
            {...getButtonProps(t('actions.setDate'))}
            icon={Pencil}
            onPress={() => actions.openEditor(item, chat)}
          />
        )}
      </View>
    </>
  );
}
