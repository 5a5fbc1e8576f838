import { useWindowDimensions, View } from 'react-native';

import { Icon, joinClassNames, navigateBack, Text, Touchable } from '../../../components/ui';
import { hasItemButtons } from '../../items/components/ItemButtons';
import { useItemCommands } from '../../items/use-item-commands';

/** Above this font scale, four labels do not fit in one row on a narrow screen. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

/** The commands that neither the item's row nor the navigation bar offers. */
export function SourceToolbar({ item, chat, actions }) {
  const { fontScale } = useWindowDimensions();

  function dismissItem() {
    actions.dismissItem(item);
    navigateBack();
  }

  const { calendar, calendarFile, share, dismiss } = useItemCommands(item, chat, { ...actions, dismissItem });
  const commands = [hasItemButtons(item) ? null : calendar, calendarFile, share, dismiss].filter(Boolean);
  return (
    <View className={joinClassNames('flex-row px-1', fontScale > MAX_SINGLE_ROW_FONT_SCALE && 'flex-wrap')}>
      {commands.map(({ label, icon, onPress }) => (
        <Touchable key={label} className="min-w-16 shrink grow items-center gap-1 px-1 py-2.5" onPress={onPress}>
          <Icon icon={icon} />
          <Text variant="caption" color="textMuted" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
