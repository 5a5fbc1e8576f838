import { View } from 'react-native';

import { Icon, navigateBack, Text, Touchable } from '../../../components/ui';
import { hasItemButtons } from '../../items/components/ItemButtons';
import { useItemCommands } from '../../items/use-item-commands';

/** The commands that neither the item's row nor the navigation bar offers. */
export function SourceToolbar({ item, chat, actions }) {
  function dismissItem() {
    actions.dismissItem(item);
    navigateBack();
  }

  const { calendar, calendarFile, share, dismiss } = useItemCommands(item, chat, { ...actions, dismissItem });
  const commands = [hasItemButtons(item) ? null : calendar, calendarFile, share, dismiss].filter(Boolean);
  return (
    <View className="flex-row flex-wrap">
      {commands.map(({ label, icon, onPress }) => (
        <Touchable key={label} className="min-w-touch grow items-center gap-1 px-0.5 py-2.5" onPress={onPress}>
          <Icon icon={icon} />
          <Text variant="caption" color="textMuted" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
