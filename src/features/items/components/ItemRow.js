import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkbox, IconButton, joinClassNames, Touchable } from '../../../components/ui';
import { DateTile } from './DateTile';
import { hasItemButtons, ItemButtons } from './ItemButtons';
import { ItemSummary } from './ItemSummary';

/**
 * One item of any type. The checkbox, text, pin and buttons are siblings, because a screen reader cannot reach a
 * control nested in another. Without `onOpen` the text is not pressable.
 */
export const ItemRow = memo(function ItemRow({ item, chat, space, searchQuery, now, actions, onOpen, onToggleDone }) {
  const hasButtons = hasItemButtons(item);
  const hasCheckbox = item.type === 'todo' && !item.dismissed;
  const Content = onOpen ? Touchable : View;
  const pressProps = onOpen && { onPress: () => onOpen(item), onLongPress: () => actions.openMenu(item, chat) };

  function toggleDone() {
    onToggleDone?.(item);
    actions.toggleDone(item);
  }

  return (
    <View testID="item-row">
      <View className={joinClassNames('flex-row items-center pe-1', hasCheckbox && 'ps-2')}>
        {hasCheckbox && <Checkbox isChecked={item.done} label={item.title} onPress={toggleDone} />}
        <Content
          {...pressProps}
          className={joinClassNames(
            'min-h-touch flex-1 flex-row items-center gap-3 pt-3',
            !hasButtons && 'pb-3',
            hasCheckbox ? 'ps-0.5' : 'ps-4',
          )}
        >
          {item.type === 'event' && <DateTile event={item} now={now} />}
          <ItemSummary item={item} chat={chat} space={space} searchQuery={searchQuery} now={now} />
        </Content>
        {!item.dismissed && <PinButton item={item} onPress={() => actions.togglePin(item)} />}
      </View>
      {hasButtons && (
        <View className={joinClassNames('pb-2 pe-4', getTextInsetClassName(item, hasCheckbox))}>
          <ItemButtons item={item} chat={chat} actions={actions} />
        </View>
      )}
    </View>
  );
});

/** Aligns the buttons with the title, which follows a date tile, a checkbox or neither. */
function getTextInsetClassName(item, hasCheckbox) {
  if (item.type === 'event') return 'ps-20';
  return hasCheckbox ? 'ps-[54px]' : 'ps-4';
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
      onPress={onPress}
    />
  );
}
