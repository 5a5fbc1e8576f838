import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Checkbox, IconButton, joinClassNames, Touchable } from '../../../components/ui';
import { DateTile } from './DateTile';
import { hasItemButtons, ItemButtons } from './ItemButtons';
import { ItemSummary } from './ItemSummary';

/** Below this window width divided by the font scale, the title needs the date tile's space. */
const MIN_DATE_TILE_WIDTH = 260;
/** Start padding that aligns the buttons with the title, by the element that precedes the title. */
const BUTTON_INSET_CLASSES = { dateTile: 'ps-20', checkbox: 'ps-[54px]', none: 'ps-4' };

/**
 * One item of any type. The checkbox, text, pin and buttons are siblings, because a screen reader cannot reach a
 * control nested in another. Without `onOpen` the text is not pressable.
 */
export const ItemRow = memo(function ItemRow({ item, chat, now, actions, onOpen, onToggleDone, ...summaryProps }) {
  const leadingKind = useLeadingKind(item);
  const Content = onOpen ? Touchable : View;
  const pressProps = onOpen && { onPress: () => onOpen(item), onLongPress: () => actions.openMenu(item, chat) };

  function toggleDone() {
    onToggleDone?.(item);
    actions.toggleDone(item);
  }

  return (
    <View testID="item-row">
      <View className="flex-row items-center pe-1 ps-2">
        {leadingKind === 'checkbox' && <Checkbox isChecked={item.done} label={item.title} onPress={toggleDone} />}
        <Content
          {...pressProps}
          className={joinClassNames(
            'flex-1 flex-row items-center gap-3 py-3',
            leadingKind === 'checkbox' ? 'ps-0.5' : 'ps-2',
          )}
        >
          {leadingKind === 'dateTile' && <DateTile event={item} now={now} />}
          <ItemSummary item={item} chat={chat} now={now} hasDateTile={leadingKind === 'dateTile'} {...summaryProps} />
        </Content>
        {!item.dismissed && <PinButton item={item} onPress={() => actions.togglePin(item)} />}
      </View>
      {hasItemButtons(item) && (
        <View className={joinClassNames('-mt-2.5 pb-1.5 pe-4', BUTTON_INSET_CLASSES[leadingKind])}>
          <ItemButtons item={item} chat={chat} actions={actions} />
        </View>
      )}
    </View>
  );
});

function useLeadingKind(item) {
  const { width, fontScale } = useWindowDimensions();
  if (item.type === 'event' && width / fontScale >= MIN_DATE_TILE_WIDTH) return 'dateTile';
  return item.type === 'todo' && !item.dismissed ? 'checkbox' : 'none';
}

function PinButton({ item, onPress }) {
  const { t } = useTranslation('items');
  const action = item.pinned ? t('actions.unpin') : t('actions.pin');
  return (
    <IconButton
      icon={Pin}
      label={t('actions.forItem', { action, title: item.title })}
      variant="plain"
      color={item.pinned ? 'text' : 'textMuted'}
      fill={item.pinned ? 'accent' : undefined}
      // A topic's row is tall, so its pin stays beside the title.
      className={item.type === 'topic' ? 'self-start' : 'self-center'}
      onPress={onPress}
    />
  );
}
