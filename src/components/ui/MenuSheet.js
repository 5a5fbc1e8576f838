import { View } from 'react-native';

import { ListRow } from './ListRow';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

/** A list of actions, or of radio options when they have `isSelected`. A press calls `onClose`, then `onPress`. */
export function MenuSheet({ title, actions, onClose }) {
  function runAction(onPress) {
    onClose();
    onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="-mx-3">
        {actions.map(({ label, onPress, ...rowProps }) => {
          const Row = rowProps.isSelected === undefined ? ListRow : RadioRow;
          return <Row key={label} title={label} onPress={() => runAction(onPress)} {...rowProps} />;
        })}
      </View>
    </Sheet>
  );
}
