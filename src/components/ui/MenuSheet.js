import { View } from 'react-native';

import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A list of actions. A press calls `onClose`, then the action's `onPress`. */
export function MenuSheet({ title, actions, onClose }) {
  function runAction(onPress) {
    onClose();
    onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="-mx-3">
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow key={label} title={label} onPress={() => runAction(onPress)} {...rowProps} />
        ))}
      </View>
    </Sheet>
  );
}
