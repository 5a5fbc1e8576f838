import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { joinClassNames } from './class-names';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function Checkbox({ isChecked, label, ...props }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      className="size-touch items-center justify-center"
      {...props}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

/** The indicator of a checkbox or radio row, without a touch target. */
export function CheckMark({ isChecked }) {
  return (
    <View
      className={joinClassNames(
        'size-[26px] items-center justify-center rounded-full border-2',
        isChecked ? 'border-accent bg-accent' : 'border-input-border',
      )}
    >
      {isChecked && <Icon icon={Check} size={16} color="onAccent" strokeWidth={2.5} />}
    </View>
  );
}
