import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, joinClassNames, Text, Touchable } from '../../../components/ui';
import { useFormatters } from '../../../i18n/use-formatters';
import { ItemTitle } from '../../items/components/ItemTitle';
import { getItemDate, isExpiringBeforeDate } from '../../items/item-dates';
import { formatSpaceLabel } from '../../items/item-labels';
import { openSource } from '../../items/item-routes';
import { ITEM_TYPE_ICONS } from '../../items/item-types';

const ICON_SIZE = 16;
const TITLE_LINE_COUNT = 3;

export function PinnedCard({ item, space, isAccented }) {
  const { t } = useTranslation('pins');
  const { formatDate, formatRelativeDayTime } = useFormatters();
  const date = getItemDate(item);
  const caption = date ? formatRelativeDayTime(date) : t(`items:types.${item.type}`);

  return (
    <Touchable
      className={joinClassNames('w-56 gap-2 rounded-card p-4', isAccented ? 'bg-accent-muted' : 'bg-surface')}
      onPress={() => openSource(item)}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon icon={ITEM_TYPE_ICONS[item.type]} size={ICON_SIZE} color="textMuted" />
        <Text variant="caption" color={item.cancelled ? 'danger' : 'textMuted'} className="flex-1">
          {item.cancelled ? t('items:cancelled') : caption}
        </Text>
      </View>
      <View className="grow gap-1">
        <ItemTitle item={item} variant="heading" numberOfLines={TITLE_LINE_COUNT} />
        {isExpiringBeforeDate(item) && (
          <Text variant="caption" color="danger">
            {t('expiresEarly', { date: formatDate(item.expiresAt) })}
          </Text>
        )}
      </View>
      {space && (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {formatSpaceLabel(space)}
        </Text>
      )}
    </Touchable>
  );
}
