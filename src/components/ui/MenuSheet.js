import { View } from 'react-native';
import { CheckMark } from './Checkbox';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A list of actions, or of radio options when they have `isSelected`. A press calls `onClose`, then `onPress`. */
export function MenuSheet({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="-mx-3">
        {actions.map(({ label, isSelected, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...(isSelected !== undefined && getRadioProps(isSelected))}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
}

function getRadioProps(isSelected) {
  return { role: 'radio', 'aria-checked': isSelected, trailing: <CheckMark isChecked={isSelected} /> };
}
